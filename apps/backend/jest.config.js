const SHARED_OPTIONS = {
  transform: {},
  setupFilesAfterEnv: ['./test/errorLog.js'],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
};

export default {
  projects: [
    { ...SHARED_OPTIONS, displayName: 'unit', testMatch: ['**/*.unit.test.js'] },
    { ...SHARED_OPTIONS, displayName: 'emulator', testMatch: ['**/*.test.js', '!**/*.unit.test.js'] },
  ],
  // Transactions that contend on the emulator wait for a lock timeout and then retry with backoff.
  testTimeout: 60_000,
  maxWorkers: 2,
};
