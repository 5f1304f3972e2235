import { act, render, screen } from '@testing-library/react-native';
import { Vibration } from 'react-native';

import { buildAlert, buildSnapshot } from '../../../../dev/fakes/watchBuilders';
import {
  listSentMessages,
  receiveNativeMessage,
} from '../../../../src/services/watch/__tests__/wearNativeModule';
import { createWatchServices } from '../nativeServices';
import { WatchApp } from '../WatchApp';

function receiveSnapshot(fields = {}) {
  return act(async () => receiveNativeMessage({ json: JSON.stringify(buildSnapshot(fields)) }));
}

describe('the watch app with its native services', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    render(<WatchApp services={createWatchServices()} diameter={192} />);
  });

  it('requests a snapshot when it opens', () => {
    expect(listSentMessages()).toMatchObject([{ type: 'snapshotRequest' }]);
  });

  it('displays a snapshot', async () => {
    await receiveSnapshot();

    expect(screen.getByText('Tom Hale')).toBeOnTheScreen();
  });

  it('acknowledges a snapshot', async () => {
    await receiveSnapshot();

    expect(listSentMessages().at(-1)).toMatchObject({ type: 'acknowledgement' });
  });

  it('vibrates for an alert', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate');
    await receiveSnapshot();

    await receiveSnapshot({ sequenceNumber: 2, alert: buildAlert() });

    expect(vibrate.mock.calls).toEqual([[800]]);
  });
});
