import {execFileSync} from 'node:child_process';
import {beforeAll, expect, test} from 'vitest';

let infoPlist, permissions;
beforeAll(() => {
  const json = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    {
      env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
    },
  );
  const {ios, android} = JSON.parse(json)._internal.modResults;
  infoPlist = ios.infoPlist;
  permissions = android.manifest.manifest['uses-permission']
    .filter(({$}) => $['tools:node'] !== 'remove')
    .map(({$}) => $['android:name'].replace('android.permission.', ''));
});

test('iOS tracks in the background on while-in-use permission, with no microphone', () => {
  expect(infoPlist.UIBackgroundModes).toContain('location');
  expect(
    Object.keys(infoPlist)
      .filter(key => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('Android tracks in a foreground service, with no background location or microphone', () => {
  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});
