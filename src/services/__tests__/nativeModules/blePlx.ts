import { DeviceEventEmitter, Platform } from 'react-native';

import { installNativeModule } from '../platforms';

// Models BleModule.java (Android) and MultiplatformBleAdapter's BleModule.swift (iOS).

export const SERVICE_UUID = '0000180d-0000-1000-8000-00805f9b34fb';
export const NOTIFIABLE_UUID = '00002a37-0000-1000-8000-00805f9b34fb';
export const READ_ONLY_UUID = '00002a38-0000-1000-8000-00805f9b34fb';

const OPERATION_CANCELLED = 2;
const DEVICE_DISCONNECTED = 201;
const DEVICE_NOT_CONNECTED = 205;
const EVENT_NAMES = [
  'ScanEvent',
  'ReadEvent',
  'StateChangeEvent',
  'RestoreStateEvent',
  'DisconnectionEvent',
];
const IS_IOS = Platform.OS === 'ios';

function createRadio() {
  return {
    state: 'PoweredOn',
    isScanning: false,
    inRangeIds: new Set(['A', 'B']),
    connectedIds: new Set<string>(),
    /** The reject function of each pending attempt, by device id. */
    pendingAttempts: new Map<string, (error: Error) => void>(),
    monitors: new Map<string, { id: string; reject: (error: Error) => void }>(),
  };
}

export const radio = createRadio();

export function buildNativeError(errorCode: number, androidErrorCode: number | null = null) {
  return new Error(JSON.stringify({ errorCode, androidErrorCode }));
}

export function setRadioState(state: string): void {
  radio.state = state;
  DeviceEventEmitter.emit('StateChangeEvent', state);
}

export function emitScanResult(device: object): void {
  DeviceEventEmitter.emit('ScanEvent', [null, device]);
}

export function emitScanError(errorCode: number): void {
  DeviceEventEmitter.emit('ScanEvent', [buildNativeError(errorCode).message, null]);
}

export function emitNotification(
  value: string | null,
  transactionIds = [...radio.monitors.keys()],
) {
  for (const transactionId of transactionIds) {
    DeviceEventEmitter.emit('ReadEvent', [null, { value }, transactionId]);
  }
}

export function failMonitors(id: string, errorCode: number): void {
  for (const [transactionId, monitor] of radio.monitors) {
    if (monitor.id !== id) continue;
    radio.monitors.delete(transactionId);
    const error = buildNativeError(errorCode);
    if (IS_IOS) DeviceEventEmitter.emit('ReadEvent', [error.message, null, transactionId]);
    monitor.reject(IS_IOS ? buildNativeError(OPERATION_CANCELLED) : error);
  }
}

export function dropLink(id: string): void {
  radio.connectedIds.delete(id);
  failMonitors(id, DEVICE_DISCONNECTED);
  DeviceEventEmitter.emit('DisconnectionEvent', [null, { id }]);
}

export function restoreLink(id: string): void {
  radio.connectedIds.add(id);
  DeviceEventEmitter.emit('RestoreStateEvent', { connectedPeripherals: [{ id }] });
}

function cancelAttempt(id: string): boolean {
  radio.pendingAttempts.get(id)?.(buildNativeError(OPERATION_CANCELLED));
  return radio.pendingAttempts.delete(id);
}

function mockDeviceMethod(getResult: (id: string, ...parameters: unknown[]) => unknown) {
  return jest.fn(async (id: string, ...parameters: unknown[]) => {
    if (!radio.connectedIds.has(id)) throw buildNativeError(DEVICE_NOT_CONNECTED);
    return getResult(id, ...parameters);
  });
}

export const nativeBle = installNativeModule('BlePlx', {
  ...Object.fromEntries(EVENT_NAMES.map((name) => [name, name])),
  createClient: jest.fn(),
  destroyClient() {},
  state: jest.fn(async () => radio.state),
  startDeviceScan: jest.fn(async () => void (radio.isScanning = true)),
  stopDeviceScan: jest.fn(async () => void (radio.isScanning = false)),
  isDeviceConnected: jest.fn(async (id) => radio.connectedIds.has(id)),

  connectToDevice: jest.fn(async (id, { timeout }) => {
    if (!radio.inRangeIds.has(id)) {
      if (timeout) setTimeout(() => cancelAttempt(id), timeout);
      return new Promise((_resolve, reject) => radio.pendingAttempts.set(id, reject));
    }
    radio.connectedIds.add(id);
    return { id, mtu: 23 };
  }),

  cancelDeviceConnection: jest.fn(async (id) => {
    if (radio.connectedIds.has(id)) {
      // CoreBluetooth confirms a disconnect later.
      if (IS_IOS) await new Promise((resolve) => setTimeout(resolve));
      dropLink(id);
      return { id };
    }
    const wasPending = cancelAttempt(id);
    if (IS_IOS) throw buildNativeError(OPERATION_CANCELLED);
    if (!wasPending) throw buildNativeError(DEVICE_NOT_CONNECTED);
    dropLink(id);
    return { id };
  }),

  discoverAllServicesAndCharacteristicsForDevice: mockDeviceMethod((id) => ({ id, mtu: 23 })),
  servicesForDevice: mockDeviceMethod(() => [{ uuid: SERVICE_UUID }]),
  characteristicsForDevice: mockDeviceMethod(() => [
    { uuid: NOTIFIABLE_UUID, isNotifiable: true },
    { uuid: READ_ONLY_UUID, isNotifiable: false },
  ]),
  requestMTUForDevice: mockDeviceMethod((id) => ({ id, mtu: 185 })),
  requestConnectionPriorityForDevice: mockDeviceMethod((id) => ({ id })),
  readRSSIForDevice: mockDeviceMethod((id) => ({ id, rssi: -60 })),
  readCharacteristicForDevice: mockDeviceMethod(() => ({ value: 'AQID' })),
  writeCharacteristicForDevice: mockDeviceMethod(() => ({})),
  monitorCharacteristicForDevice: mockDeviceMethod(
    (id, _serviceUuid, _characteristicUuid, transactionId) =>
      new Promise((_resolve, reject) => radio.monitors.set(transactionId, { id, reject })),
  ),

  cancelTransaction(transactionId) {
    radio.monitors.get(transactionId)?.reject(buildNativeError(OPERATION_CANCELLED));
    radio.monitors.delete(transactionId);
  },
});

beforeEach(() => {
  Object.assign(radio, createRadio());
  jest.clearAllMocks();
});
