import { isApiError } from '../../api/errors';
import { formatCount } from '../../formatters/counts';
import { formatError } from '../../formatters/errors';

export const INVALID_EMAIL_MESSAGE = 'That doesn’t look like an email address.';
const NO_TRIES_MESSAGE = 'That was the last try. Ask for a new code.';

export function isTimeout(error: unknown): boolean {
  return isApiError(error) && error.kind === 'timeout';
}

export function formatAuthError(error: unknown): string {
  const details = (isApiError(error) && error.details) || {};
  const attemptsLeft = Number(details.attemptsLeft);
  const waitSecondCount = Number(details.retryAfterSeconds);
  return formatError(error, {
    invalid_request:
      details.field === 'code'
        ? 'The code has 6 digits.'
        : INVALID_EMAIL_MESSAGE,
    invalid_code:
      attemptsLeft > 0
        ? `That code isn’t right. ${formatCount(attemptsLeft, 'try', 'tries')} left.`
        : `That code isn’t right. ${NO_TRIES_MESSAGE}`,
    too_many_attempts: 'Too many tries. Ask for a new code.',
    code_expired:
      'That code has expired or was already used. Ask for a new one.',
    resend_too_soon: `We just sent you a code. You can ask again in ${formatCount(waitSecondCount, 'second')}.`,
    account_suspended: 'This account has been suspended.',
  });
}
