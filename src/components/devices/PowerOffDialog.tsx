import { useState } from 'react';

import { powerOffDevices, type DeviceFailure } from '../../actions/devices/deviceCommands';
import { useAccount } from '../../hooks/useAccount';
import { useActivities } from '../../hooks/useActivities';
import { hasUndownloadedRecording } from '../../lib/devices';
import { formatCount } from '../../lib/text';
import type { Device } from '../../types/device';
import { Dialog } from '../ui/Dialog';
import { useShowToast } from '../ui/Toast';
import { DeviceErrorDialog } from './DeviceErrorDialog';

interface PowerOffDialogProps {
  devices: Device[];
  onClose: () => void;
}

export function PowerOffDialog({ devices, onClose }: PowerOffDialogProps) {
  const account = useAccount();
  const showToast = useShowToast();
  const [remainingDevices, setRemainingDevices] = useState(devices);
  const [failure, setFailure] = useState<DeviceFailure | undefined>();
  const [isPending, setIsPending] = useState(false);
  const serials = remainingDevices.map(({ serial }) => serial);
  const undownloadedActivity = useActivities().find((activity) =>
    hasUndownloadedRecording(activity, serials),
  );
  const names = remainingDevices.map(({ name }) => name).join(', ');
  const subject =
    remainingDevices.length === 1 ? names : formatCount(remainingDevices.length, 'device');

  async function sendPowerOff(): Promise<void> {
    setFailure(undefined);
    setIsPending(true);
    const failures = await powerOffDevices(account, serials);
    setIsPending(false);
    if (failures.length === 0) {
      showToast({ message: `${subject} powered off` });
      return onClose();
    }
    setFailure(failures[0]);
    setRemainingDevices(
      remainingDevices.filter((device) => failures.some(({ serial }) => serial === device.serial)),
    );
  }
  const onPress = () => void sendPowerOff();

  if (failure)
    return (
      <DeviceErrorDialog
        code={failure.code}
        deviceName={names}
        onRetry={onPress}
        onClose={onClose}
      />
    );

  const warning = undownloadedActivity
    ? `A recording of “${undownloadedActivity.name}” hasn’t been downloaded yet. `
    : '';
  return (
    <Dialog
      title={`Power off ${subject}?`}
      message={`${warning}A device can only be switched on again by hand.`}
      actions={[
        { label: 'Power off', icon: 'power', variant: 'danger', isLoading: isPending, onPress },
      ]}
      onClose={onClose}
    />
  );
}
