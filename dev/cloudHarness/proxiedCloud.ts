import { buildSync } from 'esbuild';
import path from 'node:path';
import timers from 'node:timers';

import type { CloudService } from '../../src/types/services/cloud';
import type { Logger } from '../../src/types/services/platform';
import { startFaultProxy, type FaultProxy } from './faultProxy';
import { NodeXmlHttpRequest } from './nodeXmlHttpRequest';

type SdkClientModule = typeof import('./sdkClient');

interface ProxiedCloud extends CloudService, Pick<FaultProxy, 'setFault' | 'close'> {}

const SDK_GLOBALS = {
  XMLHttpRequest: NodeXmlHttpRequest,
  // After an error, WebChannel fetches a Google URL to probe the network.
  fetch: (url: string) => Promise.reject(new Error(`fetch(${url}) is disabled`)),
  // A closed WebChannel leaves a 45 s watchdog timer, which would keep the process alive.
  globalThis: Object.create(globalThis, {
    setTimeout: {
      value: (callback: () => void, delayMs: number) =>
        timers.setTimeout(callback, delayMs).unref(),
    },
  }) as unknown,
};

/**
 * Node resolves Firestore to its gRPC build, which reconnects differently from the WebChannel build
 * that ships. Bundling with the `react-native` export condition selects the latter.
 */
function loadReactNativeSdkClient(): SdkClientModule {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'sdkClient.ts')],
    conditions: ['react-native'],
    bundle: true,
    globalName: 'sdkClient',
    write: false,
  });
  const source = `${outputFiles.map(({ text }) => text).join('')} return sdkClient;`;
  // eslint-disable-next-line @typescript-eslint/no-implied-eval -- scopes SDK_GLOBALS to the bundle
  const evaluateBundle = new Function(...Object.keys(SDK_GLOBALS), source) as (
    ...globals: unknown[]
  ) => SdkClientModule;
  return evaluateBundle(...Object.values(SDK_GLOBALS));
}

const { connectSdkClient } = loadReactNativeSdkClient();

/** The real adapter and SDK, connected to the Firestore emulator through their own fault proxy. */
export async function startProxiedCloud(
  userId: string,
  logger: Logger,
  roundTripMs = 0,
): Promise<ProxiedCloud> {
  const proxy = await startFaultProxy(roundTripMs);
  const client = connectSdkClient(proxy.port, userId, logger);
  return {
    ...client.cloud,
    setFault: proxy.setFault,
    async close() {
      await client.close();
      await proxy.close();
    },
  };
}
