import { isRecordingStarted } from '../../lib/segments';
import type { AccountData } from '../../store/accountData';
import type { StartedRecording } from '../../types/recording';
import type { LiveSample } from '../../types/sample';
import type {
  Advertisement,
  BluetoothConnection,
  CharacteristicAddress,
} from '../../types/services/bluetooth';
import type { Unsubscribe } from '../../types/services/platform';
import type { DeviceDriver, DeviceIdentity, SessionOptions, StreamListener } from '../deviceDriver';
import {
  addRecording,
  getAssignedActivities,
  getHighSpeedThresholdMs,
  getRecordedSamples,
  listUnstoppedRecordings,
  markRecordingStarted,
} from '../recording/deviceRecordings';
import {
  decodeBatteryLevel,
  decodeHeartRate,
  decodeInformationString,
  decodeRunningSpeed,
} from '../standardSensorCodec';
import {
  BATTERY_LEVEL_CHARACTERISTIC,
  FIRMWARE_CHARACTERISTIC,
  HEART_RATE_CHARACTERISTIC,
  RUNNING_SPEED_CHARACTERISTIC,
} from './gattAddresses';
import { createSensorSampler, type SensorSampler } from './sensorSampler';

function hasService(device: { serviceUuids: string[] }, address: CharacteristicAddress): boolean {
  return device.serviceUuids.includes(address.serviceUuid);
}

/** Heart-rate straps and running sensors. They store nothing: the phone keeps their recording. */
export function createSensorDriver(account: AccountData): DeviceDriver {
  const { clock, logger } = account.services;
  // A sampler outlives a connection, so that distance catches up from the sensor's counter.
  const samplersByRecordingId = new Map<number, SensorSampler>();
  // The name is often in the scan response, which not every advertisement includes.
  const namesByBleId = new Map<string, string>();

  function identifyDevice(advertisement: Advertisement): DeviceIdentity {
    const { bleId } = advertisement;
    const advertisedName = advertisement.name?.trim();
    if (advertisedName) namesByBleId.set(bleId, advertisedName);
    const isRunningSensor = hasService(advertisement, RUNNING_SPEED_CHARACTERISTIC);
    const name =
      namesByBleId.get(bleId) ??
      account.stores.devices.getState().devicesBySerial[bleId]?.name ??
      (isRunningSensor ? 'Running sensor' : 'Heart rate sensor');
    return { serial: bleId, kind: 'standardSensor', name, firmware: null, batteryPct: null };
  }

  async function readOptionalValue<Value>(
    { serial, connection }: SessionOptions,
    address: CharacteristicAddress,
    decodeValue: (bytes: Uint8Array) => Value,
  ): Promise<Value | null> {
    if (!hasService(connection, address)) return null;
    try {
      return decodeValue(await connection.readValue(address));
    } catch (error) {
      logger.logError(`Reading ${address.characteristicUuid} of ${serial} failed`, error);
      return null;
    }
  }

  function openRecording(serial: string): StartedRecording | null {
    const activityId = getAssignedActivities(account).get(serial)?.id;
    if (activityId === undefined) return null;

    const runningRecording = listUnstoppedRecordings(account, serial)
      .filter(isRecordingStarted)
      .find((recording) => recording.activityId === activityId);
    if (runningRecording) return runningRecording;
    const recording = addRecording(account, { activityId, serial, deviceKind: 'standardSensor' });
    return markRecordingStarted(account, recording, 0);
  }

  function getSampler(connection: BluetoothConnection, recording: StartedRecording): SensorSampler {
    const sampler =
      samplersByRecordingId.get(recording.id) ??
      createSensorSampler({
        startedAt: recording.startedAt,
        lastSample: getRecordedSamples(account, recording.id).at(-1),
        hasSpeedService: hasService(connection, RUNNING_SPEED_CHARACTERISTIC),
        highSpeedThresholdMs: getHighSpeedThresholdMs(account, recording.activityId),
      });
    samplersByRecordingId.set(recording.id, sampler);
    return sampler;
  }

  function streamSamples(
    connection: BluetoothConnection,
    recording: StartedRecording,
    listener: StreamListener,
  ): Unsubscribe {
    const sampler = getSampler(connection, recording);

    function subscribeToMeasurements(
      address: CharacteristicAddress,
      addMeasurement: (bytes: Uint8Array) => LiveSample[],
    ): Unsubscribe | null {
      if (!hasService(connection, address)) return null;
      return connection.onNotification(address, (bytes) => {
        try {
          addMeasurement(bytes).forEach(listener.onSample);
          listener.onPacket({});
        } catch (error) {
          logger.logError(`Discarded a measurement of ${recording.serial}`, error);
        }
      });
    }

    const subscriptions = [
      subscribeToMeasurements(HEART_RATE_CHARACTERISTIC, (bytes) =>
        sampler.addHeartRate(decodeHeartRate(bytes), clock.getTime()),
      ),
      subscribeToMeasurements(RUNNING_SPEED_CHARACTERISTIC, (bytes) =>
        sampler.addRunningSpeed(decodeRunningSpeed(bytes), clock.getTime()),
      ),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
  }

  return {
    serviceUuids: [HEART_RATE_CHARACTERISTIC.serviceUuid, RUNNING_SPEED_CHARACTERISTIC.serviceUuid],
    identifyDevice,
    createSession: (options) => ({
      tracker: null,
      readInfo: async () => ({
        batteryPct: await readOptionalValue(
          options,
          BATTERY_LEVEL_CHARACTERISTIC,
          decodeBatteryLevel,
        ),
        firmware: await readOptionalValue(
          options,
          FIRMWARE_CHARACTERISTIC,
          decodeInformationString,
        ),
      }),
      reconcileRecording: () => Promise.resolve(openRecording(options.serial)),
      streamSamples: (recording, listener) =>
        streamSamples(options.connection, recording, listener),
    }),
  };
}
