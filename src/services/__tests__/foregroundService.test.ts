import { setAppState } from './nativeModules/appState';
import { nativeNotifyKit, serviceState } from './nativeModules/notifyKit';
import { grantBluetoothPermission, permissionState } from './nativeModules/permissionsAndroid';

import { createForegroundService } from '../foregroundService';
import { createPermissions } from '../permissions';
import { createAdapterServices } from './adapterServices';
import { describeOn, flushPendingWork } from './platforms';

const CONNECTED_DEVICE_SERVICE_TYPE = 16;

describeOn('ios', () => {
  it('loads without the native module', () => {
    const loadAdapter = () => jest.requireActual('../foregroundService');

    expect(() => jest.isolateModules(loadAdapter)).not.toThrow();
  });
});

describeOn('android', () => {
  let services;
  let foregroundService;

  async function setEnabled(isEnabled) {
    foregroundService.setEnabled(isEnabled);
    await jest.runAllTimersAsync();
  }

  async function enterForeground() {
    setAppState('active');
    services.enterForeground();
    await jest.runAllTimersAsync();
  }

  beforeEach(() => {
    jest.useFakeTimers();
    setAppState('active');
    services = createAdapterServices();
    foregroundService = createForegroundService(createPermissions(services.logger), services);
  });

  it('runs the service and its task while enabled', async () => {
    await setEnabled(true);

    expect(serviceState).toEqual({ isRunning: true, isTaskPending: true });
  });

  it('starts the service with the connectedDevice type', async () => {
    await setEnabled(true);

    const [notification] = nativeNotifyKit.displayNotification.mock.lastCall;
    expect(notification.android.foregroundServiceTypes).toEqual([CONNECTED_DEVICE_SERVICE_TYPE]);
  });

  it('ends the service and its task when disabled', async () => {
    await setEnabled(true);

    await setEnabled(false);

    expect(serviceState).toEqual({ isRunning: false, isTaskPending: false });
  });

  it('ends a task that starts after the service was disabled', async () => {
    foregroundService.setEnabled(true);
    await flushPendingWork();

    await setEnabled(false);

    expect(serviceState).toEqual({ isRunning: false, isTaskPending: false });
  });

  it('does not start without the Bluetooth permission', async () => {
    permissionState.grantedNames.clear();

    await setEnabled(true);

    expect(serviceState.isRunning).toBe(false);
  });

  it('starts once the Bluetooth permission is granted', async () => {
    permissionState.grantedNames.clear();
    await setEnabled(true);

    grantBluetoothPermission();
    await enterForeground();

    expect(serviceState.isRunning).toBe(true);
  });

  it('does not start from the background', async () => {
    setAppState('background');

    await setEnabled(true);

    expect(nativeNotifyKit.displayNotification).not.toHaveBeenCalled();
  });

  it('starts on the next foreground after being enabled in the background', async () => {
    setAppState('background');
    await setEnabled(true);

    await enterForeground();

    expect(serviceState.isRunning).toBe(true);
  });

  it('does not stop a service that never started', async () => {
    setAppState('background');
    await setEnabled(true);

    await setEnabled(false);

    expect(nativeNotifyKit.stopForegroundService).not.toHaveBeenCalled();
  });

  it('requests the notification permission', async () => {
    await setEnabled(true);

    expect(permissionState.prompts).toEqual([['android.permission.POST_NOTIFICATIONS']]);
  });

  it('runs while the notification prompt is unanswered', async () => {
    permissionState.userAnswer = new Promise(() => {});

    await setEnabled(true);

    expect(serviceState.isRunning).toBe(true);
  });

  it('logs a start that Android refuses', async () => {
    nativeNotifyKit.displayNotification.mockRejectedValueOnce(new Error('Start not allowed'));

    await setEnabled(true);

    expect(services.logger.logError).toHaveBeenCalledTimes(1);
  });
});
