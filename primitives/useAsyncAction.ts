import { useRef, useState } from 'react';

export interface AsyncAction<Args extends unknown[]> {
  /** Never rejects, and ignores a call made while the previous one runs. */
  run: (...args: Args) => Promise<void>;
  isRunning: boolean;
  /** The reason of the last failure, or null. */
  error: unknown;
  clearError: () => void;
}

/** Tracks the progress and the failure of what a button does. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>(null);
  // A second press can arrive before the render that disables the button.
  const isLocked = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await action(...args);
    } catch (reason) {
      setError(reason);
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning, error, clearError: () => setError(null) };
}
