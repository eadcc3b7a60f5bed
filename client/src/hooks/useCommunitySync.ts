import { useEffect, useRef } from 'react';

import type { CommunityApi } from '../services/backend';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectDueRequest, sendDueRequest } from '../store/thunks/community';
import { useAppStateChange } from './useAppStateChange';

const RETRY_INTERVAL_MS = 5 * 60_000;

// Keyed by the service, because a restore replaces the store and remounts this hook, possibly during a request.
const lastTaskByApi = new WeakMap<CommunityApi, Promise<void>>();

/** Runs tasks one at a time, so that a delete cannot overtake a submission. */
function enqueueTask(communityApi: CommunityApi, task: () => Promise<void>): void {
  const lastTask = lastTaskByApi.get(communityApi) ?? Promise.resolve();
  lastTaskByApi.set(communityApi, lastTask.then(task, task));
}

/** Sends a delete or a submission when it becomes due, and retries it periodically and on return to the foreground. */
export function useCommunitySync(): void {
  const { communityApi } = useServices();
  const dispatch = useAppDispatch();
  const dueRequest = useAppSelector(selectDueRequest);
  const retryRequest = useRef<() => void>(null);

  useAppStateChange((isActive) => {
    if (isActive) retryRequest.current?.();
  });

  useEffect(() => {
    if (dueRequest === null) return;
    let isCancelled = false;
    function enqueueRequest(): void {
      enqueueTask(communityApi, async () => {
        if (!isCancelled) await dispatch(sendDueRequest());
      });
    }
    enqueueRequest();
    retryRequest.current = enqueueRequest;
    const timer = setInterval(enqueueRequest, RETRY_INTERVAL_MS);
    return () => {
      isCancelled = true;
      clearInterval(timer);
    };
  }, [communityApi, dispatch, dueRequest]);
}
