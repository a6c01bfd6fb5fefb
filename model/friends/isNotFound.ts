import { isApiError } from '../../api/errors';

/** The server answers 404 for a profile or show that is deleted, private or blocked. */
export function isNotFound(error: unknown): boolean {
  return isApiError(error) && error.status === 404;
}
