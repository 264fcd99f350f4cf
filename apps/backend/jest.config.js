export default {
  transform: {},
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  // Transactions that contend on the emulator wait for a lock timeout and then retry with backoff.
  testTimeout: 60_000,
  maxWorkers: 2,
};
