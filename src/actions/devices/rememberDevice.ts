import type { AccountData } from '../../store/accountData';
import { deviceSchema, type Device } from '../../types/device';

/** Returns the known device, storing a nearby one first. Undefined if it is neither. */
export function rememberDevice({ stores }: AccountData, serial: string): Device | undefined {
  const { devicesBySerial, saveDevices } = stores.devices.getState();
  const nearbyDevice = stores.bluetooth.getState().nearbyBySerial[serial];
  if (devicesBySerial[serial] || !nearbyDevice) return devicesBySerial[serial];

  const device = deviceSchema.parse({ ...nearbyDevice, mappedAthleteId: null });
  saveDevices([device]);
  return device;
}
