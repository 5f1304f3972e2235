import pLimit from 'p-limit';
import { AppState } from 'react-native';
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  type AndroidChannel,
  type Notification,
} from 'react-native-notify-kit';

import type { Services } from '../types/services';
import type { BackgroundExecution } from '../types/services/platform';
import type { Permissions } from './permissions';

const CHANNEL: AndroidChannel = {
  id: 'device-connection',
  name: 'Device connection',
  importance: AndroidImportance.LOW,
  badge: false,
  vibration: false,
};

const NOTIFICATION: Notification = {
  id: 'device-connection',
  title: 'Receiving data from your devices',
  body: 'Loadline keeps working while the phone is locked.',
  android: {
    channelId: CHANNEL.id,
    asForegroundService: true,
    foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE],
    // A drawable that app.config.ts generates.
    smallIcon: 'notification_icon',
  },
};

/** Android's foreground service. Create it once, at start-up: it registers the service's task. */
export function createForegroundService(
  permissions: Permissions,
  { appLifecycle, logger }: Pick<Services, 'appLifecycle' | 'logger'>,
): BackgroundExecution {
  const runExclusive = pLimit(1);
  const taskResolvers: (() => void)[] = [];
  let isEnabled = false;
  let isStarted = false;

  /** In the background, JavaScript timers run only while this task is pending. */
  async function runServiceTask(): Promise<void> {
    if (isEnabled) await new Promise<void>((resolve) => taskResolvers.push(resolve));
  }

  /** On a running service this posts the notification again, which shows it once it is allowed. */
  async function startService(): Promise<void> {
    // Android 14 terminates an app that starts this type of service without the permission.
    if (!(await permissions.isGranted('bluetooth'))) return;
    await notifee.createChannel(CHANNEL);
    // Android 12 forbids a start from the background.
    if (AppState.currentState !== 'active') return;
    await notifee.displayNotification(NOTIFICATION);
    isStarted = true;
    // The service runs whatever the answer is.
    void permissions.requestOnce('notifications');
  }

  async function stopService(): Promise<void> {
    // The library starts a stopped service in order to stop it, which can crash in the background.
    if (!isStarted) return;
    for (const resolveTask of taskResolvers.splice(0)) resolveTask();
    await notifee.stopForegroundService();
    isStarted = false;
  }

  function scheduleUpdate(): void {
    runExclusive(() => (isEnabled ? startService() : stopService())).catch((error: unknown) =>
      logger.logError(`Updating the foreground service failed (isEnabled: ${isEnabled})`, error),
    );
  }

  notifee.registerForegroundService(runServiceTask);
  // The library requires a handler. A tap on the notification opens the app without it.
  notifee.onBackgroundEvent(() => Promise.resolve());
  // Closing a permission prompt is a foreground event too.
  appLifecycle.onForeground(scheduleUpdate);

  return {
    setEnabled(shouldEnable) {
      if (shouldEnable === isEnabled) return;
      isEnabled = shouldEnable;
      scheduleUpdate();
    },
  };
}
