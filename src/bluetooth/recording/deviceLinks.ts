import { omitKey } from '../../lib/records';
import type { AccountData } from '../../store/accountData';
import type { DeviceLink } from '../../types/device';

function saveLink({ stores }: AccountData, serial: string, link: DeviceLink): void {
  const { linksBySerial } = stores.bluetooth.getState();
  stores.bluetooth.setState({ linksBySerial: { ...linksBySerial, [serial]: link } });
}

export function addLink(account: AccountData, serial: string, batteryPct: number | null): void {
  saveLink(account, serial, {
    status: 'connecting',
    lastPacketAt: null,
    batteryPct,
    hasGpsFix: null,
    isStorageFull: false,
  });
}

export function findLink({ stores }: AccountData, serial: string): DeviceLink | undefined {
  return stores.bluetooth.getState().linksBySerial[serial];
}

/** No effect on a device without a link. */
export function updateLink(
  account: AccountData,
  serial: string,
  changes: Partial<DeviceLink>,
): void {
  const link = findLink(account, serial);
  if (link) saveLink(account, serial, { ...link, ...changes });
}

export function setLinkStatus(
  account: AccountData,
  serial: string,
  status: DeviceLink['status'],
): void {
  if (findLink(account, serial)?.status !== status) updateLink(account, serial, { status });
}

export function removeLink({ stores }: AccountData, serial: string): void {
  const { linksBySerial } = stores.bluetooth.getState();
  stores.bluetooth.setState({ linksBySerial: omitKey(linksBySerial, serial) });
}
