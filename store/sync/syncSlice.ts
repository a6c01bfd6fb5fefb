import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import {
  sessionEnded,
  signedIn,
  syncFailed,
  syncStarted,
  syncSucceeded,
} from '../actions';

interface SyncState {
  status: 'idle' | 'running' | 'failed';
  /** Failures since the last success; it sets the retry delay. */
  failureCount: number;
}

const initialState: SyncState = { status: 'idle', failureCount: 0 };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(syncStarted, state => {
        state.status = 'running';
      })
      .addCase(syncFailed, state => {
        state.status = 'failed';
        state.failureCount += 1;
      })
      .addMatcher(
        isAnyOf(syncSucceeded, signedIn, sessionEnded),
        () => initialState,
      ),
  selectors: { selectIsSyncing: state => state.status === 'running' },
});

export const { selectIsSyncing } = syncSlice.selectors;
