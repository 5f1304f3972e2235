import pLimit from 'p-limit';

import { createEmitter } from '../../lib/emitter';
import type { Logger } from '../../types/services/platform';
import { onAbort, startInterval, startTimeout, waitForEvent } from '../cancellation';
import type { SessionOptions } from '../deviceDriver';
import { NoResponseError } from '../errors';
import { encodeFields, type IntegerField } from '../integerFields';
import {
  COMMAND_CHARACTERISTIC,
  OPCODES,
  RESPONSE_CHARACTERISTIC,
  RESPONSE_FLAG,
  STATUS_CODES,
} from './protocol';

export const COMMAND_TIMEOUT_MS = 5_000;
const RESEND_INTERVAL_MS = 1_500;
const RESPONSE_HEADER_LENGTH = 3;

/** A response with a status other than `ok`. */
class CommandRefusedError extends Error {
  readonly status: number;

  constructor(commandName: string, status: number) {
    super(`Response status of ${commandName} is ${status}, expected ${STATUS_CODES.ok}`);
    this.status = status;
  }
}

export function isRefusal(error: unknown, statusName: keyof typeof STATUS_CODES): boolean {
  return error instanceof CommandRefusedError && error.status === STATUS_CODES[statusName];
}

interface Command {
  name: keyof typeof OPCODES;
  fields?: IntegerField[];
  /** Once aborted, the command is neither sent nor resent. */
  signal?: AbortSignal;
  /** Called before the first write. */
  onRequestId?: (requestId: number) => void;
}

interface CommandResponse {
  payload: Uint8Array;
  wasResent: boolean;
}

/** Sends one command at a time, because a device recognizes a repeat of its last request only. */
export function createCommandChannel(
  { serial, connection, signal: connectionSignal }: SessionOptions,
  logger: Logger,
) {
  const runExclusive = pLimit(1);
  const responses = createEmitter<Uint8Array>();
  let requestCount = 0;
  onAbort(connectionSignal, connection.onNotification(RESPONSE_CHARACTERISTIC, responses.emit));

  function executeCommand({ name, fields = [], signal, onRequestId }: Command) {
    const buildError = (cause: string) => new NoResponseError(`${name} to ${serial}: ${cause}`);
    if (connectionSignal.aborted) throw buildError('disconnected');

    requestCount += 1;
    const requestId = requestCount % 256;
    const request = encodeFields([['u8', OPCODES[name]], ['u8', requestId], ...fields]);
    let writeCount = 0;

    function writeRequest(): void {
      writeCount += 1;
      connection.writeValue(COMMAND_CHARACTERISTIC, request).catch((error: unknown) => {
        // After a disconnect the command itself rejects.
        if (!connectionSignal.aborted)
          logger.logError(`Writing ${name} to ${serial} failed`, error);
      });
    }

    const commandSignal = signal ?? new AbortController().signal;
    return waitForEvent<CommandResponse>(commandSignal, (resolve, reject) => {
      function handleResponse(bytes: Uint8Array): void {
        const [opcode, responseId, status] = bytes;
        const isMatch = opcode === (OPCODES[name] | RESPONSE_FLAG) && responseId === requestId;
        if (!isMatch || status === undefined) return;
        if (status !== STATUS_CODES.ok) return reject(new CommandRefusedError(name, status));
        resolve({ payload: bytes.subarray(RESPONSE_HEADER_LENGTH), wasResent: writeCount > 1 });
      }

      onRequestId?.(requestId);
      writeRequest();
      return [
        responses.subscribe(handleResponse),
        startInterval(writeRequest, RESEND_INTERVAL_MS),
        startTimeout(() => reject(buildError('timed out')), COMMAND_TIMEOUT_MS),
        onAbort(connectionSignal, () => reject(buildError('disconnected'))),
      ];
    });
  }

  return { sendCommand: (command: Command) => runExclusive(executeCommand, command) };
}
