import { isApiError } from '../api/errors';

export const OFFLINE_MESSAGE =
  'You’re offline. Check your connection and try again.';

/** For a change that the phone's own storage refused. */
export const STORAGE_ERROR_MESSAGE =
  'Couldn’t save that on this phone. Free up some space and try again.';

/** Describes a failure in the users' words. messagesByCode covers the server's codes that a screen expects. */
export function formatError(
  error: unknown,
  messagesByCode: Record<string, string> = {},
): string {
  if (!isApiError(error)) {
    return 'Something went wrong. Please try again.';
  }
  const message = messagesByCode[error.code ?? ''];
  if (message !== undefined) {
    return message;
  }
  if (error.status === 429) {
    return 'That’s a lot of tries. Wait a little, then try again.';
  }
  switch (error.kind) {
    case 'offline':
      return 'Can’t reach Houselights. Check your connection and try again.';
    case 'timeout':
      return 'This is taking longer than it should. Please try again.';
    case 'unavailable':
      return 'Houselights is having trouble right now. Try again in a moment.';
    case 'refused':
      return 'That didn’t go through. Please try again.';
  }
}
