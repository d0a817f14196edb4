import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '../api/types';
import { getDeviceLanguage } from '../i18n/languages';
import type { ColorScheme } from '../theme';

export type ThemePreference = ColorScheme | 'system';
export type FirstLaunchStep = 'language' | 'introduction';

export interface SettingsState {
  language: Language;
  theme: ThemePreference;
  /** Stored, because the choice of a language can restart the app. */
  firstLaunchStep: FirstLaunchStep | null;
  isPushPromptPending: boolean;
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: (): SettingsState => ({
    language: getDeviceLanguage(),
    theme: 'dark',
    firstLaunchStep: null,
    isPushPromptPending: false,
  }),
  reducers: {
    updateSettings: (state, action: PayloadAction<Partial<SettingsState>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { updateSettings } = settingsSlice.actions;
