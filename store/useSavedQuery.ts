import { useOfflineCopyState } from './useOfflineCopy';

/** Makes a screen show cached data at once, and refresh it when it is older than 30 seconds. */
export const REFRESH_OPTIONS = { refetchOnMountOrArgChange: 30 };

export interface SavedQuery<Value> {
  /** The server's answer, or else the copy on the phone. */
  data: Value | undefined;
  isLoading: boolean;
  error: unknown;
  refetch: () => void;
}

interface Query<Value> {
  currentData?: Value;
  isFetching: boolean;
  error?: unknown;
  refetch: () => void;
}

export function useSavedQuery<Value>(
  cacheKey: string,
  query: Query<Value>,
): SavedQuery<Value> {
  const copy = useOfflineCopyState(cacheKey, query.currentData);
  return {
    data: copy.value,
    isLoading: copy.value === undefined && (copy.isLoading || query.isFetching),
    error: query.error,
    refetch: query.refetch,
  };
}
