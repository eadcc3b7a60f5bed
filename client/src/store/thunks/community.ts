import { randomUUID } from 'expo-crypto';

import { countDaysUsed, getDueRequest, type SharingRequest } from '../../domain/sharing';
import type { AppThunk, RootState } from '../rootReducer';
import { selectToday } from '../selectors';
import { communityListFetched } from '../slices/communityCache';
import { selectSharing, sharingEnabled, usageDeleted, usageQueued, usageSubmitted } from '../slices/sharing';

export function selectDueRequest(state: RootState): SharingRequest | null {
  return getDueRequest(selectSharing(state), selectToday(state));
}

/** Resolves to whether the list was fetched. A failure leaves the cache unchanged. */
export function fetchCommunityList(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { communityApi, clock }) => {
    const result = await communityApi.fetchTopFoods();
    if (result.kind !== 'success') return false;
    dispatch(communityListFetched({ foods: result.value, fetchedAt: clock.getNow().toISOString() }));
    return true;
  };
}

export function enableSharing(): AppThunk {
  return (dispatch, getState) => {
    dispatch(sharingEnabled({ installId: selectSharing(getState()).installId ?? randomUUID() }));
  };
}

/** Sends the delete or the submission that is due. After a failure it stays due. Calls must not overlap. */
export function sendDueRequest(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { installId } = selectSharing(getState());
    const dueRequest = selectDueRequest(getState());
    if (installId === null || dueRequest === null) return;
    await dispatch(dueRequest === 'delete' ? sendDelete(installId) : sendSubmission(installId));
  };
}

function sendDelete(installId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { communityApi }) => {
    const result = await communityApi.deleteUsage(installId);
    if (result.kind === 'success') dispatch(usageDeleted());
  };
}

function sendSubmission(installId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { communityApi, clock, flushStorage }) => {
    // Data that is sent under an installId that is not stored could never be deleted.
    const isStored = await flushStorage();
    // Sharing may have been turned off during the write.
    if (!isStored || selectDueRequest(getState()) !== 'submit') return;

    const sentAt = clock.getNow().toISOString();
    const sentDate = selectToday(getState());
    const items = countDaysUsed(getState(), sentDate);
    dispatch(usageQueued(items));
    const result = await communityApi.submitUsage({ installId, items });
    if (result.kind === 'success') dispatch(usageSubmitted({ sentAt, sentDate }));
  };
}
