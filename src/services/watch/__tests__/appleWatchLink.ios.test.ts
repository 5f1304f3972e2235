import { DeviceEventEmitter, Platform } from 'react-native';

import { installNativeModule } from '../../__tests__/platforms';

const session = { isPaired: true, isInstalled: true, isReachable: true };

// The methods, event names and error codes of ios/WatchConnectivity.mm.
const nativeModule = installNativeModule('WatchConnectivity', {
  getIsPaired: async () => session.isPaired,
  getIsWatchAppInstalled: async () => session.isInstalled,
  getReachability: async () => session.isReachable,
  sendMessage: jest.fn(),
  updateApplicationContext: jest.fn(),
});

function createFixture(sessionFields = {}) {
  Object.assign(session, { isPaired: true, isInstalled: true, isReachable: true }, sessionFields);
  nativeModule.sendMessage.mockReset().mockResolvedValue({ type: 'acknowledgement' });
  nativeModule.updateApplicationContext.mockReset();
  const logger = { logError: jest.fn() };
  // The library reads its native module at import.
  const { createAppleWatchLink } = jest.requireActual('../appleWatchLink');
  return { link: createAppleWatchLink(logger), logger };
}

describe('createAppleWatchLink', () => {
  it('sends the snapshot as one string and succeeds on the reply', async () => {
    const { link } = createFixture();

    expect(await link.sendSnapshot('{"version":1}')).toEqual({ ok: true });
    expect(nativeModule.sendMessage).toHaveBeenCalledWith({ json: '{"version":1}' });
  });

  it.each([
    ['notPaired', { isPaired: false, isInstalled: false }],
    ['appNotInstalled', { isInstalled: false }],
    ['unreachable', {}],
  ])('reports %s without sending', async (code, sessionFields) => {
    const { link } = createFixture({ ...sessionFields, isReachable: false });

    expect(await link.sendSnapshot('{}')).toEqual({ ok: false, code });
    expect(nativeModule.sendMessage).not.toHaveBeenCalled();
  });

  it('reports unsupported on an iPad', async () => {
    const { link } = createFixture({ isPaired: false, isInstalled: false, isReachable: false });
    jest.spyOn(Platform, 'isPad', 'get').mockReturnValueOnce(true);

    expect(await link.sendSnapshot('{}')).toEqual({ ok: false, code: 'unsupported' });
  });

  it('reports unreachable when reachability ends during the send', async () => {
    const { link } = createFixture();
    nativeModule.sendMessage.mockRejectedValue({ code: '7007' });

    expect(await link.sendSnapshot('{}')).toEqual({ ok: false, code: 'unreachable' });
  });

  it('rejects with any other native error', async () => {
    const { link } = createFixture();
    nativeModule.sendMessage.mockRejectedValue({ code: '7009' });

    await expect(link.sendSnapshot('{}')).rejects.toEqual({ code: '7009' });
  });

  it.each([
    [true, [[{ json: '{}' }]]],
    [false, []],
  ])('with isInstalled %s, writes the contexts %j', async (isInstalled, expectedCalls) => {
    const { link } = createFixture({ isInstalled, isReachable: false });

    link.updateContext('{}');
    await new Promise(setImmediate);

    expect(nativeModule.updateApplicationContext.mock.calls).toEqual(expectedCalls);
  });

  it('logs a context error without the context', () => {
    const { logger } = createFixture();

    DeviceEventEmitter.emit('WatchApplicationContextError', {
      context: { json: 'Tom Hale' },
      error: { code: 7004 },
    });

    expect(logger.logError.mock.calls).toEqual([[expect.any(String), { code: 7004 }]]);
  });

  it.each([
    ['WatchPairStatusChanged', { paired: true }],
    ['WatchInstallStatusChanged', { installed: true }],
    ['WatchReachabilityChanged', { reachability: false }],
  ])('reports %s as a change', (eventName, body) => {
    const listener = jest.fn();
    createFixture().link.onChange(listener);

    DeviceEventEmitter.emit(eventName, body);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
