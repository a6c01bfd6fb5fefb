import { AppState } from 'react-native';
import type { PushGateway, PushHandler } from '../../platform/pushGateway';
import { createTaskQueue } from '../../services/taskQueue';
import { requireAccount } from '../account';
import { syncSucceeded } from '../actions';
import { addAppListener } from '../listeners';
import { selectIsOnline } from '../network';
import type { AppStore } from '../types';
import {
  deleteToken,
  deliverMessages,
  registerToken,
  type PushRegistration,
} from './pushRequests';

export const POLL_INTERVAL_MS = 15_000;

/** The gateway that needs no push service: it asks the server for the signed-in account's messages. */
export function createPollingGateway({
  dispatch,
  getState,
}: AppStore): PushGateway {
  const account = requireAccount(getState());
  const { backgroundFetch } = dispatch(
    (_dispatch, _getState, { platform }) => platform,
  );
  // Overlapping polls would both receive a message before either acknowledged it.
  const enqueuePoll = createTaskQueue();
  let registration: PushRegistration | null = null;
  let handler: PushHandler | null = null;
  let waitingPoll: Promise<void> | null = null;

  /** Never rejects: the next poll is the retry. Any number of calls during a poll cause one more. */
  function poll(): Promise<void> {
    waitingPoll ??= enqueuePoll(async () => {
      waitingPoll = null;
      if (registration && handler) {
        await dispatch(deliverMessages(registration, handler));
      }
    }).catch(() => undefined);
    return waitingPoll;
  }

  function pollInForeground(): void {
    if (AppState.currentState !== 'background' && selectIsOnline(getState())) {
      poll();
    }
  }

  return {
    async register(pushToken) {
      const newRegistration = { account, pushToken };
      registration = newRegistration;
      await enqueuePoll(() => dispatch(registerToken(newRegistration)));
      poll();
    },

    async unregister() {
      const oldRegistration = registration;
      registration = null;
      if (oldRegistration) {
        await dispatch(deleteToken(oldRegistration));
      }
    },

    onMessage(newHandler) {
      handler = newHandler;
      const timer = setInterval(pollInForeground, POLL_INTERVAL_MS);
      const appStateSubscription = AppState.addEventListener(
        'change',
        status => status === 'active' && poll(),
      );
      const removeSyncListener = dispatch(
        addAppListener({ actionCreator: syncSucceeded, effect: poll }),
      );
      // The other triggers still work on a phone that refuses background time.
      backgroundFetch.registerTask(poll).catch(() => undefined);
      return () => {
        handler = null;
        clearInterval(timer);
        appStateSubscription.remove();
        removeSyncListener();
      };
    },
  };
}
