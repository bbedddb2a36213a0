import Constants from 'expo-constants';

export function getApiBaseUrl(): string {
  const publicUrl: unknown = Constants.expoConfig?.extra?.publicUrl;
  if (typeof publicUrl !== 'string') {
    throw new Error('extra.publicUrl is missing from the app config; build with PUBLIC_URL set.');
  }
  return new URL('/api', publicUrl).href;
}
