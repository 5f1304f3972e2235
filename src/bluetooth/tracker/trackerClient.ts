import type { Logger, Unsubscribe } from '../../types/services/platform';
import type { DeviceInfo, SessionOptions } from '../deviceDriver';
import { ProtocolError } from '../errors';
import { getUint24, viewPayload } from '../integerFields';
import { toBatteryPct } from '../standardSensorCodec';
import { createCommandChannel } from './commandChannel';
import {
  ATT_HEADER_LENGTH,
  DATA_CHARACTERISTIC,
  DATA_HEADER_LENGTH,
  formatSerial,
  PROTOCOL_VERSION,
} from './protocol';

const MAX_CHUNK_LENGTH = 255;
const MAX_STATUS_ATTEMPT_COUNT = 3;

export interface TrackerStatus {
  /** Null while the device is idle. */
  recordingId: number | null;
  elapsedMs: number;
}

export interface FileRange {
  recordingId: number;
  offset: number;
  length: number;
}

export interface DataPacket {
  requestId: number;
  /** From the start of the file. */
  offset: number;
  bytes: Uint8Array;
}

export type TrackerClient = ReturnType<typeof createTrackerClient>;

/** The commands of the tracker protocol, over one connection. */
export function createTrackerClient(options: SessionOptions, logger: Logger) {
  const { serial, connection } = options;
  const { sendCommand } = createCommandChannel(options, logger);
  const chunkLength = Math.min(
    connection.mtu - ATT_HEADER_LENGTH - DATA_HEADER_LENGTH,
    MAX_CHUNK_LENGTH,
  );

  /** Rejects for another protocol version, and for another tracker at the expected one's bleId. */
  async function getInfo(): Promise<DeviceInfo> {
    const { payload } = await sendCommand({ name: 'getInfo' });
    const view = viewPayload(payload, 9, 'GET_INFO payload');
    const version = view.getUint8(0);
    const reportedSerial = formatSerial(view.getUint32(1, true));
    if (version !== PROTOCOL_VERSION) {
      throw new ProtocolError(`Protocol version is ${version}, expected ${PROTOCOL_VERSION}`);
    }
    if (reportedSerial !== serial) {
      throw new ProtocolError(`Serial is ${reportedSerial}, expected ${serial}`);
    }
    return {
      firmware: payload.subarray(5, 8).join('.'),
      batteryPct: toBatteryPct(view.getUint8(8)),
    };
  }

  async function getStatus(attemptCount = 1): Promise<TrackerStatus> {
    const { payload, wasResent } = await sendCommand({ name: 'getStatus' });
    // A device answers a repeat with its stored response, whose elapsed time is out of date.
    if (wasResent && attemptCount < MAX_STATUS_ATTEMPT_COUNT) return getStatus(attemptCount + 1);
    const view = viewPayload(payload, 8, 'GET_STATUS payload');
    return { recordingId: view.getUint32(0, true) || null, elapsedMs: view.getUint32(4, true) };
  }

  async function startRecording(recordingId: number, highSpeedThresholdMs: number): Promise<void> {
    await sendCommand({
      name: 'startRecording',
      fields: [
        ['u32', recordingId],
        ['u16', Math.round(highSpeedThresholdMs * 100)],
      ],
    });
  }

  async function stopRecording(recordingId: number): Promise<void> {
    await sendCommand({ name: 'stopRecording', fields: [['u32', recordingId]] });
  }

  async function startBuzz(durationMs: number, signal: AbortSignal): Promise<void> {
    await sendCommand({ name: 'buzz', fields: [['u16', durationMs]], signal });
  }

  async function powerOff(signal: AbortSignal): Promise<void> {
    await sendCommand({ name: 'powerOff', signal });
  }

  async function getFileInfo(recordingId: number, signal: AbortSignal) {
    const { payload } = await sendCommand({
      name: 'getFileInfo',
      fields: [['u32', recordingId]],
      signal,
    });
    const view = viewPayload(payload, 8, 'GET_FILE_INFO payload');
    return { size: view.getUint32(0, true), crc: view.getUint32(4, true) };
  }

  /** Resolves to the CRC-32 of the range. Its Data packets may arrive before or after that. */
  async function requestRange(
    { recordingId, offset, length }: FileRange,
    signal: AbortSignal,
    onRequestId: (requestId: number) => void,
  ): Promise<number> {
    const { payload } = await sendCommand({
      name: 'readBlock',
      fields: [
        ['u32', recordingId],
        ['u32', offset],
        ['u16', length],
        ['u8', chunkLength],
      ],
      signal,
      onRequestId,
    });
    const view = viewPayload(payload, 6, 'READ_BLOCK payload');
    const blockLength = view.getUint16(0, true);
    if (blockLength !== length) {
      throw new ProtocolError(`Block length is ${blockLength} bytes, expected ${length}`);
    }
    return view.getUint32(2, true);
  }

  /** Omits a packet without data, which the block reader then treats as lost. */
  function onDataPacket(listener: (packet: DataPacket) => void): Unsubscribe {
    return connection.onNotification(DATA_CHARACTERISTIC, (bytes) => {
      if (bytes.length <= DATA_HEADER_LENGTH) return;
      const view = viewPayload(bytes, DATA_HEADER_LENGTH, 'Data packet');
      listener({
        requestId: view.getUint8(0),
        offset: getUint24(view, 1),
        bytes: bytes.subarray(DATA_HEADER_LENGTH),
      });
    });
  }

  return {
    chunkLength,
    setHighPriority: connection.setHighPriority,
    getInfo,
    getStatus,
    startRecording,
    stopRecording,
    startBuzz,
    powerOff,
    getFileInfo,
    requestRange,
    onDataPacket,
  };
}
