import assert from 'node:assert/strict';

import { readPropertyList, readText } from './repository';

export function checkIosProject(): void {
  const infoPlist = readPropertyList('ios/Loadline/Info.plist');
  assert.deepEqual(infoPlist.UIBackgroundModes, ['bluetooth-central']);
  assert.match(String(infoPlist.NSBluetoothAlwaysUsageDescription), /^Loadline uses Bluetooth to /);

  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), [
    'NSBluetoothAlwaysUsageDescription',
    'NSLocalNetworkUsageDescription',
  ]);
  // expo-dev-client adds the second key, and this build phase to remove it from a release.
  assert.ok(
    readText('ios/Loadline.xcodeproj/project.pbxproj').includes(
      'Strip Local Network Keys for Release',
    ),
    'No build phase removes NSLocalNetworkUsageDescription from a release',
  );

  assert.deepEqual(Object.keys(readPropertyList('ios/Loadline/Loadline.entitlements')), []);
}
