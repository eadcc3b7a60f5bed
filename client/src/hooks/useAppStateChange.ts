import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onChange` with true when the app comes to the foreground, and with false when it leaves it. */
export function useAppStateChange(onChange: (isActive: boolean) => void): void {
  const notifyChange = useEffectEvent(onChange);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => notifyChange(status === 'active'));
    return () => subscription.remove();
  }, []);
}
