import { languageSchema, type Language } from '@domain/fields';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { deviceLanguage } from '@/i18n/languages';

export const themePreferences = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof themePreferences)[number];

const STORAGE_KEY = 'preferences';
const preferencesSchema = z.object({ language: languageSchema, theme: z.enum(themePreferences) });
export type Preferences = z.infer<typeof preferencesSchema>;

const defaults = (): Preferences => ({ language: deviceLanguage(), theme: 'system' });

const slice = createSlice({
  name: 'preferences',
  initialState: defaults,
  reducers: {
    preferencesRead: (_state, action: PayloadAction<Preferences>) => action.payload,
    setLanguage(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
    setTheme(state, action: PayloadAction<ThemePreference>) {
      state.theme = action.payload;
    },
  },
});

export const preferencesReducer = slice.reducer;
export const { preferencesRead, setLanguage, setTheme } = slice.actions;

/** Never rejects: missing or unreadable preferences must not keep the app on its splash screen. */
export async function readPreferences(): Promise<Preferences> {
  try {
    return preferencesSchema.parse(JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null'));
  } catch {
    return defaults();
  }
}

export function savePreferences(preferences: Preferences): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(preferences));
}
