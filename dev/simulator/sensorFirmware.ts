import { strToU8 } from 'fflate';

import { startInterval } from '../../src/bluetooth/cancellation';
import { encodeFields } from '../../src/bluetooth/integerFields';
import {
  BATTERY_LEVEL_CHARACTERISTIC,
  FIRMWARE_CHARACTERISTIC,
  HEART_RATE_CHARACTERISTIC,
  RUNNING_SPEED_CHARACTERISTIC,
} from '../../src/bluetooth/sensor/gattAddresses';
import { TOTAL_DISTANCE_FLAG } from '../../src/bluetooth/standardSensorCodec';
import type { DeviceStateStore, Firmware, GattServer, PeripheralLink } from './firmware';
import { createMeter, type Measurements } from './meter';
import { createMovement } from './movement';

const PADDED_FIRMWARE_VERSION = '3.1.0\0\0\0';
const LIFETIME_DISTANCE_M = 412_350;
const CADENCE_PER_MINUTE = 84;

const PROFILES = {
  heartRate: {
    address: HEART_RATE_CHARACTERISTIC,
    encodeMeasurement: ({ hrBpm }: Measurements) => Uint8Array.of(0, hrBpm ?? 0),
  },
  runningSpeed: {
    address: RUNNING_SPEED_CHARACTERISTIC,
    encodeMeasurement: ({ speedMs, distanceM }: Measurements) =>
      encodeFields([
        ['u8', TOTAL_DISTANCE_FLAG],
        ['u16', Math.round(speedMs * 256)],
        ['u8', CADENCE_PER_MINUTE],
        ['u32', Math.round((LIFETIME_DISTANCE_M + distanceM) * 10)],
      ]),
  },
};

export interface SensorOptions {
  seed: number;
  profiles: (keyof typeof PROFILES)[];
}

/** A standard sensor that notifies once a second. Its distance counter is a lifetime total. */
export function createSensorFirmware(store: DeviceStateStore, options: SensorOptions): Firmware {
  const profiles = options.profiles.map((name) => PROFILES[name]);
  const advertisedServiceUuids = profiles.map(({ address }) => address.serviceUuid);
  const movement = createMovement(options.seed, () => store.getState().fixedSpeedMs);
  const measureSecond = createMeter(movement, Infinity);
  let measuredAt: number | null = null;

  function acceptConnection({ sendNotification }: PeripheralLink): GattServer {
    // The wearer kept moving while the sensor was disconnected.
    const missedSecondCount = Math.floor((Date.now() - (measuredAt ?? Date.now())) / 1000);
    for (let index = 0; index < missedSecondCount; index += 1) measureSecond();
    measuredAt = Date.now();

    function sendMeasurements(): void {
      const measurements = measureSecond();
      measuredAt = Date.now();
      for (const { address, encodeMeasurement } of profiles) {
        sendNotification(address, encodeMeasurement(measurements));
      }
    }

    return {
      handleRead: ({ characteristicUuid }) =>
        ({
          [BATTERY_LEVEL_CHARACTERISTIC.characteristicUuid]: Uint8Array.of(
            store.getState().batteryPct,
          ),
          [FIRMWARE_CHARACTERISTIC.characteristicUuid]: strToU8(PADDED_FIRMWARE_VERSION),
        })[characteristicUuid],
      handleDisconnect: startInterval(sendMeasurements, 1000),
    };
  }

  return {
    advertisedServiceUuids,
    serviceUuids: [
      ...advertisedServiceUuids,
      BATTERY_LEVEL_CHARACTERISTIC.serviceUuid,
      FIRMWARE_CHARACTERISTIC.serviceUuid,
    ],
    getManufacturerData: () => null,
    acceptConnection,
    storage: null,
  };
}
