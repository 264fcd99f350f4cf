import { defineConfig } from 'vitest/config';

// No result may depend on the host's zone.
const HOST_TIME_ZONES = ['UTC', 'America/Los_Angeles', 'Pacific/Auckland'];

export default defineConfig({
  test: {
    projects: HOST_TIME_ZONES.map((timeZone) => ({ extends: true, test: { name: timeZone, env: { TZ: timeZone } } })),
    globals: true,
    isolate: false,
    // A property test takes about a second of processor time, of which a full run gives this layer only what is spare.
    testTimeout: 120_000,
  },
});
