import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Arba',
  slug: 'arba',
  scheme: 'arba',
  version: '1.0.0',
  ios: { bundleIdentifier: 'app.arba.padel', supportsTablet: true },
  android: { package: 'app.arba.padel' },
  web: { output: 'single' },
  plugins: ['expo-router'],
  extra: { publicUrl: process.env.PUBLIC_URL },
};

export default config;
