import {
  writeSettings,
  type Settings,
  type ThemePreference,
} from '../services/deviceStorage';
import { settingsUpdated } from './settingsSlice';
import type { AppThunk, RootState } from './types';

export type { ThemePreference };

export function selectSettings(state: RootState): Settings {
  return state.settings;
}

export function selectThemePreference(state: RootState): ThemePreference {
  return state.settings.themePreference;
}

/** Takes effect at once, and resolves when storage has it. */
export function updateSettings(changes: Partial<Settings>): AppThunk {
  return (dispatch, getState, { enqueueWrite, platform }) => {
    dispatch(settingsUpdated(changes));
    return enqueueWrite(() =>
      writeSettings(platform.storage, selectSettings(getState())),
    );
  };
}

export function setThemePreference(themePreference: ThemePreference): AppThunk {
  return updateSettings({ themePreference });
}
