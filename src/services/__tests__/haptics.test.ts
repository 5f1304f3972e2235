import { getExpoModule } from './nativeModules/expoModules';

import { createHaptics } from '../haptics';
import { installNativeModule } from './platforms';

jest.unmock('react-native/Libraries/Vibration/Vibration');
jest.useFakeTimers();

const pulseDurationsMs = [];
installNativeModule('Vibration', {
  vibrate: (durationMs) => pulseDurationsMs.push(durationMs),
  vibrateByPattern: (pattern) =>
    pulseDurationsMs.push(...pattern.filter((_, index) => index % 2 === 1)),
});

const nativeHaptics = getExpoModule('ExpoHaptics');
const logger = { logError: jest.fn() };
const haptics = createHaptics(logger);

it('runs the vibration motor three times for an exceeded limit', () => {
  haptics.playFeedback('limitExceeded');
  jest.runAllTimers();

  expect(pulseDurationsMs).toEqual([400, 400, 400]);
});

it('plays the success haptic for a met target', () => {
  haptics.playFeedback('targetMet');

  expect(nativeHaptics.notificationAsync).toHaveBeenCalledWith('success');
});

it('logs a haptic that fails', async () => {
  nativeHaptics.notificationAsync.mockRejectedValueOnce(new Error('React context lost'));

  haptics.playFeedback('targetMet');
  await jest.runAllTimersAsync();

  expect(logger.logError).toHaveBeenCalledTimes(1);
});
