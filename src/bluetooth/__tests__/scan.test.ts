import { advanceTime, launchLivePhone, launchPhone, SERIAL } from './testPhone';

async function launchScanningPhone(availability = 'ready') {
  const phone = await launchPhone();
  phone.simulator.setAvailability(availability);
  const startTransportScan = jest.spyOn(phone.simulator, 'startScan');
  const stopScan = phone.account.deviceManager.startScan();
  await advanceTime(200);
  return { phone, startTransportScan, stopScan };
}

describe('nearby devices', () => {
  it('lists a tracker with its serial, battery and firmware on its first advertisement', async () => {
    const { phone } = await launchScanningPhone();

    expect(phone.getNearbyDevice()).toMatchObject({
      serial: SERIAL,
      kind: 'tracker',
      batteryPct: 92,
      firmware: '1.4',
      rssiDbm: -52,
    });
  });

  it('updates the list at most once a second', async () => {
    const { phone } = await launchScanningPhone();
    const listener = jest.fn();
    phone.account.stores.bluetooth.subscribe(listener);

    await advanceTime(10_000);

    expect(listener).toHaveBeenCalledTimes(10);
  });

  it('removes a device that stops advertising', async () => {
    const { phone } = await launchScanningPhone();

    phone.device.setInRange(false);
    await advanceTime(11_000);

    expect(phone.getNearbyDevice()).toBeUndefined();
  });

  it('lists a connected device, which does not advertise', async () => {
    const phone = await launchLivePhone();

    phone.account.deviceManager.startScan();
    await advanceTime(30_000);

    expect(phone.getNearbyDevice()).toMatchObject({ firmware: '1.4.2', rssiDbm: -52 });
  });

  it('keeps the patch number of the firmware once it has been read', async () => {
    const { phone } = await launchScanningPhone();
    phone.addKnownDevices([SERIAL]);

    void phone.account.deviceManager.buzzDevice(SERIAL);
    await advanceTime(5_000);

    expect(phone.getKnownDevice().firmware).toBe('1.4.2');
  });

  it('stores a known device once a minute while it advertises', async () => {
    const { phone } = await launchScanningPhone();
    phone.addKnownDevices([SERIAL]);
    const listener = jest.fn();
    phone.account.stores.devices.subscribe(listener);

    await advanceTime(150_000);

    expect(listener).toHaveBeenCalledTimes(3);
  });

  it('stores the last battery level of a known device that leaves', async () => {
    const { phone } = await launchScanningPhone();
    phone.addKnownDevices([SERIAL]);
    await advanceTime(2_000);
    phone.device.setBatteryPct(40);
    await advanceTime(2_000);

    phone.device.setInRange(false);
    await advanceTime(11_000);

    expect(phone.getKnownDevice().batteryPct).toBe(40);
  });
});

describe('shared scan', () => {
  it('starts one scan for screens that open and close in quick succession', async () => {
    const { phone, startTransportScan, stopScan } = await launchScanningPhone();
    stopScan();

    for (let index = 0; index < 10; index += 1) {
      await advanceTime(2_000);
      phone.account.deviceManager.startScan()();
    }

    expect(startTransportScan).toHaveBeenCalledTimes(1);
  });

  it('stops the scan after its last subscriber has left', async () => {
    const { phone, stopScan } = await launchScanningPhone();

    stopScan();
    await advanceTime(20_000);

    expect(phone.getBluetoothState().scanStartedAt).toBeNull();
    expect(phone.getBluetoothState().nearbyBySerial).toEqual({});
  });

  it('retries a scan that fails for an unknown cause', async () => {
    const { startTransportScan } = await launchScanningPhone();
    const [, , reportFailure] = startTransportScan.mock.calls[0];

    reportFailure('unknown');
    await advanceTime(8_000);

    expect(startTransportScan).toHaveBeenCalledTimes(2);
  });
});

describe('availability', () => {
  it('makes no call that can prompt until something needs Bluetooth', async () => {
    const phone = await launchPhone();
    const spies = ['requestPermission', 'getAvailability', 'startScan', 'connect'].map((name) =>
      jest.spyOn(phone.simulator, name),
    );
    phone.addKnownDevices([SERIAL]);

    await phone.restartApp();
    phone.services.enterForeground();
    await advanceTime(10_000);

    expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });

  it.each(['permissionDenied', 'poweredOff', 'locationOff', 'unsupported'])(
    'reports %s without scanning',
    async (availability) => {
      const { phone } = await launchScanningPhone(availability);

      expect(phone.getBluetoothState()).toMatchObject({ availability, scanStartedAt: null });
    },
  );

  it('resumes the scan when Bluetooth is turned on', async () => {
    const { phone } = await launchScanningPhone('poweredOff');

    phone.simulator.setAvailability('ready');
    await advanceTime(200);

    expect(phone.getNearbyDevice()).toBeDefined();
  });

  it('checks again on foreground, because granting permission raises no event', async () => {
    const phone = await launchPhone();
    jest.spyOn(phone.simulator, 'getAvailability').mockResolvedValueOnce('permissionDenied');
    phone.account.deviceManager.startScan();
    await advanceTime(200);

    phone.services.enterForeground();
    await advanceTime(200);

    expect(phone.getNearbyDevice()).toBeDefined();
  });
});
