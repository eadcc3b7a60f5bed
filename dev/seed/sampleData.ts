import { listDates, shiftDate, type DateKey } from '@mewtrition/client/src/domain/dates';
import * as dayRecord from '@mewtrition/client/src/domain/dayRecord';
import { putRecords } from '@mewtrition/client/src/domain/days';
import { INITIAL_OWNER_DATA } from '@mewtrition/client/src/domain/initialData';
import { roundToDecimals } from '@mewtrition/client/src/domain/numbers';
import { createPlanEntries } from '@mewtrition/client/src/domain/plan';
import type { Cat, DayRecord, Food, OwnerData } from '@mewtrition/client/src/domain/schemas';

import { catTemplates, foodTemplates, memos, type CatTemplate } from './templates';

export interface SampleSize {
  catCount: number;
  dayCount: number;
  foodCount?: number;
  /** Pads names to their maximum length. */
  hasLongNames?: boolean;
}

/** Repeats `items` without end. */
function getCyclicItem<Item>(items: Item[], index: number): Item {
  return items[index % items.length] as Item;
}

function createFood(index: number, { hasLongNames }: SampleSize, createdAt: string): Food {
  const template = getCyclicItem(foodTemplates, index);
  const isRepeated = index >= foodTemplates.length;
  const name = isRepeated ? `${template.name} ${index}` : template.name;
  const longSuffix = ' for Sterilized Adult Cats with a Sensitive Digestion, Grain-Free Recipe';
  return {
    id: `food-${index}`,
    imageUri: null,
    imageRemoteUrl: null,
    energyLabel: { basis: 'per100g', energy: template.kcalPer100g, energyUnit: 'kcal' },
    source: 'manual',
    createdAt,
    archived: false,
    ...template,
    name: hasLongNames ? `${name}${longSuffix}`.slice(0, 80) : name,
    barcode: isRepeated ? null : template.barcode,
  };
}

function createCat(index: number, { hasLongNames }: SampleSize, createdDate: DateKey): Cat {
  const { name, birthDate, targetKcal, targetWeightKg } = getCyclicItem(catTemplates, index);
  const uniqueName = index < catTemplates.length ? name : `${name} ${index + 1}`;
  return {
    id: `cat-${index}`,
    name: hasLongNames ? `${uniqueName} von Whiskerstein the Third`.slice(0, 30) : uniqueName,
    photoUri: null,
    furColorIndex: index,
    birthDate,
    targetKcal,
    targetWeightKg,
    sortOrder: index,
    createdAt: `${createdDate}T12:00:00.000Z`,
    createdDate,
    pauses: [],
  };
}

/** Varies a day from the plan by fixed rules on its age in days, so that every run gives the same data. */
function varyRecord(plannedRecord: DayRecord, template: CatTemplate, age: number): DayRecord {
  let record = plannedRecord;
  const firstGrams = record.entries[0]?.grams ?? 0;
  if (age % 7 === 0) {
    const trendKg = template.yearlyLossKg * Math.sqrt(Math.min(age, 365) / 365) * Math.min(age / 90, 1);
    record = dayRecord.setWeight(record, roundToDecimals(template.weightKg + trendKg + Math.sin(age) * 0.015, 2));
  }
  if (age % 13 === 6) record = dayRecord.setEntryGrams(record, 1, firstGrams + 6 + (age % 5));
  else if (age % 5 === 3) record = dayRecord.setEntryGrams(record, 1, firstGrams - 3 - (age % 7));
  if (age % 29 === 3) record = dayRecord.setMemo(record, getCyclicItem(memos, age));
  return dayRecord.setUntracked(record, age % 120 === 12 || age % 120 === 13);
}

/** Invented cats, foods and history up to and including `today`. */
export function createSampleData(today: DateKey, size: SampleSize): OwnerData {
  const firstDate = shiftDate(today, 1 - size.dayCount);
  const datesByAge = listDates({ firstDate, lastDate: today }).reverse();
  const foods = Array.from({ length: size.foodCount ?? foodTemplates.length }, (_, index) =>
    createFood(index, size, `${firstDate}T12:00:00.000Z`),
  );
  const data = { ...INITIAL_OWNER_DATA, foods, settings: { ...INITIAL_OWNER_DATA.settings, lastFilledDate: today } };

  for (let index = 0; index < size.catCount; index++) {
    const template = getCyclicItem(catTemplates, index);
    const cat = createCat(index, size, firstDate);
    const entries = createPlanEntries(template.plan, foods);
    const records = datesByAge.map((date, age) =>
      varyRecord({ ...dayRecord.createEmptyRecord(cat.id, date, cat.targetKcal), entries }, template, age),
    );
    const planItems = template.plan.map((portion, itemIndex) => ({
      ...portion,
      id: `${cat.id}-${itemIndex}`,
      catId: cat.id,
    }));
    data.cats = [...data.cats, cat];
    data.planItems = [...data.planItems, ...planItems];
    data.days = putRecords(data.days, records);
  }
  return data;
}
