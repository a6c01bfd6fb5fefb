import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { sessionEnded, signedIn, syncFailed, syncSucceeded } from '../actions';

interface SyncState {
  /** Failures since the last success; it sets the retry delay. */
  failureCount: number;
}

const initialState: SyncState = { failureCount: 0 };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder

      .addCase(syncFailed, state => {
        state.failureCount += 1;
      })
      .addMatcher(
        isAnyOf(syncSucceeded, signedIn, sessionEnded),
        () => initialState,
      ),
});
