import { deviceValues } from './database/schema/storedValues';
import type { StoredValue } from './database/storedValues';

export type ThemePreference = 'system' | 'light' | 'dark';

export const THEME_PREFERENCE: StoredValue<ThemePreference> = {
  table: deviceValues,
  key: 'themePreference',
  defaultValue: 'system',
};
