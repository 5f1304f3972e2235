import { useState } from 'react';

import { addDevice, type ActivityDeviceErrorCode } from '../../actions/activities/activityDevices';
import { useAccount } from '../../hooks/useAccount';
import { useIdleDevices } from '../../hooks/useDevices';
import type { Device } from '../../types/device';
import { DevicePickerSheet } from '../devices/DevicePickerSheet';
import { ACTIVITY_DEVICE_MESSAGES } from '../devices/deviceText';
import { Dialog } from '../ui/Dialog';

interface AddDeviceFlowProps {
  activityId: string;
  onClose: () => void;
}

export function AddDeviceFlow({ activityId, onClose }: AddDeviceFlowProps) {
  const account = useAccount();
  const devices = useIdleDevices();
  const [errorCode, setErrorCode] = useState<ActivityDeviceErrorCode | null>(null);

  function selectDevice({ serial }: Device): void {
    const result = addDevice(account, activityId, serial);
    if (result.ok) onClose();
    else setErrorCode(result.code);
  }

  if (errorCode) {
    return (
      <Dialog
        title="Can’t add this device"
        message={ACTIVITY_DEVICE_MESSAGES[errorCode]}
        closeLabel="OK"
        onClose={onClose}
      />
    );
  }
  return (
    <DevicePickerSheet
      title="Add device"
      devices={devices}
      onSelect={selectDevice}
      onClose={onClose}
    />
  );
}
