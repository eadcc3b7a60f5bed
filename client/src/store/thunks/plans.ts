import { randomUUID } from 'expo-crypto';

import { createPlanEntries } from '../../domain/plan';
import type { Cat, DayRecord, Portion } from '../../domain/schemas';
import { planSaved } from '../actions';
import type { AppThunk } from '../rootReducer';
import { selectDayRecord, selectFoods, selectPlanEntries } from '../selectors';
import { dayReset, type CatDay } from '../slices/days';
import { fillMissingDays } from './autoFill';

/** Returns today's record, which has taken the new plan unless it is edited. */
export function savePlan(cat: Cat, portions: Portion[], includesDistantRecords: boolean): AppThunk<DayRecord> {
  return (dispatch, getState) => {
    const today = dispatch(fillMissingDays());
    const items = portions.map(({ foodId, tagId, grams }) => ({
      id: randomUUID(),
      catId: cat.id,
      foodId,
      tagId,
      grams,
    }));
    const entries = createPlanEntries(items, selectFoods(getState()));
    dispatch(planSaved({ cat, items, entries, scope: { today, includesDistantRecords } }));
    return selectDayRecord(getState(), cat, today);
  };
}

export function resetDayToPlan(day: CatDay): AppThunk {
  return (dispatch, getState) => {
    dispatch(dayReset({ ...day, entries: selectPlanEntries(getState(), day.cat.id) }));
  };
}
