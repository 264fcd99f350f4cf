import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

// Each mock is the vendor's own.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));

// The native module that generates ids does not exist in Node.
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });

configure({ asyncUtilTimeout: 30_000 });

// Live listeners update state whenever the emulator answers, including between a test's act() scopes.
const logError = console.error;
console.error = (message, ...values) => {
  if (!String(message).includes('was not wrapped in act')) {
    logError(message, ...values);
  }
};
