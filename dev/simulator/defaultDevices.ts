import {
  createSimulatedSensor,
  createSimulatedTracker,
  type SimulatedDevice,
} from './simulatedDevice';

export const STRAP_SERIAL = 'ble-strap';
export const FOOT_POD_SERIAL = 'ble-foot-pod';

export const FIRST_SERIAL_NUMBER = 1041;
const SERIAL_NUMBER_WITHOUT_HEART_RATE = 1047;
const TRACKER_BATTERY_PCTS = [92, 78, 8, 85, 64, 97, 71, 55, 88, 43];

/** Trackers LL-1041 to LL-1050, a heart-rate strap and a foot pod. */
export function createDefaultDevices(): SimulatedDevice[] {
  const trackers = TRACKER_BATTERY_PCTS.map((batteryPct, index) => {
    const serialNumber = FIRST_SERIAL_NUMBER + index;
    return createSimulatedTracker({
      serialNumber,
      batteryPct,
      rssiDbm: -52 - ((index * 11) % 37),
      hasHeartRate: serialNumber !== SERIAL_NUMBER_WITHOUT_HEART_RATE,
    });
  });
  return [
    ...trackers,
    createSimulatedSensor({
      bleId: STRAP_SERIAL,
      name: 'HR Strap 52A1',
      profiles: ['heartRate'],
      seed: 1,
      batteryPct: 80,
      rssiDbm: -61,
    }),
    createSimulatedSensor({
      bleId: FOOT_POD_SERIAL,
      name: 'Foot Pod 7C30',
      profiles: ['runningSpeed'],
      seed: 2,
      batteryPct: 67,
      rssiDbm: -72,
    }),
  ];
}
