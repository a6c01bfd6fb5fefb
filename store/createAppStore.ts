import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import type { AppConfig, PlatformAdapters } from '../platform/adapters';
import { loadDeviceState } from '../services/deviceStorage';
import { EMPTY_DIARY, loadDiary } from '../services/diaryStorage';
import { createTaskQueue } from '../services/taskQueue';
import { selectToken } from './account';
import { createHttpClient } from './httpClient';
import { rootReducer } from './rootReducer';
import {
  expireSession,
  isAccountDeleted,
  removeDeletedAccount,
} from './session';
import { createDiaryState } from './shows/diaryReducer';
import type { AppStore, StoreDependencies } from './types';

export type { AppStore };

export interface AppStoreOptions {
  platform: PlatformAdapters;
  config: AppConfig;
  getCurrentTime?: () => number;
}

/** Resolves a store that holds the saved state. Rejects when storage cannot be read. */
export async function createAppStore({
  platform,
  config,
  getCurrentTime = () => Date.now(),
}: AppStoreOptions): Promise<AppStore> {
  const { session, token, settings } = await loadDeviceState(platform);
  const diary =
    session.status === 'signedIn'
      ? await loadDiary(platform.storage, session.user.id)
      : EMPTY_DIARY;

  const dependencies: StoreDependencies = {
    platform,
    config,
    getCurrentTime,
    enqueueWrite: createTaskQueue(),
    enqueueSync: createTaskQueue(),
    signOutTasks: new Set(),
    httpClient: createHttpClient({
      apiUrl: config.apiUrl,
      getCurrentTime,
      getToken: () => selectToken(store.getState()),
      onUnauthorized: (refusedToken, error) =>
        store.dispatch(
          isAccountDeleted(error)
            ? removeDeletedAccount(refusedToken)
            : expireSession(refusedToken),
        ),
    }),
  };
  const listeners = createListenerMiddleware({ extra: dependencies });

  const store: AppStore = configureStore({
    reducer: rootReducer,
    preloadedState: {
      session: { session, token },
      settings,
      diary: createDiaryState(diary),
    },
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks walk every show on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });
  return store;
}
