import { nativeStorage } from './nativeModules/asyncStorage';
import { setAppState } from './nativeModules/appState';
import { nativeBle } from './nativeModules/blePlx';
import { serviceState } from './nativeModules/notifyKit';
import { permissionState } from './nativeModules/permissionsAndroid';

import { deleteApp, getApp } from 'firebase/app';
import { Platform } from 'react-native';

import { createNativeServices } from '../nativeServices';
import { flushPendingWork, installNativeModule } from './platforms';

const CONFIG = { firebase: { apiKey: 'api-key', projectId: 'demo-loadline', appId: 'app-id' } };

// As on a phone, the other platform's watch module is absent.
installNativeModule(Platform.OS === 'ios' ? 'WatchConnectivity' : 'WearConnectivity', {});

async function launchServices() {
  const services = createNativeServices(CONFIG);
  setAppState('active');
  await flushPendingWork();
  return services;
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => deleteApp(getApp()));

it('does not create the Bluetooth manager, which would prompt on iOS', async () => {
  await launchServices();

  expect(nativeBle.createClient).not.toHaveBeenCalled();
});

it('requests no runtime permission', async () => {
  permissionState.grantedNames.clear();

  await launchServices();

  expect(permissionState.prompts).toEqual([]);
});

it("links the platform's watch", async () => {
  const { watch } = await launchServices();

  expect(watch.kind).toBe(Platform.select({ ios: 'appleWatch', android: 'wearOs' }));
});

it('runs a foreground service only on Android', async () => {
  const { backgroundExecution } = await launchServices();

  backgroundExecution.setEnabled(true);
  await flushPendingWork();

  expect(serviceState.isRunning).toBe(Platform.OS === 'android');
});

it('reads the Firebase session from AsyncStorage', async () => {
  await launchServices();

  const readKeys = nativeStorage.multiGet.mock.calls.flatMap(([keys]) => keys);
  expect(readKeys).toContain('firebase:authUser:api-key:[DEFAULT]');
});
