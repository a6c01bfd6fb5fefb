import { useEffect, useRef } from 'react';

interface AbortControls {
  /** Starts a task that abort, or leaving the screen, cancels. */
  createSignal: () => AbortSignal;
  abort: () => void;
}

export function useAbortOnUnmount(): AbortControls {
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  return {
    createSignal() {
      controllerRef.current = new AbortController();
      return controllerRef.current.signal;
    },
    abort: () => controllerRef.current?.abort(),
  };
}
