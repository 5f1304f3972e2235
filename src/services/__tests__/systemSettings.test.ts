import { nativeLinking } from './nativeModules/linking';

import { createSystemSettings } from '../systemSettings';
import { describeOn, flushPendingWork } from './platforms';

jest.useFakeTimers();

const logger = { logError: jest.fn() };
const systemSettings = createSystemSettings(logger);

beforeEach(() => jest.clearAllMocks());

it("opens the app's page", () => {
  systemSettings.openSettings('app');

  expect(nativeLinking.openSettings).toHaveBeenCalledTimes(1);
});

it('logs a page that cannot be opened', async () => {
  nativeLinking.openSettings.mockRejectedValueOnce(new Error('Unable to open app settings'));

  systemSettings.openSettings('app');
  await flushPendingWork();

  expect(logger.logError).toHaveBeenCalledTimes(1);
});

describeOn('ios', () => {
  it("opens the app's page in place of the Bluetooth page", () => {
    systemSettings.openSettings('bluetooth');

    expect(nativeLinking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describeOn('android', () => {
  it.each([
    ['bluetooth', 'android.settings.BLUETOOTH_SETTINGS'],
    ['location', 'android.settings.LOCATION_SOURCE_SETTINGS'],
  ])('opens the %s page', (page, expectedAction) => {
    systemSettings.openSettings(page);

    expect(nativeLinking.sendIntent).toHaveBeenCalledWith(expectedAction, undefined);
  });
});
