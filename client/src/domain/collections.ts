interface Identified {
  id: string;
}

interface Ordered extends Identified {
  sortOrder: number;
}

export function upsertById<Item extends Identified>(items: Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((existing) => (existing.id === item.id ? item : existing))
    : [...items, item];
}

export function removeById<Item extends Identified>(items: Item[], itemId: string): Item[] {
  return items.filter(({ id }) => id !== itemId);
}

export function sortByOrder<Item extends Ordered>(items: Item[]): Item[] {
  return [...items].sort((left, right) => left.sortOrder - right.sortOrder);
}

export function getNextSortOrder(items: Ordered[]): number {
  return Math.max(-1, ...items.map((item) => item.sortOrder)) + 1;
}

export interface Move {
  id: string;
  offset: -1 | 1;
}

export function moveItem<Item extends Ordered>(items: Item[], { id, offset }: Move): Item[] {
  const sortedItems = sortByOrder(items);
  const index = sortedItems.findIndex((item) => item.id === id);
  const item = sortedItems[index];
  const neighbor = sortedItems[index + offset];
  if (!item || !neighbor) return items;
  sortedItems[index] = neighbor;
  sortedItems[index + offset] = item;
  return sortedItems.map((sortedItem, sortOrder) => ({ ...sortedItem, sortOrder }));
}
