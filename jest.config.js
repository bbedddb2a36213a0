const PLATFORMS = ['ios', 'android'];

/** Name prefixes of the packages that ship ES modules or React Native source, which Babel must compile. */
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'make-plural',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/__tests__/*.test.ts?(x)'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/fakes/setUpJest.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
  };
}

/** These tests need PostgreSQL. Jest starts their server only when one of them is selected. */
function createSeededProject(platform) {
  return {
    ...createProject(platform),
    displayName: `${platform}-seeded`,
    roots: ['<rootDir>/test/phone'],
    testMatch: ['**/*.test.ts'],
    globalSetup: '<rootDir>/test/phone/globalSetup.ts',
    globalTeardown: '<rootDir>/test/phone/globalTeardown.ts',
  };
}

module.exports = {
  projects: [...PLATFORMS.map(createProject), ...PLATFORMS.map(createSeededProject)],
  // With a cold cache, the first test of a file also compiles the app.
  testTimeout: 300_000,
};
