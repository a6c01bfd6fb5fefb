import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '../services/deviceStorage';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsUpdated: (
      state,
      { payload }: PayloadAction<Partial<Settings>>,
    ) => ({ ...state, ...payload }),
  },
});

export const { settingsUpdated } = settingsSlice.actions;
