import { act, render, screen } from '@testing-library/react-native';

import { buildAlert } from '../../../../dev/fakes/watchBuilders';
import { WatchApp } from '../WatchApp';
import { createFakeWatchServices } from './fakeWatchServices';

async function renderWatchApp(...snapshots) {
  const services = createFakeWatchServices();
  render(<WatchApp services={services} diameter={192} />);
  for (const fields of snapshots) await act(() => services.sendSnapshot(fields));
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 9, 10, 23, 59) }));

it('waits for the phone before the first snapshot', async () => {
  await renderWatchApp();

  expect(screen.getByRole('heading', { name: 'Waiting for phone' })).toBeOnTheScreen();
});

it('says where to choose an athlete while unlinked', async () => {
  await renderWatchApp({}, { phase: 'unlinked' });

  expect(screen.getByRole('heading', { name: 'Waiting for phone' })).toBeOnTheScreen();
  expect(screen.getByText('Choose an athlete in Loadline’s settings.')).toBeOnTheScreen();
});

it('shows the athlete as ready while idle', async () => {
  await renderWatchApp({ phase: 'idle' });

  expect(screen.getByRole('heading', { name: 'Tom Hale' })).toBeOnTheScreen();
  expect(screen.getByText('Ready')).toBeOnTheScreen();
});

it.each(['Tom Hale', 'Tempo runs', '· 06:05'])('shows "%s" while live', async (text) => {
  await renderWatchApp({});

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('shows three metrics with their units', async () => {
  await renderWatchApp({});

  expect(screen.getByTestId('metrics')).toHaveTextContent(
    '1,640mDistance5.2m/sSpeed165Player load',
  );
});

it('describes the progress to a target for screen readers', async () => {
  await renderWatchApp({});

  expect(screen.getByLabelText('Distance 1,640 m, 82% of target')).toBeOnTheScreen();
});

it('keeps the time of day current', async () => {
  await renderWatchApp({});

  advanceTime(1_000);

  expect(screen.getByText('10:24')).toBeOnTheScreen();
});

it('dims stale data and shows its time', async () => {
  await renderWatchApp({});

  advanceTime(5_000);

  expect(screen.getByText('Last update 10:23:41')).toBeOnTheScreen();
  expect(screen.getByTestId('metrics')).toHaveStyle({ opacity: 0.63 });
});

it('replaces the period when the signal is lost', async () => {
  await renderWatchApp({ phase: 'signalLost', phaseText: 'Signal lost' });

  expect(screen.getByText('Signal lost')).toBeOnTheScreen();
  expect(screen.queryByText('Tempo runs')).toBeNull();
});

it('keeps an ended activity at full brightness', async () => {
  await renderWatchApp({ phase: 'ended', phaseText: 'Activity ended' });

  advanceTime(60_000);

  expect(screen.getByText('Activity ended')).toBeOnTheScreen();
  expect(screen.getByTestId('metrics')).toHaveStyle({ opacity: 1 });
});

it('names the limit in an alert', async () => {
  await renderWatchApp({}, { alert: buildAlert() });

  expect(screen.getByRole('alert')).toHaveTextContent(/Over limitHeart rate180 bpm/);
});

it('returns to the metrics 4 s after an alert', async () => {
  await renderWatchApp({}, { alert: buildAlert() });

  advanceTime(4_000);

  expect(screen.getByText('1,640')).toBeOnTheScreen();
});

it('asks for an update on another snapshot version', async () => {
  await renderWatchApp({}, { version: 2 });

  expect(screen.getByRole('heading', { name: 'Update Loadline' })).toBeOnTheScreen();
});
