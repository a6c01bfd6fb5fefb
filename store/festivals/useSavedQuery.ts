import { useOfflineCopyState } from '../useOfflineCopy';

/** An open festival screen shows what it has at once, and refreshes what is older than this. */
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
