import { getExpoModule } from './nativeModules/expoModules';

import { createNetwork, OFFLINE_POLL_INTERVAL_MS } from '../network';

const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const NO_NETWORK = { type: 'NONE', isConnected: false, isInternetReachable: false };

const nativeNetwork = getExpoModule('ExpoNetwork');
// This stub of jest-expo hides the event emitter that every Expo module inherits.
delete nativeNetwork.addListener;

let network;
let changes;
let unsubscribe;

function emitState(state) {
  nativeNetwork.emit('onNetworkStateChanged', state);
}

beforeEach(() => {
  jest.useFakeTimers();
  nativeNetwork.getNetworkStateAsync.mockReset().mockResolvedValue(WIFI);
  network = createNetwork({ logError: jest.fn() });
  changes = [];
  unsubscribe = network.onChange((isOnline) => changes.push(isOnline));
});

afterEach(() => unsubscribe());

it.each([
  ['Wi-Fi', true, WIFI],
  ['no network', false, NO_NETWORK],
  ['a network that blocks the system probe', true, { ...WIFI, isInternetReachable: false }],
  ['an unlisted transport', true, { ...NO_NETWORK, type: 'UNKNOWN' }],
])('for %s, reports isOnline %s', async (_description, expectedIsOnline, state) => {
  nativeNetwork.getNetworkStateAsync.mockResolvedValue(state);

  expect(await network.getIsOnline()).toBe(expectedIsOnline);
});

it('assumes a network when the query fails', async () => {
  nativeNetwork.getNetworkStateAsync.mockRejectedValue(new Error('React context lost'));

  expect(await network.getIsOnline()).toBe(true);
});

it('reports each change once', () => {
  [WIFI, NO_NETWORK, NO_NETWORK, WIFI, WIFI].forEach(emitState);

  expect(changes).toEqual([false, true]);
});

it('detects a network that returns without an event', async () => {
  emitState(NO_NETWORK);

  await jest.advanceTimersByTimeAsync(OFFLINE_POLL_INTERVAL_MS);

  expect(changes).toEqual([false, true]);
});

it('corrects a query that wrongly reported no network', async () => {
  nativeNetwork.getNetworkStateAsync.mockResolvedValueOnce(NO_NETWORK);
  await network.getIsOnline();

  await jest.advanceTimersByTimeAsync(OFFLINE_POLL_INTERVAL_MS);

  expect(changes).toEqual([false, true]);
});

it('does not poll while online', async () => {
  await jest.advanceTimersByTimeAsync(OFFLINE_POLL_INTERVAL_MS);

  expect(nativeNetwork.getNetworkStateAsync).not.toHaveBeenCalled();
});

it('clears its timer on unsubscribe', () => {
  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});
