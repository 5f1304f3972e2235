import type { DeviceCommandErrorCode } from '../../bluetooth/deviceManager';
import type { AccountData } from '../../store/accountData';
import type { Result } from '../../types/result';
import type { Account } from '../account';
import { isDeviceLive } from '../mapping/mappingChanges';

export type DeviceActionErrorCode = DeviceCommandErrorCode | 'in-live-activity';

export interface DeviceFailure {
  serial: string;
  code: DeviceActionErrorCode;
}

export function buzzDevice(
  account: Account,
  serial: string,
): Promise<Result<DeviceActionErrorCode>> {
  return account.deviceManager.buzzDevice(serial);
}

async function powerOffDevice(account: Account, serial: string): Promise<DeviceFailure | null> {
  if (isDeviceLive(account, serial)) return { serial, code: 'in-live-activity' };
  const result = await account.deviceManager.powerOffDevice(serial);
  return result.ok ? null : { serial, code: result.code };
}

/**
 * Resolves with the devices that stayed on. Sequential, because connections open one at a time
 * and a command's timeout includes the wait for its connection.
 */
export async function powerOffDevices(
  account: Account,
  serials: string[],
): Promise<DeviceFailure[]> {
  const failures: DeviceFailure[] = [];
  for (const serial of serials) {
    const failure = await powerOffDevice(account, serial);
    if (failure) failures.push(failure);
  }
  return failures;
}

/** Removes the device and its mapping. Past activities keep their data. */
export function forgetDevice(account: AccountData, serial: string): Result<'in-live-activity'> {
  if (isDeviceLive(account, serial)) return { ok: false, code: 'in-live-activity' };

  account.stores.devices.getState().removeDevice(serial);
  return { ok: true };
}
