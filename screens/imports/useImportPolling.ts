import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Import } from '../../api/generated';

const WORKING_INTERVAL_MS = 1000;
const WAITING_INTERVAL_MS = 5000;

/** Calls refetch while the screen is in front and the server is working on one of imports. */
export function useImportPolling(
  imports: Import[],
  refetch: () => unknown,
): void {
  const isFocused = useIsFocused();
  const runningImports = imports.filter(
    ({ state }) => state === 'fetching' || state === 'saving',
  );
  const isPolling = isFocused && runningImports.length > 0;
  const intervalMs = runningImports.every(record => record.resumesAt)
    ? WAITING_INTERVAL_MS
    : WORKING_INTERVAL_MS;

  useEffect(() => {
    if (!isPolling) {
      return;
    }
    const timer = setInterval(refetch, intervalMs);
    return () => clearInterval(timer);
  }, [isPolling, intervalMs, refetch]);
}
