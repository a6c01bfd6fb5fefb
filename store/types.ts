import type {
  Action,
  EnhancedStore,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
  UnsubscribeListener,
} from '@reduxjs/toolkit';
import type { ApiDependencies } from '../api/baseApi';
import type { AppConfig, PlatformAdapters } from '../platform/adapters';
import type { TaskQueue } from '../services/taskQueue';
import type { rootReducer } from './rootReducer';

export type SignOutTask = () => Promise<unknown>;

/** The extra argument of thunks and listeners. Each store has its own. */
export interface StoreDependencies extends ApiDependencies {
  platform: PlatformAdapters;
  config: AppConfig;
  /** The phone's clock, in milliseconds since the epoch. */
  getCurrentTime(): number;
  /** Serializes storage writes, so that each starts from the state that the last one left. */
  enqueueWrite: TaskQueue;
  enqueueSync: TaskQueue;
  signOutTasks: Set<SignOutTask>;
}

export type RootState = ReturnType<typeof rootReducer>;

export type AppDispatch = ((
  action: Action<'listenerMiddleware/add'>,
) => UnsubscribeListener) &
  ThunkDispatch<RootState, StoreDependencies, UnknownAction>;

export type AppStore = Omit<EnhancedStore<RootState>, 'dispatch'> & {
  dispatch: AppDispatch;
};

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;
