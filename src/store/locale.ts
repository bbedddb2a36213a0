import type { Locale } from '@arba/domain';
import { getLocales } from 'expo-localization';
import type { PreferencesState } from './state';

export function getDeviceLocale(): Locale {
  return getLocales()[0].languageCode === 'ar' ? 'ar' : 'en';
}

export function selectLocale(preferences: PreferencesState): Locale {
  return preferences.locale ?? getDeviceLocale();
}
