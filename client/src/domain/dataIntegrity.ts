import { getMonthKey, listAllRecords, parseMonthKey } from './days';
import type { Days, OwnerData } from './schemas';

// The rules between values, which the schemas of single values cannot express.

export function collectIds(items: { id: string }[]): Set<string> {
  return new Set(items.map((item) => item.id));
}

function areUnique(values: unknown[]): boolean {
  return new Set(values).size === values.length;
}

function hasUniqueIds(items: { id: string | number }[]): boolean {
  return areUnique(items.map((item) => item.id));
}

function containsAll(ids: Set<string>, references: (string | null)[]): boolean {
  return references.every((reference) => reference === null || ids.has(reference));
}

/** Whether each record is stored under its own cat and date, and references only foods in `foodIds`. */
export function isMonthConsistent(monthKey: string, records: Days[string], foodIds: Set<string>): boolean {
  return Object.entries(records).every(
    ([date, record]) =>
      record.date === date &&
      getMonthKey(record.catId, date) === monthKey &&
      record.entries.every((entry) => foodIds.has(entry.foodId)),
  );
}

/** Returns the names of the rules that `data` violates. */
export function listIntegrityViolations({ cats, foods, categories, tags, planItems, days }: OwnerData): string[] {
  const foodIds = collectIds(foods);
  const records = listAllRecords(days);
  const portions = [...planItems, ...records.flatMap((record) => record.entries)];
  const catReferences = [...planItems, ...Object.keys(days).map(parseMonthKey)].map(({ catId }) => catId);
  const foodReferences = planItems.map(({ foodId }) => foodId);
  const tagReferences = portions.map(({ tagId }) => tagId);
  const categoryReferences = foods.map(({ categoryId }) => categoryId);

  const isSatisfiedByRule = {
    uniqueIds: [cats, foods, categories, tags, planItems].every(hasUniqueIds),
    uniqueEntryIds: records.every((record) => hasUniqueIds(record.entries)),
    uniqueBarcodes: areUnique(foods.flatMap((food) => food.barcode ?? [])),
    uniquePlanItems: areUnique(planItems.map(({ catId, foodId, tagId }) => [catId, foodId, tagId].join(':'))),
    catReferences: containsAll(collectIds(cats), catReferences),
    foodReferences: containsAll(foodIds, foodReferences),
    tagReferences: containsAll(collectIds(tags), tagReferences),
    categoryReferences: containsAll(collectIds(categories), categoryReferences),
    consistentMonths: Object.entries(days).every(([monthKey, month]) => isMonthConsistent(monthKey, month, foodIds)),
  };
  return Object.entries(isSatisfiedByRule).flatMap(([rule, isSatisfied]) => (isSatisfied ? [] : [rule]));
}
