import { existsSync } from 'node:fs';
import { cp, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { execa } from 'execa';

// Prebuild rewrites package.json, so it runs on a copy of the app.
const APP_DIRECTORY = path.resolve(import.meta.dirname, '../../apps/mobile');
const COPY_DIRECTORY = path.resolve(import.meta.dirname, '../../.cache/prebuild');
const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  await rm(COPY_DIRECTORY, { recursive: true, force: true });
  for (const name of ['package.json', 'app.config.js', 'assets', 'plugins']) {
    await cp(path.join(APP_DIRECTORY, name), path.join(COPY_DIRECTORY, name), { recursive: true });
  }
  await execa('expo', ['prebuild', '--no-install'], {
    cwd: COPY_DIRECTORY,
    preferLocal: true,
    env: { CI: '1', LINK_HOST: 'links.example.com', APP_IDENTIFIER: 'com.example.ramplight' },
  });
});

function readGeneratedFile(relativePath) {
  return readFile(path.join(COPY_DIRECTORY, relativePath), 'utf8');
}

test("the app's Android manifest asks only for the permissions that it uses", async () => {
  const permissions = [
    ...(await readGeneratedFile(ANDROID_MANIFEST)).matchAll(
      /<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g,
    ),
  ];

  const requestedNames = permissions
    .filter(([, , attributes]) => !attributes.includes('tools:node="remove"'))
    .map(([, name]) => name);

  expect(requestedNames.sort()).toEqual(['INTERNET', 'VIBRATE']);
});

test('Android opens the ramplight scheme and the link host', async () => {
  const manifest = await readGeneratedFile(ANDROID_MANIFEST);

  expect(manifest).toContain('android:scheme="ramplight"');
  expect(manifest).toContain('android:host="links.example.com" android:pathPrefix="/open/"');
});

test('Android has the notification icon', () => {
  expect(existsSync(path.join(COPY_DIRECTORY, 'android/app/src/main/res/drawable-xxxhdpi/notification_icon.png'))).toBe(
    true,
  );
});

test('iOS has permission texts for the calendar only', async () => {
  const usageKeys = (await readGeneratedFile('ios/Ramplight/Info.plist')).match(/NS\w+UsageDescription/g);

  expect(usageKeys.sort()).toEqual(['NSCalendarsFullAccessUsageDescription', 'NSCalendarsUsageDescription']);
});

test('iOS is associated with the link host', async () => {
  expect(await readGeneratedFile('ios/Ramplight/Ramplight.entitlements')).toContain('applinks:links.example.com');
});

test('iOS adopts the scene life cycle', async () => {
  expect(await readGeneratedFile('ios/Ramplight/Info.plist')).toContain('UIApplicationSceneManifest');
});

test('iOS may run the background refresh', async () => {
  expect(await readGeneratedFile('ios/Ramplight/Info.plist')).toMatch(/UIBackgroundModes.*processing/s);
});

test("Android does not transfer the app's data to another device", async () => {
  expect(await readGeneratedFile(ANDROID_MANIFEST)).toContain(
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  );
  expect(await readGeneratedFile('android/app/src/main/res/xml/data_extraction_rules.xml')).toMatch(
    /<device-transfer>.*<exclude domain="database"/,
  );
});
