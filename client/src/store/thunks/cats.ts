import { randomUUID } from 'expo-crypto';

import { getNextSortOrder } from '../../domain/collections';
import { toDateKey } from '../../domain/dates';
import type { Cat } from '../../domain/schemas';
import { catDeleted, catPaused, catResumed } from '../actions';
import type { AppThunk } from '../rootReducer';
import { selectCats, selectPlanEntries } from '../selectors';
import { catSaved } from '../slices/cats';
import { targetChanged } from '../slices/days';
import { settingsChanged } from '../slices/settings';
import { fillMissingDays } from './autoFill';
import { releaseImage } from './storage';

export type CatProfile = Pick<
  Cat,
  'name' | 'photoUri' | 'furColorIndex' | 'birthDate' | 'targetKcal' | 'targetWeightKg'
>;

export function addCat(profile: CatProfile): AppThunk {
  return (dispatch, getState, { clock }) => {
    const now = clock.getNow();
    const id = randomUUID();
    const sortOrder = getNextSortOrder(selectCats(getState()));
    dispatch(
      catSaved({ ...profile, id, sortOrder, createdAt: now.toISOString(), createdDate: toDateKey(now), pauses: [] }),
    );
    dispatch(settingsChanged({ selectedCatId: id }));
    dispatch(fillMissingDays());
  };
}

export function updateCat(previousCat: Cat, profile: CatProfile, includesDistantRecords: boolean): AppThunk {
  return (dispatch) => {
    const today = dispatch(fillMissingDays());
    const cat = { ...previousCat, ...profile };
    dispatch(catSaved(cat));
    if (cat.targetKcal !== previousCat.targetKcal) {
      dispatch(targetChanged({ cat, scope: { today, includesDistantRecords } }));
    }
    if (cat.photoUri !== previousCat.photoUri) void dispatch(releaseImage(previousCat.photoUri));
  };
}

export function pauseCat(cat: Cat, includesDistantRecords: boolean): AppThunk {
  return (dispatch) => {
    const today = dispatch(fillMissingDays());
    dispatch(catPaused({ cat, scope: { today, includesDistantRecords } }));
  };
}

export function resumeCat(cat: Cat): AppThunk {
  return (dispatch, getState, { clock }) => {
    const today = toDateKey(clock.getNow());
    dispatch(catResumed({ cat, entries: selectPlanEntries(getState(), cat.id), today }));
    dispatch(fillMissingDays());
  };
}

export function deleteCat(cat: Cat): AppThunk {
  return (dispatch, getState) => {
    const cats = selectCats(getState());
    const index = cats.findIndex(({ id }) => id === cat.id);
    const nextCat = cats[index + 1] ?? cats[index - 1];
    dispatch(catDeleted({ catId: cat.id, nextCatId: nextCat?.id ?? null }));
    void dispatch(releaseImage(cat.photoUri));
  };
}
