import { isAnyOf } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import { diaryEdited, signedIn, syncFailed } from '../actions';
import { addAppListener } from '../listeners';
import { networkChanged, selectIsOnline } from '../network';
import type { AppStore } from '../types';
import { syncNow } from './syncNow';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Doubles with each failure. The jitter keeps phones from returning together after an outage. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Syncs now, and then after each edit, sign-in, reconnection, return to the
 * foreground and failure. Returns the function that stops it.
 */
export function startSync({ dispatch, getState }: AppStore): () => void {
  const { networkStatus } = dispatch(
    (_dispatch, _getState, { platform }) => platform,
  );
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let isRequested = false;

  // Any number of requests during a sync cause one more sync.
  async function requestSync(): Promise<void> {
    isRequested = true;
    if (isRunning) {
      return;
    }
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      clearTimeout(retryTimer);
      await dispatch(syncNow());
    }
    isRunning = false;
  }

  function scheduleRetry(): void {
    clearTimeout(retryTimer);
    if (selectIsOnline(getState())) {
      retryTimer = setTimeout(
        requestSync,
        getRetryDelayMs(getState().sync.failureCount),
      );
    }
  }

  const stopListeners = [
    dispatch(
      addAppListener({
        matcher: isAnyOf(diaryEdited, signedIn),
        effect: requestSync,
      }),
    ),
    dispatch(
      addAppListener({ actionCreator: syncFailed, effect: scheduleRetry }),
    ),
    setupListeners(dispatch, (_, { onOnline, onOffline }) =>
      networkStatus.subscribe(isOnline => {
        if (isOnline === selectIsOnline(getState())) {
          return;
        }
        dispatch(networkChanged(isOnline));
        dispatch(isOnline ? onOnline() : onOffline());
        if (isOnline) {
          requestSync();
        }
      }),
    ),
  ];
  const appStateSubscription = AppState.addEventListener('change', status => {
    if (status === 'active') {
      requestSync();
    }
  });
  requestSync();

  return () => {
    isRequested = false;
    clearTimeout(retryTimer);
    appStateSubscription.remove();
    stopListeners.forEach(stopListener => stopListener());
  };
}
