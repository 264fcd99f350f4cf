const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@?expo',
  '@?firebase',
  '@gorhom',
  '@notifee',
  '@shopify/flash-list',
  'color',
  'react-error-boundary',
];

// Makes Expo keep Node's fetch, which the tests need to reach the emulators.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** Each project compiles React Native into a Babel cache of its own, so there is only one for a platform. */
function buildProject(platform, testMatch) {
  // Compiling for Hermes, as the app is, takes fewer transforms than the preset's default.
  const transformer = ['babel-jest', { caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: './test/EmulatorEnvironment.cjs',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['./test/setup.js'],
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`, '\\.cjs\\.js$'],
  };
}

module.exports = {
  projects: [
    buildProject('ios', ['<rootDir>/**/*.test.js']),
    buildProject('android', ['<rootDir>/@(device|screens)/__tests__/*.test.js']),
  ],
  testSequencer: './test/PlatformSequencer.cjs',
  testTimeout: 90_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: '2GB',
};
