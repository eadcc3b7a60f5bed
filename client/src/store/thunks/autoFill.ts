import { createMissingRecords } from '../../domain/autoFill';
import { toDateKey, type DateKey } from '../../domain/dates';
import { daysFilled } from '../actions';
import type { AppThunk } from '../rootReducer';

/**
 * Reads the clock, records the days since the last fill and returns today.
 * Every plan, target and calorie change calls this first, so that missed days get the values that held then.
 */
export function fillMissingDays(): AppThunk<DateKey> {
  return (dispatch, getState, { clock }) => {
    const today = toDateKey(clock.getNow());
    dispatch(daysFilled({ today, records: createMissingRecords(getState(), today) }));
    return today;
  };
}
