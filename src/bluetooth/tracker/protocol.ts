import type { CharacteristicAddress } from '../../types/services/bluetooth';

// docs/bluetooth.md is the reference for every layout. All integers are little-endian.
export const PROTOCOL_VERSION = 1;

export const TRACKER_SERVICE_UUID = 'c7e40001-5b1d-4f6a-9a83-2d60e1b74c95';

function buildAddress(characteristicUuid: string): CharacteristicAddress {
  return { serviceUuid: TRACKER_SERVICE_UUID, characteristicUuid };
}

export const LIVE_CHARACTERISTIC = buildAddress('c7e40002-5b1d-4f6a-9a83-2d60e1b74c95');
export const COMMAND_CHARACTERISTIC = buildAddress('c7e40003-5b1d-4f6a-9a83-2d60e1b74c95');
export const RESPONSE_CHARACTERISTIC = buildAddress('c7e40004-5b1d-4f6a-9a83-2d60e1b74c95');
export const DATA_CHARACTERISTIC = buildAddress('c7e40005-5b1d-4f6a-9a83-2d60e1b74c95');

export const OPCODES = {
  getInfo: 0x01,
  getStatus: 0x02,
  startRecording: 0x03,
  stopRecording: 0x04,
  buzz: 0x05,
  powerOff: 0x06,
  getFileInfo: 0x10,
  readBlock: 0x11,
} as const;

/** Set in the opcode of a response. */
export const RESPONSE_FLAG = 0x80;

export const STATUS_CODES = {
  ok: 0,
  unknownOpcode: 1,
  invalidArgument: 2,
  busy: 3,
  notFound: 4,
} as const;

/** The bytes of the MTU that a notification cannot use. */
export const ATT_HEADER_LENGTH = 3;
/** A Data packet starts with requestId u8 and file offset u24. */
export const DATA_HEADER_LENGTH = 4;

export function formatSerial(serialNumber: number): string {
  return `LL-${serialNumber}`;
}
