import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { beforeAll, expect, test } from 'vitest';

import { getFreePort } from '../dev/backend/emulatorWorkspace';
import { getLoopbackEnvironment } from '../dev/backend/loopbackEnvironment';
import { dependencies } from '../package.json';

let modResults;

beforeAll(async () => {
  const output = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, ...getLoopbackEnvironment(await getFreePort()) }, encoding: 'utf8' },
  );
  modResults = JSON.parse(output)._internal.modResults;
}, 60_000);

/** Gradle merges each library's manifest into the app's. */
function readLibraryPermissions(packageName: string): string[] {
  const manifestPath = `node_modules/${packageName}/android/src/main/AndroidManifest.xml`;
  if (!existsSync(manifestPath)) return [];
  const manifest = readFileSync(manifestPath, 'utf8');
  return [...manifest.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(
    ([, name]) => name,
  );
}

test('Android requests only the permissions in use', () => {
  const permissions = new Set(Object.keys(dependencies).flatMap(readLibraryPermissions));
  for (const { $: attributes } of modResults.android.manifest.manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }

  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS requests only photo access, and no background mode', () => {
  const keys = Object.keys(modResults.ios.infoPlist);

  expect(keys.filter((key) => /UsageDescription$|^UIBackgroundModes$/.test(key)).sort()).toEqual([
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('iOS requires TLS outside the local network', () => {
  expect(modResults.ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});
