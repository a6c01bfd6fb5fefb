import { isAxiosError } from 'axios';

/**
 * offline: no response. timeout: no response in time. unavailable: a 429 or
 * 5xx, worth retrying. refused: any other 4xx, which a retry does not change.
 */
export type ApiErrorKind = 'offline' | 'timeout' | 'refused' | 'unavailable';

/** A plain object, because RTK Query keeps errors in the Redux state. */
export interface ApiError {
  kind: ApiErrorKind;
  status?: number;
  code?: string;
  details?: Record<string, unknown>;
}

interface ErrorBody {
  error?: Pick<ApiError, 'code' | 'details'>;
}

const ERROR_KINDS: unknown[] = ['offline', 'timeout', 'refused', 'unavailable'];
const RETRYABLE_CLIENT_STATUSES = [408, 429];

export function isApiError(error: unknown): error is ApiError {
  return (
    typeof error === 'object' &&
    error !== null &&
    'kind' in error &&
    ERROR_KINDS.includes(error.kind)
  );
}

export function toApiError(error: unknown): ApiError {
  if (isApiError(error)) {
    return error;
  }
  if (!isAxiosError<ErrorBody | null>(error)) {
    return { kind: 'unavailable' };
  }
  if (error.response === undefined) {
    return { kind: error.code === 'ECONNABORTED' ? 'timeout' : 'offline' };
  }
  const { status, data } = error.response;
  const isRetryable =
    status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status);
  return {
    kind: isRetryable ? 'unavailable' : 'refused',
    status,
    code: data?.error?.code,
    details: data?.error?.details,
  };
}
