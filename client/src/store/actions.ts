import { createAction } from '@reduxjs/toolkit';

import type { DateKey } from '../domain/dates';
import type { ChangeScope } from '../domain/futureRecords';
import type { Cat, DayRecord, MealEntry, PlanItem } from '../domain/schemas';

// Actions that several slices handle.

export const daysFilled = createAction<{ today: DateKey; records: DayRecord[] }>('daysFilled');

export const planSaved = createAction<{ cat: Cat; items: PlanItem[]; entries: MealEntry[]; scope: ChangeScope }>(
  'planSaved',
);

export const catPaused = createAction<{ cat: Cat; scope: ChangeScope }>('catPaused');

export const catResumed = createAction<{ cat: Cat; entries: MealEntry[]; today: DateKey }>('catResumed');

export const catDeleted = createAction<{ catId: string; nextCatId: string | null }>('catDeleted');

export const categoryDeleted = createAction<{ categoryId: string }>('categoryDeleted');

/** The caller first rules out `findOversizedMerge`. */
export const tagDeleted = createAction<{ tagId: string }>('tagDeleted');
