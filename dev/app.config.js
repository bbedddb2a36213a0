// A second, tiny Expo project whose entry hands the stand-ins to the same app.
module.exports = {
  name: 'Arba (development)',
  slug: 'arba',
  scheme: 'arba',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  ios: { supportsTablet: true },
  web: { output: 'single', favicon: '../assets/favicon.png' },
};
