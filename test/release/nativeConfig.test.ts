import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';

import { runExpo } from './runExpo';

const projectDirectory = mkdtempSync(join(tmpdir(), 'capwright-prebuild-'));

beforeAll(() => {
  for (const path of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(path, join(projectDirectory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], projectDirectory);
}, 180_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

const readProjectFile = (path) => readFileSync(join(projectDirectory, path), 'utf8');
const readPlist = (name) => plist.parse(readProjectFile(`ios/Capwright/${name}`));
const readManifest = async (sourceSet) =>
  (await XML.parseXMLAsync(readProjectFile(`android/app/src/${sourceSet}/AndroidManifest.xml`)))
    .manifest;

async function listPermissions(...sourceSets) {
  const manifests = await Promise.all(sourceSets.map(readManifest));
  const entries = manifests
    .flatMap((manifest) => manifest['uses-permission'])
    .map((entry) => entry.$);
  const removedNames = entries
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  return entries
    .map((entry) => entry['android:name'])
    .filter((name) => !removedNames.includes(name))
    .sort();
}

test('the Android release has only photo and vibration permissions', async () => {
  expect(await listPermissions('main', 'release')).toEqual([
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android debug builds can still reach Metro', async () => {
  expect(await listPermissions('main', 'debug')).toContain('android.permission.INTERNET');
});

test('Android cloud backup is off', async () => {
  expect((await readManifest('main')).application[0].$['android:allowBackup']).toBe('false');
});

test('iOS cloud backup excludes the collection', () => {
  expect(readPlist('Info.plist').RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('iOS asks only to read and add photos, in its own words', () => {
  const usageEntries = Object.entries(readPlist('Info.plist')).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(Object.fromEntries(usageEntries)).toEqual({
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Capwright reads/),
    NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Capwright adds/),
  });
});

test('the iOS privacy manifest declares no collection and no tracking', () => {
  expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});
