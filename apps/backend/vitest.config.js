import { configDefaults, defineConfig } from 'vitest/config';

const UNIT_TESTS = '**/*.unit.test.js';
// It initializes the default Firebase app, of which a process has one.
const ENTRY_POINT_TESTS = '__tests__/entryPoints.test.js';

const defineProject = (test) => ({ extends: true, test });

export default defineConfig({
  test: {
    projects: [
      defineProject({ name: 'unit', include: [UNIT_TESTS] }),
      defineProject({ name: 'emulator', include: ['**/*.test.js'], exclude: [UNIT_TESTS, ENTRY_POINT_TESTS] }),
      defineProject({ name: 'entry-points', include: [ENTRY_POINT_TESTS], isolate: true }),
    ],
    exclude: [...configDefaults.exclude, 'dist/**'],
    globals: true,
    setupFiles: ['./test/setup.js'],
    // A worker loads and optimizes the Firestore SDK once for all its files, which share no data.
    isolate: false,
    maxWorkers: 2,
    // Transactions that contend on the emulator wait for a lock timeout and then retry with backoff.
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
