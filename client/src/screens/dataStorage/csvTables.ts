import { weakMapMemoize } from '@reduxjs/toolkit';

import { getCountedEntries, getDayKcal, sumGrams, sumMilliKcal } from '../../domain/calories';
import { sortByOrder } from '../../domain/collections';
import type { CsvRow } from '../../domain/csv';
import { ALL_DATES, type DateKey } from '../../domain/dates';
import { listRecords } from '../../domain/days';
import { getDayStatus } from '../../domain/dayStatus';
import { groupEntriesByTag } from '../../domain/mealGroups';
import type { DayRecord, OwnerData } from '../../domain/schemas';
import { toDisplayWeight } from '../../domain/weight';
import type { en } from '../../i18n/en';
import type { Localizer } from '../../i18n/localizer';

export type CsvTableName = keyof typeof en.csv.tables;
type ColumnName = keyof typeof en.csv.columns;

/** What follows the date, cat and status that start every row. */
interface TableDefinition {
  columns: ColumnName[];
  listRows: (record: DayRecord) => CsvRow[];
}

const LEADING_COLUMNS: ColumnName[] = ['date', 'cat', 'status'];

function defineDaysTable(localizer: Localizer): TableDefinition {
  return {
    columns: ['grams', 'kcal', 'targetKcal', 'weight', 'memo'],
    listRows(record) {
      const kcal = getDayKcal(record);
      const grams = kcal === null ? null : sumGrams(record.entries);
      const weight = record.weightKg === null ? null : toDisplayWeight(record.weightKg, localizer.weightUnit);
      return [[grams, kcal, record.targetKcal, weight, record.memo]];
    },
  };
}

function defineEntriesTable(data: OwnerData, localizer: Localizer): TableDefinition {
  const foodNameById = new Map(data.foods.map((food) => [food.id, food.name]));
  const tags = sortByOrder(data.tags);
  const formatTag = weakMapMemoize(localizer.formatTag);
  return {
    columns: ['tag', 'food', 'grams', 'kcalPer100g', 'kcal'],
    listRows: (record) =>
      groupEntriesByTag(getCountedEntries(record), tags).flatMap(({ tag, entries }) =>
        entries.map((entry) => [
          formatTag(tag),
          foodNameById.get(entry.foodId) ?? null,
          entry.grams,
          entry.kcalPer100gSnapshot,
          // Not rounded, so that the sum of a day's rows rounds to the total that the app shows.
          sumMilliKcal([entry]) / 1000,
        ]),
      ),
  };
}

/** Returns a header and, cat by cat in date order, at least one row for each record up to `today`. */
export function buildCsvTable(
  tableName: CsvTableName,
  data: OwnerData,
  today: DateKey,
  localizer: Localizer,
): CsvRow[] {
  const { t } = localizer;
  const { columns, listRows } = tableName === 'days' ? defineDaysTable(localizer) : defineEntriesTable(data, localizer);
  const unit = t(`units.${localizer.weightUnit}`);
  const header = [...LEADING_COLUMNS, ...columns].map((column) => t(`csv.columns.${column}`, { unit }));
  const statusLabels = t('dayStatuses', { returnObjects: true });
  const emptyRow = columns.map(() => null);

  const rows = sortByOrder(data.cats).flatMap((cat) =>
    listRecords(data.days, cat.id, { ...ALL_DATES, lastDate: today }).flatMap((record) => {
      const leadingCells = [record.date, cat.name, statusLabels[getDayStatus(record)]];
      const recordRows = listRows(record);
      return (recordRows.length > 0 ? recordRows : [emptyRow]).map((cells) => [...leadingCells, ...cells]);
    }),
  );
  return [header, ...rows];
}
