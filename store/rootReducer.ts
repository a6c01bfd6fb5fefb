import { combineReducers } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { networkSlice } from './network';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';
import { diaryReducer } from './shows/diaryReducer';
import { syncSlice } from './sync/syncSlice';

export const rootReducer = combineReducers({
  [baseApi.reducerPath]: baseApi.reducer,
  diary: diaryReducer,
  network: networkSlice.reducer,
  session: sessionSlice.reducer,
  settings: settingsSlice.reducer,
  sync: syncSlice.reducer,
});
