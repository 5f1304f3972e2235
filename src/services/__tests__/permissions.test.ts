import { nativePermissions, permissionState } from './nativeModules/permissionsAndroid';

import { createPermissions } from '../permissions';
import { describeOn, flushPendingWork, setAndroidApiLevel } from './platforms';

let permissions;

beforeEach(() => {
  jest.useFakeTimers();
  permissionState.grantedNames.clear();
  permissions = createPermissions({ logError: jest.fn() });
});

describeOn('ios', () => {
  it('counts Bluetooth as granted', async () => {
    expect(await permissions.isGranted('bluetooth')).toBe(true);
  });
});

describeOn('android', () => {
  it.each([
    ['bluetooth', 30, ['ACCESS_FINE_LOCATION']],
    ['bluetooth', 31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
    ['notifications', 32, []],
    ['notifications', 33, ['POST_NOTIFICATIONS']],
  ])('requests for %s on API level %i: %j', async (feature, apiLevel, expectedNames) => {
    setAndroidApiLevel(apiLevel);

    await permissions.requestOnce(feature);

    expect(permissionState.prompts.flat()).toEqual(
      expectedNames.map((name) => `android.permission.${name}`),
    );
  });

  it('requires both Bluetooth permissions', async () => {
    permissionState.grantedNames.add('android.permission.BLUETOOTH_SCAN');

    expect(await permissions.isGranted('bluetooth')).toBe(false);
  });

  it('does not prompt again after a denial', async () => {
    permissionState.userAnswer = 'denied';
    await permissions.requestOnce('bluetooth');

    await permissions.requestOnce('bluetooth');

    expect(permissionState.prompts).toHaveLength(1);
  });

  it('prompts again after a request that had no screen to show on', async () => {
    nativePermissions.requestMultiplePermissions.mockRejectedValueOnce(
      new Error('E_INVALID_ACTIVITY'),
    );
    await permissions.requestOnce('bluetooth');

    await permissions.requestOnce('bluetooth');

    expect(await permissions.isGranted('bluetooth')).toBe(true);
  });

  it('shows one prompt at a time', async () => {
    permissionState.userAnswer = new Promise(() => {});

    void permissions.requestOnce('bluetooth');
    void permissions.requestOnce('notifications');
    await flushPendingWork();

    expect(permissionState.prompts).toHaveLength(1);
  });
});
