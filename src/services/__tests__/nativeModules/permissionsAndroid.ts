import { installNativeModule, setAndroidApiLevel } from '../platforms';

/** Models PermissionsModule.kt. Each test starts on Android 14 with Bluetooth granted. */
export const permissionState = {
  grantedNames: new Set<string>(),
  prompts: [] as string[][],
  userAnswer: 'granted' as string | Promise<string>,
};

export const nativePermissions = installNativeModule('PermissionsAndroid', {
  checkPermission: async (name) => permissionState.grantedNames.has(name),
  requestMultiplePermissions: jest.fn(async (names) => {
    permissionState.prompts.push(names);
    const answer = await permissionState.userAnswer;
    if (answer === 'granted') names.forEach((name) => permissionState.grantedNames.add(name));
    return Object.fromEntries(names.map((name) => [name, answer]));
  }),
});

export function grantBluetoothPermission(): void {
  permissionState.grantedNames.add('android.permission.BLUETOOTH_SCAN');
  permissionState.grantedNames.add('android.permission.BLUETOOTH_CONNECT');
}

beforeEach(() => {
  Object.assign(permissionState, { grantedNames: new Set(), prompts: [], userAnswer: 'granted' });
  setAndroidApiLevel(34);
  grantBluetoothPermission();
});
