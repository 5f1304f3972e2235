import { useState } from 'react';

import type { ActivityDeviceErrorCode } from '../../actions/activities/activityDevices';
import { useLiveActivities } from '../../hooks/useActivities';
import { useDeviceListings } from '../../hooks/useDevices';
import { findActivityWithDevice } from '../../lib/activities';
import type { DeviceListing } from '../../types/mapping';
import type { Result } from '../../types/result';
import { DevicePickerSheet } from '../devices/DevicePickerSheet';
import { ACTIVITY_DEVICE_MESSAGES } from '../devices/deviceText';
import type { BottomSheetProps } from '../ui/BottomSheet';
import { Dialog } from '../ui/Dialog';

interface IdleDeviceSheetProps extends Pick<BottomSheetProps, 'title' | 'subtitle' | 'onClose'> {
  onSelect: (serial: string) => Result<ActivityDeviceErrorCode>;
}

/** Chooses a device that is in no live activity. Closes on success and explains a refusal. */
export function IdleDeviceSheet({ onSelect, ...sheetProps }: IdleDeviceSheetProps) {
  const liveActivities = useLiveActivities();
  const devices = useDeviceListings().filter(
    ({ serial }) => !findActivityWithDevice(liveActivities, serial),
  );
  const [errorCode, setErrorCode] = useState<ActivityDeviceErrorCode | null>(null);

  function selectDevice({ serial }: DeviceListing): void {
    const result = onSelect(serial);
    if (result.ok) sheetProps.onClose();
    else setErrorCode(result.code);
  }

  if (errorCode)
    return (
      <Dialog
        title="Can’t add this device"
        message={ACTIVITY_DEVICE_MESSAGES[errorCode]}
        closeLabel="OK"
        onClose={sheetProps.onClose}
      />
    );
  return <DevicePickerSheet {...sheetProps} devices={devices} onSelect={selectDevice} />;
}
