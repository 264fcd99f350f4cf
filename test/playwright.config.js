import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE_CONTEXT } from './support/browser.js';

export default defineConfig({
  reporter: 'list',
  outputDir: `../test-results/${process.env.TEST_PORT_OFFSET ?? 'default'}`,
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_CONTEXT,
    baseURL: process.env.APP_URL,
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    // A tap waits for each animation to end. The screenshots run with them.
    { name: 'e2e', testDir: 'e2e', use: { contextOptions: { reducedMotion: 'reduce' } } },
    { name: 'release', testDir: 'release' },
    { name: 'screenshots', testDir: 'screenshots' },
  ],
});
