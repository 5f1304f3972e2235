import { computeCrc } from '../../src/bluetooth/download/checksum';
import { encodeFields, type IntegerField } from '../../src/bluetooth/integerFields';
import {
  ATT_HEADER_LENGTH,
  DATA_HEADER_LENGTH,
  OPCODES,
  PROTOCOL_VERSION,
  STATUS_CODES,
} from '../../src/bluetooth/tracker/protocol';
import type { DeviceStateStore, RecordingStorage } from './firmware';

const FIRMWARE_VERSION = [1, 4, 2] as const;
export const ADVERTISED_FIRMWARE = (FIRMWARE_VERSION[0] << 4) | FIRMWARE_VERSION[1];

interface CommandContext {
  serialNumber: number;
  mtu: number;
  store: DeviceStateStore;
  storage: RecordingStorage;
}

interface CommandOutcome {
  status: number;
  payload?: IntegerField[];
  dataPackets?: Uint8Array[];
}

interface CommandHandler {
  argumentLength: number;
  execute: (context: CommandContext, args: DataView, requestId: number) => CommandOutcome;
}

function buildSuccess(...payload: IntegerField[]): CommandOutcome {
  return { status: STATUS_CODES.ok, payload };
}

/** A tracker serves files only while it is idle. */
function serveFile(
  { store, storage }: CommandContext,
  recordingId: number,
  buildOutcome: (file: Uint8Array) => CommandOutcome,
): CommandOutcome {
  if (store.getState().recordingId !== null) return { status: STATUS_CODES.busy };
  const file = storage.files.get(recordingId);
  return file ? buildOutcome(file) : { status: STATUS_CODES.notFound };
}

function readBlock(context: CommandContext, args: DataView, requestId: number): CommandOutcome {
  return serveFile(context, args.getUint32(0, true), (file) => {
    const offset = args.getUint32(4, true);
    const chunkLength = args.getUint8(10);
    const maxChunkLength = context.mtu - ATT_HEADER_LENGTH - DATA_HEADER_LENGTH;
    if (offset > file.length || chunkLength === 0 || chunkLength > maxChunkLength) {
      return { status: STATUS_CODES.invalidArgument };
    }

    const block = file.subarray(offset, offset + args.getUint16(8, true));
    const dataPackets: Uint8Array[] = [];
    for (let chunkOffset = 0; chunkOffset < block.length; chunkOffset += chunkLength) {
      const header = encodeFields([
        ['u8', requestId],
        ['u24', offset + chunkOffset],
      ]);
      const chunk = block.subarray(chunkOffset, chunkOffset + chunkLength);
      dataPackets.push(Uint8Array.of(...header, ...chunk));
    }
    return { ...buildSuccess(['u16', block.length], ['u32', computeCrc(block)]), dataPackets };
  });
}

const HANDLERS_BY_OPCODE: Record<number, CommandHandler> = {
  [OPCODES.getInfo]: {
    argumentLength: 0,
    execute: ({ serialNumber, store }) =>
      buildSuccess(
        ['u8', PROTOCOL_VERSION],
        ['u32', serialNumber],
        ...FIRMWARE_VERSION.map((part): IntegerField => ['u8', part]),
        ['u8', store.getState().batteryPct],
      ),
  },
  [OPCODES.getStatus]: {
    argumentLength: 0,
    execute({ store, storage }) {
      const elapsedMs = storage.advanceRecording();
      return buildSuccess(['u32', store.getState().recordingId ?? 0], ['u32', elapsedMs]);
    },
  },
  [OPCODES.startRecording]: {
    argumentLength: 6,
    execute({ store, storage }, args) {
      const recordingId = args.getUint32(0, true);
      const runningId = store.getState().recordingId;
      if (recordingId === 0) return { status: STATUS_CODES.invalidArgument };
      if (runningId === recordingId) return buildSuccess();
      if (runningId !== null) return { status: STATUS_CODES.busy };
      storage.startRecording({ recordingId, highSpeedThresholdMs: args.getUint16(4, true) / 100 });
      return buildSuccess();
    },
  },
  [OPCODES.stopRecording]: {
    argumentLength: 4,
    execute({ store, storage }, args) {
      const recordingId = args.getUint32(0, true);
      if (store.getState().recordingId === recordingId) storage.stopRecording();
      return storage.files.has(recordingId) ? buildSuccess() : { status: STATUS_CODES.notFound };
    },
  },
  [OPCODES.buzz]: {
    argumentLength: 2,
    execute({ store }, args) {
      const buzzCount = store.getState().buzzCount + 1;
      store.setState({ buzzCount, lastBuzzDurationMs: args.getUint16(0, true) });
      return buildSuccess();
    },
  },
  [OPCODES.powerOff]: {
    argumentLength: 0,
    execute({ store }) {
      if (store.getState().recordingId !== null) return { status: STATUS_CODES.busy };
      store.setState({ isPoweredOn: false });
      return buildSuccess();
    },
  },
  [OPCODES.getFileInfo]: {
    argumentLength: 4,
    execute: (context, args) =>
      serveFile(context, args.getUint32(0, true), (file) =>
        buildSuccess(['u32', file.length], ['u32', computeCrc(file)]),
      ),
  },
  [OPCODES.readBlock]: { argumentLength: 11, execute: readBlock },
};

export function executeCommand(context: CommandContext, request: Uint8Array): CommandOutcome {
  const [opcode = 0, requestId = 0] = request;
  const args = request.slice(2);
  const handler = HANDLERS_BY_OPCODE[opcode];
  if (!handler) return { status: STATUS_CODES.unknownOpcode };
  if (args.length !== handler.argumentLength) return { status: STATUS_CODES.invalidArgument };
  return handler.execute(context, new DataView(args.buffer), requestId);
}
