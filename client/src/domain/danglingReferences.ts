import { filterDaysByCat } from './days';
import { untagEntries } from './propagation';
import type { OwnerData } from './schemas';

/** Completes a cat or tag deletion whose months were not yet written when the app stopped. */
export function removeDanglingReferences<Data extends OwnerData>(data: Data): Data {
  const catIds = new Set(data.cats.map((cat) => cat.id));
  const tagIds = new Set(data.tags.map((tag) => tag.id));
  const days = filterDaysByCat(data.days, (catId) => catIds.has(catId));
  return { ...data, days: untagEntries(days, (tagId) => !tagIds.has(tagId)) };
}
