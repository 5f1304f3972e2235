import type { AvailabilityMonitor } from '../connection/availabilityMonitor';
import {
  createDeviceRecorder,
  type DeviceRecorder,
  type RecorderDependencies,
} from './deviceRecorder';
import { getAssignedActivities } from './deviceRecordings';

export type Recorder = ReturnType<typeof startRecorder>;

/** Records from every device that has an open assignment in an activity live on this phone. */
export function startRecorder(
  dependencies: RecorderDependencies,
  availability: AvailabilityMonitor,
) {
  const { account, pool, registry } = dependencies;
  const recordersBySerial = new Map<string, DeviceRecorder>();
  let assignedSerials: string[] = [];

  function getDeviceRecorder(serial: string): DeviceRecorder {
    const recorder = recordersBySerial.get(serial) ?? createDeviceRecorder(dependencies, serial);
    recordersBySerial.set(serial, recorder);
    return recorder;
  }

  function applyAssignments(): void {
    const activitiesBySerial = getAssignedActivities(account);
    const previousSerials = assignedSerials;
    assignedSerials = [...activitiesBySerial.keys()];
    if (assignedSerials.some((serial) => !previousSerials.includes(serial))) {
      void availability.requestAccess();
    }
    for (const serial of new Set([...previousSerials, ...assignedSerials])) {
      getDeviceRecorder(serial).setActivity(activitiesBySerial.get(serial)?.id ?? null);
    }
  }

  /**
   * Connects to a known tracker to stop a leftover recording, and once a launch to a known sensor,
   * which advertises neither battery level nor firmware.
   */
  function handleAdvertisement(serial: string): void {
    const device = account.stores.devices.getState().devicesBySerial[serial];
    const isUnreadSensor = device?.kind === 'standardSensor' && !recordersBySerial.has(serial);
    if (isUnreadSensor || device?.unstoppedRecordingId !== undefined) {
      getDeviceRecorder(serial).connectOnce();
    }
  }

  const subscriptions = [
    account.stores.activities.subscribe(applyAssignments),
    pool.onChange((serial) => getDeviceRecorder(serial).handleConnectionChange()),
    registry.onAdvertisement(handleAdvertisement),
  ];
  applyAssignments();

  return {
    getDeviceRecorder,
    dispose: (): void => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      recordersBySerial.forEach((recorder) => recorder.dispose());
    },
  };
}
