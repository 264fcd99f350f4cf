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

function buildProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: './test/EmulatorEnvironment.cjs',
    testMatch: ['**/__tests__/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['./test/setup.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`, '\\.cjs\\.js$'],
    // Firestore's React Native build needs XMLHttpRequest, which Node lacks.
    moduleNameMapper: { '^@firebase/firestore$': require.resolve('@firebase/firestore') },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(buildProject),
  testTimeout: 90_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: '2GB',
};
