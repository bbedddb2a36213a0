import { openSettings, openURL, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';
import type { ExternalApps } from '@/core/externalApps';

const ANDROID_12_API_LEVEL = 31;

/** Android hands a `geo:` link to whichever maps app the user prefers. */
const DIRECTIONS_URL = Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'geo:0,0?q=';

const hasExactAlarmSettings = Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;

export const externalApps: ExternalApps = {
  async openDirections(destination) {
    await openURL(DIRECTIONS_URL + encodeURIComponent(destination));
  },
  async openCalendarFeed(url) {
    await openURL(url);
  },
  openAppSettings: openSettings,
  openExactAlarmSettings: hasExactAlarmSettings
    ? () => sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
    : undefined,
};
