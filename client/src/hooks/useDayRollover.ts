import { useEffect } from 'react';

import { useServices } from '../services/ServicesContext';
import { useAppDispatch } from '../store/hooks';
import { fillMissingDays } from '../store/thunks/autoFill';
import { useAppStateChange } from './useAppStateChange';

const MINUTE_MS = 60_000;

/**
 * Runs auto-fill in the foreground at the start of every minute. That includes local midnight, and unlike
 * one timer set for midnight it also follows a change of clock or time zone while the app is open.
 */
export function useDayRollover(): void {
  const { clock } = useServices();
  const dispatch = useAppDispatch();

  useAppStateChange((isActive) => {
    if (isActive) dispatch(fillMissingDays());
  });

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function fillAndReschedule(): void {
      dispatch(fillMissingDays());
      timer = setTimeout(fillAndReschedule, MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS));
    }
    fillAndReschedule();
    return () => clearTimeout(timer);
  }, [clock, dispatch]);
}
