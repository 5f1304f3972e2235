import { failNativeSends, listSentMessages, receiveNativeMessage } from './wearNativeModule';

import { createWearOsLink } from '../wearOsLink';

const createLink = () => createWearOsLink({ logError: jest.fn() });

describe('createWearOsLink', () => {
  it('sends the snapshot as one string', () => {
    createLink().sendSnapshot('{"version":1}');

    expect(listSentMessages()).toEqual([{ event: 'message', json: '{"version":1}' }]);
  });

  it('succeeds when the watch app acknowledges', async () => {
    const result = createLink().sendSnapshot('{}');

    receiveNativeMessage({ type: 'acknowledgement' });

    expect(await result).toEqual({ ok: true });
  });

  it('stays pending when only Play services has accepted the message', async () => {
    const onSettled = jest.fn();

    createLink().sendSnapshot('{}').finally(onSettled);
    await new Promise(setImmediate);

    expect(onSettled).not.toHaveBeenCalled();
  });

  it.each([
    ['unsupported', 'GooglePlay Services not available.null'],
    ['unsupported', 'The Android mobile phone needs to install the Google Play Wear app. Error'],
    ['unreachable', 'react-native-wear-connectivity sendMessage failed. No connected nodes found.'],
    ['unreachable', 'sendMessage failed. No nearby nodes found.'],
  ])('reports %s for "%s"', async (code, errorText) => {
    failNativeSends(errorText);

    expect(await createLink().sendSnapshot('{}')).toEqual({ ok: false, code });
  });

  it('rejects with any other native error', async () => {
    failNativeSends('message sending failed: ApiException 8');

    await expect(createLink().sendSnapshot('{}')).rejects.toThrow('ApiException 8');
  });

  it('reports a snapshot request as a change', () => {
    const listener = jest.fn();
    createLink().onChange(listener);

    receiveNativeMessage({ type: 'snapshotRequest' });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('answers a snapshot request with the context after the relay has unsubscribed', () => {
    const link = createLink();
    const unsubscribe = link.onChange(jest.fn());
    unsubscribe();
    link.updateContext('{"phase":"unlinked"}');

    receiveNativeMessage({ type: 'snapshotRequest' });

    expect(listSentMessages()).toMatchObject([{ json: '{"phase":"unlinked"}' }]);
  });

  it('ignores a malformed message', () => {
    const listener = jest.fn();
    createLink().onChange(listener);

    receiveNativeMessage({ type: 'snapshotRequest', json: 7 });

    expect(listener).not.toHaveBeenCalled();
  });
});
