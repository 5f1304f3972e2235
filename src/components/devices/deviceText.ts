import type { ActivityDeviceErrorCode } from '../../actions/activities/activityDevices';
import type { StartActivityErrorCode } from '../../actions/activities/startActivity';
import { MAX_DEVICE_COUNT } from '../../lib/activities';
import type { DeviceListing } from '../../types/mapping';

export const ACTIVITY_DEVICE_MESSAGES: Record<
  ActivityDeviceErrorCode | StartActivityErrorCode,
  string
> = {
  'device-limit': `An activity can have up to ${MAX_DEVICE_COUNT} devices. Remove one first.`,
  'device-in-use': 'That device is already in a live activity.',
  'unknown-device': 'A chosen device is no longer in range.',
  'last-device': 'An activity needs at least one device. End the activity instead.',
  'no-devices': 'Choose at least one device.',
  'not-live': 'That device is no longer in a live activity.',
  'invalid-name': 'Check the activity’s name.',
};

export function describeDeviceCondition({ isNearby, batteryPct }: DeviceListing): string {
  if (!isNearby) return 'Not in range';
  return batteryPct === null ? 'In range' : `${batteryPct}% battery`;
}
