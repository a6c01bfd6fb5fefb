import { isAnyOf } from '@reduxjs/toolkit';
import { generatedApi } from '../../api/generated';
import type { PushGateway } from '../../platform/pushGateway';
import { loadPushToken } from '../../services/pushToken';
import { selectToken } from '../account';
import { sessionEnded, signedIn, syncSucceeded } from '../actions';
import { addAppListener } from '../listeners';
import { addSignOutTask } from '../session';
import type { AppStore, AppThunk } from '../types';
import { receiveMessage, requestPermissionOnce } from './notificationThunks';

/** Returns the function that disconnects gateway. */
function connectGateway(gateway: PushGateway): AppThunk<() => void> {
  return (dispatch, _, { platform }) => {
    const unsubscribe = gateway.onMessage(message =>
      dispatch(receiveMessage(message)),
    );
    const removeSignOutTask = dispatch(
      addSignOutTask(() => gateway.unregister()),
    );
    // Offline, this fails and the gateway registers when it next reaches the server.
    loadPushToken(platform.storage)
      .then(token => gateway.register(token))
      .catch(() => undefined);
    return () => {
      unsubscribe();
      removeSignOutTask();
    };
  };
}

/** Connects a new gateway for each sign-in. Returns the function that stops it. */
export function startPush(
  store: AppStore,
  createGateway: (store: AppStore) => PushGateway,
): () => void {
  const { dispatch, getState } = store;
  let disconnect: (() => void) | undefined;

  function reconnect(): void {
    disconnect?.();
    disconnect =
      selectToken(getState()) === null
        ? undefined
        : dispatch(connectGateway(createGateway(store)));
  }

  const stopListeners = [
    dispatch(
      addAppListener({
        matcher: isAnyOf(signedIn, sessionEnded),
        effect: reconnect,
      }),
    ),
    dispatch(
      addAppListener({
        actionCreator: sessionEnded,
        effect: (_, { extra }) => extra.platform.localNotifications.cancelAll(),
      }),
    ),
    // The list may have been read on another phone.
    dispatch(
      addAppListener({
        actionCreator: syncSucceeded,
        effect: () => {
          dispatch(generatedApi.util.invalidateTags(['UnreadCount']));
        },
      }),
    ),
    // Following someone is the first action that can lead to a notification.
    dispatch(
      addAppListener({
        matcher: generatedApi.endpoints.followUser.matchFulfilled,
        effect: () => dispatch(requestPermissionOnce()),
      }),
    ),
  ];
  reconnect();

  return () => {
    disconnect?.();
    stopListeners.forEach(stopListener => stopListener());
  };
}
