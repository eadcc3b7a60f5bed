import type { MealEntry, Tag } from './schemas';

export interface MealGroup {
  tag: Tag | null;
  entries: MealEntry[];
}

/** Groups follow the order of `tags`, with untagged entries last. Empty groups are omitted. */
export function groupEntriesByTag(entries: MealEntry[], tags: Tag[]): MealGroup[] {
  const taggedGroups = tags.map((tag) => ({ tag, entries: entries.filter((entry) => entry.tagId === tag.id) }));
  const untaggedEntries = entries.filter((entry) => !tags.some((tag) => tag.id === entry.tagId));
  return [...taggedGroups, { tag: null, entries: untaggedEntries }].filter((group) => group.entries.length > 0);
}
