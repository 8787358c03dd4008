import assert from 'node:assert/strict';
import { it } from 'node:test';

import { runExpo } from '../support/expo-cli';

type ManifestElement = { $: Record<string, string> };

const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']));
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

it('requests only coarse location, exact alarms, the network and vibration on Android', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }: ManifestElement) => $['tools:node'] !== 'remove')
    .map(({ $ }: ManifestElement) => $['android:name']?.replace('android.permission.', ''));

  assert.deepEqual(permissions.sort(), [
    'ACCESS_COARSE_LOCATION',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

it('turns Android backup off', () => {
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
});

it('asks for location on iOS only while in use', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) =>
    /^NSLocation.*Description$/.test(key),
  );

  assert.deepEqual(usageKeys, ['NSLocationWhenInUseUsageDescription']);
});

it('defaults to approximate location on iOS', () => {
  assert.equal(ios.infoPlist.NSLocationDefaultAccuracyReduced, true);
});

it('declares no iOS background mode', () => {
  assert.deepEqual(ios.infoPlist.UIBackgroundModes ?? [], []);
});
