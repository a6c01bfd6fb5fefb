import { useEffect, useState } from 'react';

/** Returns the whole seconds left until endTimeMs, and renders again as they pass. */
export function useCountdown(endTimeMs: number): number {
  const [, setTickCount] = useState(0);
  const secondCount = Math.max(0, Math.ceil((endTimeMs - Date.now()) / 1000));
  const isRunning = secondCount > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(() => setTickCount(count => count + 1), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return secondCount;
}
