import type { Response } from 'express';
import { DateTime } from 'luxon';
import type { AppContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { loadTemplate, sendPage } from '../../http/templates.ts';
import { getInvitePreview, getInviteUrl } from './service.ts';

const renderInvite = loadTemplate<object>('pages/invite');
const renderRefusal = loadTemplate<{ heading: string; advice: string }>(
  'pages/inviteRefusal',
);

const DATE_FORMATS = { day: 'dd MMM yyyy', month: 'MMM yyyy', year: 'yyyy' };

const REFUSALS: Record<string, { heading: string; advice: string }> = {
  not_found: {
    heading: 'We can’t find this invite',
    advice:
      'Check that you opened the whole link, or ask your friend to send it again.',
  },
  invite_expired: {
    heading: 'This invite has expired',
    advice: 'An invite lasts 30 days. Ask your friend for a new one.',
  },
  invite_claimed: {
    heading: 'This invite has been used',
    advice:
      'If that was you, the show is waiting in Houselights under Friends. If not, ask your friend for a new one.',
  },
  invite_show_unavailable: {
    heading: 'This show is no longer shared',
    advice: 'You can still log it yourself in Houselights.',
  },
};

export async function sendLandingPage(
  { db, config }: AppContext,
  token: string,
  response: Response,
): Promise<void> {
  try {
    const { inviterHandle, show } = await getInvitePreview(db, token);
    const content = renderInvite({
      inviterHandle,
      show,
      dateText: DateTime.fromISO(show.date, { locale: 'en-US' }).toFormat(
        DATE_FORMATS[show.datePrecision],
      ),
      appUrl: `houselights://invite/${token}`,
      inviteUrl: getInviteUrl(config.PUBLIC_URL, token),
      appStoreUrl: config.APP_STORE_URL,
      playStoreUrl: config.PLAY_STORE_URL,
    });
    sendPage(response, `Your ticket for ${show.artistName}`, content);
  } catch (error) {
    const refusal = error instanceof ApiError && REFUSALS[error.code];
    if (!refusal) {
      throw error;
    }
    sendPage(
      response.status(error.status),
      refusal.heading,
      renderRefusal(refusal),
    );
  }
}
