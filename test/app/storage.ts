import { findRecord } from '@mewtrition/client/src/domain/days';
import { openStore } from '@mewtrition/client/src/store/openStore';
import { loadState } from '@mewtrition/client/src/store/persistence/loadState';
import { writeGeneration } from '@mewtrition/client/src/store/persistence/writeGeneration';

import { CAT_ID, TODAY } from './builders';
import { createTestServices, setClock } from './testServices';

/** Opens the real store without any screen. Without `data` it opens what is already stored, as a restart does. */
export async function openTestStore({ data, date = TODAY, services } = {}) {
  setClock(date);
  if (data) await writeGeneration(data);
  const { store } = await openStore(createTestServices(services));
  return store;
}

/** Reads storage as the next app start would. */
export async function readStoredState() {
  const { state } = await loadState();
  return state;
}

export async function readStoredRecord(date = TODAY, catId = CAT_ID) {
  const { days } = await readStoredState();
  return findRecord(days, catId, date);
}
