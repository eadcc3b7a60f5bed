import AsyncStorage from '@react-native-async-storage/async-storage';
import { max } from 'd3-array';
import { randomUUID } from 'expo-crypto';

import { createMissingRecords } from '../../domain/autoFill';
import { INITIAL_SHARING } from '../../domain/communitySchemas';
import { toYearMonth, type DateKey } from '../../domain/dates';
import { listAllRecords } from '../../domain/days';
import type { OwnerData } from '../../domain/schemas';
import { addUntrackedRecords } from '../../domain/untrackedFill';
import type { UnreadablePartsError } from './errors';
import { SHARING_KEY, UNREADABLE_KEY_PREFIX } from './layout';
import { writeEntries } from './writeEntries';

async function copyUnreadableValues(storageKeys: string[]): Promise<void> {
  const copyPrefix = `${UNREADABLE_KEY_PREFIX}${randomUUID()}:`;
  for (const [key, text] of await AsyncStorage.multiGet(storageKeys)) {
    if (text) await AsyncStorage.setItem(copyPrefix + key, text);
  }
}

/** Marks as not tracked each day that auto-fill would record from the plan in place of an unreadable record. */
function preventRefill(error: UnreadablePartsError, today: DateKey): OwnerData {
  const { days, settings } = error.readableData;
  // Without a lastFilledDate, auto-fill would start again from each cat's creation date.
  const lastFilledDate = settings.lastFilledDate ?? max(listAllRecords(days), (record) => record.date) ?? null;
  const data = { ...error.readableData, settings: { ...settings, lastFilledDate } };
  const lastUnreadableDate = settings.lastFilledDate ?? today;
  const refilledRecords = createMissingRecords(data, today).filter(
    ({ catId, date }) => date <= lastUnreadableDate && error.listMonths(catId).includes(toYearMonth(date)),
  );
  return addUntrackedRecords(data, refilledRecords);
}

/** Copies the unreadable values to permanent keys and resolves to the remaining data, for `replaceData`. */
export async function recoverReadableData(error: UnreadablePartsError, today: DateKey): Promise<OwnerData> {
  await copyUnreadableValues(error.parts.map((part) => part.storageKey));
  if (error.hasPart('sharing')) await writeEntries([[SHARING_KEY, INITIAL_SHARING]]);
  return preventRefill(error, today);
}
