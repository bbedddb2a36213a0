import type { ExpoConfig } from 'expo/config';

/** The Night look's page colour. */
const BRAND_BACKGROUND = '#1a1a2e';

const appId = process.env.APP_ID ?? 'app.arba.padel';
const publicUrl = process.env.PUBLIC_URL;
/** Links to this host open in the app, once the server's association files name the app. */
const linkHosts = publicUrl ? [new URL(publicUrl).hostname] : [];
const LINK_PATH_PREFIXES = ['/join', '/sessions', '/groups', '/requests'];
const LOCATION_REASON =
  'Arba uses your location to check you in, estimate when to leave and, in trip mode, warn you if you head away from the club. It never leaves your phone.';
const ARABIC_LOCATION_REASON =
  'يستخدم «أربعة» موقعك لتسجيل حضورك وتقدير وقت الانطلاق، ولتنبيهك في وضع الرحلة إذا ابتعدت عن النادي. لا يغادر موقعك هاتفك أبدًا.';

const config: ExpoConfig = {
  name: 'Arba',
  slug: 'arba',
  scheme: 'arba',
  version: '1.0.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: BRAND_BACKGROUND,
  locales: {
    ar: {
      ios: {
        NSLocationWhenInUseUsageDescription: ARABIC_LOCATION_REASON,
        NSLocationAlwaysAndWhenInUseUsageDescription: ARABIC_LOCATION_REASON,
        NSPhotoLibraryUsageDescription:
          'يستخدم «أربعة» الصورة التي تختارها صورةً لملفك الشخصي أو خريطةً للملاعب.',
      },
    },
  },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: appId,
    // expo-notifications does not declare it, and without it Android 12+ can delay the alarm.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Expo's template declares it, and only the development menu uses it.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_BACKGROUND,
    },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Arba uses the photo you choose as your profile picture or a court map.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ar'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_REASON,
        locationAlwaysAndWhenInUsePermission: LOCATION_REASON,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        // A foreground service needs no ACCESS_BACKGROUND_LOCATION.
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', sounds: ['./assets/alarm.wav'] },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: BRAND_BACKGROUND },
    ],
  ],
  extra: { publicUrl },
};

export default config;
