import { createEmitter } from '../../lib/emitter';
import type { Unsubscribe } from '../../types/services/platform';
import { waitForEvent } from '../cancellation';
import type { DeviceSession } from '../deviceDriver';
import {
  runConnectionLoop,
  type ConnectionDependencies,
  type ConnectionState,
} from './connectionLoop';

const DISCONNECTED_STATE: ConnectionState = { session: null, isRefused: false };

interface PoolEntry {
  leases: Set<symbol>;
  controller: AbortController;
  state: ConnectionState;
}

export type ConnectionPool = ReturnType<typeof createConnectionPool>;

/** One connection for each device, shared by the recorder, commands and downloads. */
export function createConnectionPool(dependencies: ConnectionDependencies) {
  const entries = new Map<string, PoolEntry>();
  const loopsBySerial = new Map<string, Promise<void>>();
  const changes = createEmitter<string>();

  function getState(serial: string): ConnectionState {
    return entries.get(serial)?.state ?? DISCONNECTED_STATE;
  }

  function openEntry(serial: string): PoolEntry {
    const controller = new AbortController();
    const entry: PoolEntry = { leases: new Set(), controller, state: DISCONNECTED_STATE };
    entries.set(serial, entry);

    function onStateChange(state: ConnectionState): void {
      entry.state = state;
      changes.emit(serial);
    }

    // The transport allows one attempt or connection for a device, so the previous loop ends first.
    const previousLoop = loopsBySerial.get(serial) ?? Promise.resolve();
    const options = { serial, signal: controller.signal, onStateChange };
    loopsBySerial.set(
      serial,
      previousLoop.then(() => runConnectionLoop(dependencies, options)),
    );
    return entry;
  }

  /** Keeps the device connected, reconnecting as needed, until every lease is released. */
  function acquireLease(serial: string): Unsubscribe {
    const { leases, controller } = entries.get(serial) ?? openEntry(serial);
    const lease = Symbol();
    leases.add(lease);
    return () => {
      if (!leases.delete(lease) || leases.size > 0) return;
      entries.delete(serial);
      controller.abort();
    };
  }

  /** The caller holds a lease. Rejects when `signal` aborts. */
  async function waitForSession(serial: string, signal: AbortSignal): Promise<DeviceSession> {
    return (
      getState(serial).session ??
      waitForEvent<DeviceSession>(signal, (resolve) => [
        changes.subscribe(() => {
          const { session } = getState(serial);
          if (session) resolve(session);
        }),
      ])
    );
  }

  return {
    getState,
    acquireLease,
    waitForSession,
    /** The listener receives the serial. */
    onChange: changes.subscribe,
    dispose: () => entries.forEach(({ controller }) => controller.abort()),
  };
}
