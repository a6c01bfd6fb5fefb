import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const TICK_MS = 60_000;

/** Epoch milliseconds, renewed each minute and when the app returns to the foreground. */
export function useCurrentTime(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const update = (): void => setNowMs(Date.now());
    const timer = setInterval(update, TICK_MS);
    const subscription = AppState.addEventListener('change', update);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return nowMs;
}
