import { useRef, useState } from 'react';

/** Wraps `action` so that presses are ignored while it runs. */
export function useExclusiveAction(action: () => Promise<void>): [runAction: () => Promise<void>, isRunning: boolean] {
  // State alone is not enough: a second press can arrive before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
