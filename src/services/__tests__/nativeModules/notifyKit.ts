import { AppRegistry, AppState, NativeModules, Platform } from 'react-native';

import { installNativeModule } from '../platforms';

/** Models ForegroundService.java and the headless task that it starts. */
export const serviceState = { isRunning: false, isTaskPending: false };

installNativeModule('HeadlessJsTaskSupport', {
  notifyTaskFinished() {
    serviceState.isTaskPending = false;
  },
});

export const nativeNotifyKit = installNativeModule('NotifeeApiModule', {
  getConstants: () => ({ ANDROID_API_LEVEL: 34 }),
  createChannel: async () => {},
  displayNotification: jest.fn(async (notification) => {
    if (AppState.currentState !== 'active') {
      throw new Error('ForegroundServiceStartNotAllowedException');
    }
    if (serviceState.isRunning || !notification.android.asForegroundService) return;
    Object.assign(serviceState, { isRunning: true, isTaskPending: true });
    // The library delays its first headless task.
    setTimeout(() => {
      AppRegistry.startHeadlessTask(1, 'app.notifee.foreground-service-headless-task', {
        notification,
      });
    }, 500);
  }),
  stopForegroundService: jest.fn(async () => {
    serviceState.isRunning = false;
  }),
});

// Only the Android build links the library.
if (Platform.OS === 'ios') delete NativeModules.NotifeeApiModule;

beforeEach(() => {
  Object.assign(serviceState, { isRunning: false, isTaskPending: false });
  jest.clearAllMocks();
});
