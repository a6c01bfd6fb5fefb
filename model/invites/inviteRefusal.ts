import { isApiError } from '../../api/errors';

export interface InviteRefusal {
  title: string;
  message: string;
}

const REFUSALS_BY_CODE: Record<string, InviteRefusal> = {
  not_found: {
    title: 'We can’t find this invite',
    message:
      'Check that you have the whole link, or ask your friend to send it again.',
  },
  invite_expired: {
    title: 'This invite has expired',
    message: 'An invite lasts 30 days. Ask your friend for a new one.',
  },
  invite_claimed: {
    title: 'This invite has been used',
    message: 'Each link works for one person. Ask your friend for a new one.',
  },
  invite_own: {
    title: 'This is your own invite',
    message: 'The link works. It’s waiting for your friend to open it.',
  },
  invite_show_unavailable: {
    title: 'This show is no longer shared',
    message:
      'Your friend deleted it or made it private. You can still log it yourself.',
  },
};

/** Returns null for a failure that a retry may fix. */
export function getInviteRefusal(error: unknown): InviteRefusal | null {
  return (isApiError(error) && REFUSALS_BY_CODE[error.code ?? '']) || null;
}
