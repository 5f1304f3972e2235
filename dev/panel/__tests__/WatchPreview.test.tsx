import { act, render, screen } from '@testing-library/react-native';

import {
  buildLiveActivity,
  startRelayFixture,
  TOM,
} from '../../../src/watch/__tests__/relayFixture';
import { WatchPreview } from '../WatchPreview';

async function renderLivePreview() {
  const fixture = await startRelayFixture({ activities: [buildLiveActivity([TOM])] });
  render(<WatchPreview watch={fixture.watch} />);
  await act(() => fixture.streamSecond(TOM, { distanceM: 7 }));
  return fixture;
}

it('shows the values that the relay sends', async () => {
  await renderLivePreview();

  expect(screen.getByLabelText('Distance 7 m')).toBeOnTheScreen();
});

it('shows the time of the last update while the watch is unreachable', async () => {
  const { watch } = await renderLivePreview();

  watch.setReachable(false);
  await act(() => jest.advanceTimersByTimeAsync(5_000));

  expect(screen.getByText('Last update 19:00:01')).toBeOnTheScreen();
});
