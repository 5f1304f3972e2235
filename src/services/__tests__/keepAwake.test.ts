import { getExpoModule } from './nativeModules/expoModules';

import { createKeepAwake } from '../keepAwake';
import { createAdapterServices } from './adapterServices';
import { flushPendingWork } from './platforms';

const tags = new Set();
let appWindow;
let services;
let keepAwake;

// Models ExpoKeepAwakeManager.kt. iOS behaves alike, but never loses its window.
Object.assign(getExpoModule('ExpoKeepAwake'), {
  async activate(tag) {
    if (!appWindow) throw new Error('The current activity is no longer available');
    if (tags.size === 0) appWindow.isKeptOn = true;
    tags.add(tag);
  },
  async deactivate(tag) {
    if (!appWindow) throw new Error('The current activity is no longer available');
    if (tags.delete(tag) && tags.size === 0) appWindow.isKeptOn = false;
  },
});

async function acquireLock() {
  const releaseLock = keepAwake.acquireLock();
  await flushPendingWork();
  return async () => {
    releaseLock();
    await flushPendingWork();
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  tags.clear();
  appWindow = { isKeptOn: false };
  services = createAdapterServices();
  keepAwake = createKeepAwake(services.appLifecycle, services.logger);
});

it('keeps the screen on while a lock is held', async () => {
  await acquireLock();

  expect(appWindow.isKeptOn).toBe(true);
});

it('lets the screen turn off after the last release', async () => {
  const releaseLock = await acquireLock();

  await releaseLock();

  expect(appWindow.isKeptOn).toBe(false);
});

it('keeps a second lock when the first is released twice', async () => {
  const releaseFirstLock = await acquireLock();
  await acquireLock();

  await releaseFirstLock();
  await releaseFirstLock();

  expect(appWindow.isKeptOn).toBe(true);
});

it('applies a held lock to a recreated window', async () => {
  await acquireLock();

  appWindow = { isKeptOn: false };
  services.enterForeground();
  await flushPendingWork();

  expect(appWindow.isKeptOn).toBe(true);
});

it('applies a new lock after a release that had no window', async () => {
  const releaseLock = await acquireLock();
  appWindow = null;
  await releaseLock();

  appWindow = { isKeptOn: false };
  await acquireLock();

  expect(appWindow.isKeptOn).toBe(true);
});
