import type { Advertisement } from '../../types/services/bluetooth';
import type { DeviceIdentity } from '../deviceDriver';
import { viewPayload } from '../integerFields';
import { toBatteryPct } from '../standardSensorCodec';
import { formatSerial } from './protocol';

const MANUFACTURER_DATA_LENGTH = 8;

/** Null without complete manufacturer data. The advertised firmware has no patch number. */
export function identifyTracker({ manufacturerData }: Advertisement): DeviceIdentity | null {
  if (!manufacturerData || manufacturerData.length < MANUFACTURER_DATA_LENGTH) return null;

  const view = viewPayload(manufacturerData, MANUFACTURER_DATA_LENGTH, 'Manufacturer data');
  const serial = formatSerial(view.getUint32(2, true));
  const firmwareByte = view.getUint8(7);
  return {
    serial,
    kind: 'tracker',
    name: serial,
    batteryPct: toBatteryPct(view.getUint8(6)),
    firmware: `${firmwareByte >> 4}.${firmwareByte & 0x0f}`,
  };
}
