import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { difference, omit } from 'es-toolkit';
import { execa } from 'execa';
import { DEMO_PASSWORD } from '../../dev/demo/roster.js';
import { PROJECT_ID } from '../../dev/stack/ports.js';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const DEVELOPMENT_VALUES = new RegExp(`${DEMO_PASSWORD}|${PROJECT_ID}`);
const DEVELOPMENT_SOURCE = /(^|\/)(dev|test|__tests__|benchmarks)\//;

test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  test.setTimeout(15 * 60_000);
  await execa('npm', ['run', 'build'], { cwd: ROOT_DIRECTORY });
});

async function readBundleFile(platform, namePattern) {
  const directory = path.join(ROOT_DIRECTORY, 'apps/mobile/dist/_expo/static/js', platform);
  const fileName = (await readdir(directory)).find((name) => namePattern.test(name));
  return readFile(path.join(directory, fileName), 'latin1');
}

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle has no source from dev/ or a test`, async () => {
    const { sources } = JSON.parse(await readBundleFile(platform, /\.map$/));
    const ownSources = sources.filter((source) => !source.includes('node_modules'));

    expect(ownSources).toContainEqual(expect.stringContaining('apps/mobile/App.js'));
    expect(ownSources.filter((source) => DEVELOPMENT_SOURCE.test(source))).toEqual([]);
  });

  test(`the ${platform} bundle has no development login or project id`, async () => {
    expect(DEVELOPMENT_VALUES.test(await readBundleFile(platform, /\.(hbc|js)$/))).toBe(false);
  });
}

test('the functions bundle has no development login or project id', async () => {
  const bundle = await readFile(path.join(ROOT_DIRECTORY, 'apps/backend/dist/index.js'), 'utf8');

  expect(DEVELOPMENT_VALUES.test(bundle)).toBe(false);
});

test('the functions bundle pins the versions of the repository', async () => {
  async function listLockedVersions(directory) {
    const { packages } = JSON.parse(await readFile(path.join(ROOT_DIRECTORY, directory, 'package-lock.json'), 'utf8'));
    return Object.entries(omit(packages, [''])).map(
      ([location, { version }]) => `${location.split('node_modules/').at(-1)}@${version}`,
    );
  }
  const deployedVersions = await listLockedVersions('apps/backend/dist');

  expect(deployedVersions).toContainEqual(expect.stringMatching(/^@google-cloud\/firestore@/));
  expect(deployedVersions).not.toContainEqual(expect.stringMatching(/^react-native@/));
  expect(difference(deployedVersions, await listLockedVersions('.'))).toEqual([]);
});
