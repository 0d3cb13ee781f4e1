import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';

import type { Language } from '@/i18n';

interface SettingsState {
  language: Language;
  theme: 'system' | 'light' | 'dark';
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: (): SettingsState => ({
    language: getLocales()[0].languageCode === 'tr' ? 'tr' : 'en',
    theme: 'system',
  }),
  reducers: {
    languageChanged(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
    themeChanged(state, action: PayloadAction<SettingsState['theme']>) {
      state.theme = action.payload;
    },
  },
});

export const { languageChanged, themeChanged } = settingsSlice.actions;
