import { once } from 'node:events';
import net from 'node:net';

import { EMULATOR_HOST, EMULATOR_PORTS } from '../emulatorConfig';

/**
 * `cut`: closes every connection, and each new one.
 * `stall`: holds the bytes of both directions, and delivers them when the fault ends.
 * `dropReplies`: delivers requests. A connection that lost a reply stays open and silent.
 */
type ProxyFault = 'none' | 'cut' | 'stall' | 'dropReplies';

export interface FaultProxy {
  port: number;
  setFault: (fault: ProxyFault) => void;
  close: () => Promise<void>;
}

/** A loopback TCP proxy in front of the Firestore emulator. */
export async function startFaultProxy(roundTripMs: number): Promise<FaultProxy> {
  const sockets = new Set<net.Socket>();
  const stalledDeliveries: (() => void)[] = [];
  let fault: ProxyFault = 'none';

  function forwardBytes(source: net.Socket, target: net.Socket, isReply: boolean): void {
    let hasLostBytes = false;

    function scheduleDelivery(deliver: () => void): void {
      setTimeout(() => {
        if (isReply && fault === 'dropReplies') hasLostBytes = true;
        if (hasLostBytes) return;
        if (fault === 'stall') stalledDeliveries.push(deliver);
        else deliver();
      }, roundTripMs / 2);
    }

    sockets.add(source);
    source.on('data', (bytes) => scheduleDelivery(() => target.write(bytes)));
    // Resets are expected here, and the `close` event that follows passes them on.
    source.on('error', () => undefined);
    source.on('close', () => {
      sockets.delete(source);
      scheduleDelivery(() => target.end());
    });
  }

  function setFault(value: ProxyFault): void {
    fault = value;
    if (fault === 'cut') sockets.forEach((socket) => socket.destroy());
    if (fault !== 'stall') stalledDeliveries.splice(0).forEach((deliver) => deliver());
  }

  const server = net.createServer({ noDelay: true }, (client) => {
    if (fault === 'cut') {
      client.destroy();
      return;
    }
    const emulator = net.connect({
      host: EMULATOR_HOST,
      port: EMULATOR_PORTS.firestore,
      noDelay: true,
    });
    forwardBytes(client, emulator, false);
    forwardBytes(emulator, client, true);
  });
  await once(server.listen(0, EMULATOR_HOST), 'listening');

  return {
    port: (server.address() as net.AddressInfo).port,
    setFault,
    async close() {
      setFault('cut');
      await once(server.close(), 'close');
    },
  };
}
