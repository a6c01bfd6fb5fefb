import { Platform } from 'react-native';
import type { UndeliveredNotifications } from '../../api/generated';
import { isNotFound } from '../../model/friends/isNotFound';
import type { PushHandler, PushMessage } from '../../platform/pushGateway';
import { sendAsAccount, type Account } from '../account';
import type { AppThunk } from '../types';
import { loadOfflineCopy, saveOfflineCopy } from '../useOfflineCopy';

const HANDLED_IDS_KEY = 'push/handledIds';

export interface PushRegistration {
  account: Account;
  pushToken: string;
}

function getTokenUrl(pushToken: string): string {
  return `/push-tokens/${encodeURIComponent(pushToken)}`;
}

export function registerToken({
  account,
  pushToken,
}: PushRegistration): AppThunk {
  return sendAsAccount(account, {
    method: 'PUT',
    url: getTokenUrl(pushToken),
    body: { platform: Platform.OS },
  });
}

export function deleteToken({
  account,
  pushToken,
}: PushRegistration): AppThunk {
  return sendAsAccount(account, {
    method: 'DELETE',
    url: getTokenUrl(pushToken),
  });
}

function fetchMessages(
  registration: PushRegistration,
): AppThunk<Promise<PushMessage[]>> {
  return async dispatch => {
    try {
      const { items } = await dispatch(
        sendAsAccount<UndeliveredNotifications>(registration.account, {
          url: `${getTokenUrl(registration.pushToken)}/notifications`,
        }),
      );
      return items;
    } catch (error) {
      if (!isNotFound(error)) {
        throw error;
      }
      // The registration never arrived, as after a sign-in that lost its connection.
      await dispatch(registerToken(registration));
      return [];
    }
  };
}

/** Passes the token's undelivered messages to handler, oldest first, and acknowledges them. */
export function deliverMessages(
  registration: PushRegistration,
  handler: PushHandler,
): AppThunk {
  return async dispatch => {
    const messages = await dispatch(fetchMessages(registration));
    if (messages.length === 0) {
      return;
    }
    const ids = messages.map(({ id }) => id);
    // The server repeats a message whose acknowledgement was lost, also after a restart.
    const storedIds = await dispatch(
      loadOfflineCopy<string[]>(HANDLED_IDS_KEY),
    );
    const handledIds = ids.filter(id => storedIds?.includes(id));
    for (const message of [...messages].reverse()) {
      if (!handledIds.includes(message.id)) {
        await handler(message);
        handledIds.push(message.id);
        await dispatch(saveOfflineCopy(HANDLED_IDS_KEY, handledIds));
      }
    }
    await dispatch(
      sendAsAccount(registration.account, {
        method: 'POST',
        url: `${getTokenUrl(registration.pushToken)}/deliveries`,
        body: { ids },
      }),
    );
  };
}
