import { nativeBle, radio, setRadioState } from '../../__tests__/nativeModules/blePlx';
import {
  grantBluetoothPermission,
  permissionState,
} from '../../__tests__/nativeModules/permissionsAndroid';
import { describeOn, flushPendingWork } from '../../__tests__/platforms';
import { INITIAL_STATE_TIMEOUT_MS } from '../bleAvailability';
import { createTestTransport } from './createTestTransport';

function recordChanges(transport) {
  const changes = [];
  transport.onAvailabilityChange((availability) => changes.push(availability));
  return changes;
}

it.each([
  ['PoweredOn', 'ready'],
  ['PoweredOff', 'poweredOff'],
  ['Unauthorized', 'permissionDenied'],
  ['Unsupported', 'unsupported'],
  ['Resetting', 'unknown'],
])('reports state %s as %s', async (state, expectedAvailability) => {
  radio.state = state;

  expect(await createTestTransport().transport.getAvailability()).toBe(expectedAvailability);
});

it('creates no manager for a subscription', async () => {
  const { transport, enterForeground } = createTestTransport();

  recordChanges(transport);
  enterForeground();
  await flushPendingWork();

  expect(nativeBle.createClient).not.toHaveBeenCalled();
});

it('creates one manager, with state restoration', async () => {
  const { transport } = createTestTransport();

  await transport.requestPermission();
  await transport.getAvailability();

  expect(nativeBle.createClient.mock.calls).toEqual([['loadline-central']]);
});

it('waits for the first state of a new manager', async () => {
  radio.state = 'Unknown';
  const availability = createTestTransport().transport.getAvailability();
  await flushPendingWork();

  setRadioState('PoweredOn');

  expect(await availability).toBe('ready');
});

it('reports unknown, then the answer, when the prompt stays open', async () => {
  radio.state = 'Unknown';
  const { transport } = createTestTransport();
  const changes = recordChanges(transport);
  void transport.requestPermission();
  await jest.advanceTimersByTimeAsync(INITIAL_STATE_TIMEOUT_MS);

  setRadioState('Unauthorized');
  await flushPendingWork();

  expect(changes).toEqual(['unknown', 'permissionDenied']);
});

it('reports once that Bluetooth was turned off', async () => {
  const { transport, enterForeground } = createTestTransport();
  await transport.getAvailability();
  const changes = recordChanges(transport);

  setRadioState('PoweredOff');
  enterForeground();
  await flushPendingWork();

  expect(changes).toEqual(['poweredOff']);
});

it('reports unknown when the state cannot be read', async () => {
  nativeBle.state.mockRejectedValueOnce(new Error('BleManager has been destroyed'));

  expect(await createTestTransport().transport.getAvailability()).toBe('unknown');
});

describeOn('android', () => {
  beforeEach(() => permissionState.grantedNames.clear());

  it.each([
    ['granted', 'ready'],
    ['denied', 'permissionDenied'],
    ['never_ask_again', 'permissionDenied'],
  ])('reports the answer %s as %s', async (userAnswer, expectedAvailability) => {
    const { transport } = createTestTransport();
    permissionState.userAnswer = userAnswer;

    await transport.requestPermission();

    expect(await transport.getAvailability()).toBe(expectedAvailability);
  });

  it('reports a permission granted in the system settings', async () => {
    const { transport, enterForeground } = createTestTransport();
    await transport.getAvailability();
    const changes = recordChanges(transport);

    grantBluetoothPermission();
    enterForeground();
    await flushPendingWork();

    expect(changes).toEqual(['ready']);
  });
});
