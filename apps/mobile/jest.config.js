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

const SHARED_OPTIONS = {
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/setup.js'],

  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`, '\\.cjs\\.js$'],
};

function buildUnitProject(platform, testMatch) {
  // Compiling for Hermes, as the app is, takes fewer transforms than the preset's default.
  const transformer = ['babel-jest', { caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } }];
  return {
    ...SHARED_OPTIONS,
    displayName: `${platform}-unit`,
    preset: `jest-expo/${platform}`,
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    testMatch,
  };
}

function buildScreenProject(platform, testMatch) {
  return {
    ...buildUnitProject(platform, testMatch),
    displayName: platform,
    testEnvironment: './test/EmulatorEnvironment.cjs',
  };
}

module.exports = {
  projects: [
    buildUnitProject('ios', ['<rootDir>/!(screens|components)/**/*.test.js']),
    buildUnitProject('android', ['<rootDir>/device/**/*.test.js']),
    buildScreenProject('ios', ['<rootDir>/@(screens|components)/**/*.test.js']),
    buildScreenProject('android', ['<rootDir>/screens/__tests__/*.test.js']),
  ],
  testSequencer: './test/PlatformSequencer.cjs',
  testTimeout: 90_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: '2GB',
};
