import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

// No result may depend on the host's zone. A test cannot change TZ inside Jest, so each zone gets its own process.
const HOST_TIME_ZONES = ['UTC', 'America/Los_Angeles', 'Pacific/Auckland'];
const NODE_ARGUMENTS = ['--experimental-vm-modules', '--disable-warning=ExperimentalWarning'];
const jestPath = createRequire(import.meta.url).resolve('jest/bin/jest');

for (const timeZone of HOST_TIME_ZONES) {
  console.log(`TZ=${timeZone}`);
  const { status } = spawnSync(process.execPath, [...NODE_ARGUMENTS, jestPath, ...process.argv.slice(2)], {
    env: { ...process.env, TZ: timeZone },
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
}
