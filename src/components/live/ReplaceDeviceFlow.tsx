import { useState } from 'react';

import { replaceDevice } from '../../actions/mapping/replaceDevice';
import { useAccount } from '../../hooks/useAccount';
import { useAthlete } from '../../hooks/useAthletes';
import { useIdleDevices } from '../../hooks/useDevices';
import type { Assignment } from '../../types/assignment';
import type { Device } from '../../types/device';
import { DevicePickerSheet } from '../devices/DevicePickerSheet';
import { ACTIVITY_DEVICE_MESSAGES } from '../devices/deviceText';
import { Dialog } from '../ui/Dialog';
import { useShowToast } from '../ui/Toast';

interface ReplaceDeviceFlowProps {
  assignment: Assignment;
  onAssignAthlete: () => void;
  onClose: () => void;
}

export function ReplaceDeviceFlow({
  assignment,
  onAssignAthlete,
  onClose,
}: ReplaceDeviceFlowProps) {
  const account = useAccount();
  const showToast = useShowToast();
  const devices = useIdleDevices();
  const athlete = useAthlete(assignment.athleteId);
  const [mappedSpare, setMappedSpare] = useState<Device | null>(null);
  const spareAthlete = useAthlete(mappedSpare?.mappedAthleteId ?? null);

  function applyReplacement(spare: Device): void {
    const result = replaceDevice(account, assignment.serial, spare.serial);
    showToast({
      message: result.ok
        ? `${spare.name} replaces ${assignment.deviceName}`
        : ACTIVITY_DEVICE_MESSAGES[result.code],
    });
    onClose();
  }

  if (!athlete) {
    return (
      <Dialog
        title={`Who wears ${assignment.deviceName}?`}
        message="Totals follow the athlete to the new device, so assign one first."
        actions={[{ label: 'Assign athlete', onPress: onAssignAthlete }]}
        onClose={onClose}
      />
    );
  }
  if (mappedSpare && spareAthlete) {
    return (
      <Dialog
        title={`Move from ${spareAthlete.name}?`}
        message={`${athlete.name} gets ${mappedSpare.name}, which leaves ${spareAthlete.name} without a device.`}
        actions={[{ label: 'Move', onPress: () => applyReplacement(mappedSpare) }]}
        onClose={onClose}
      />
    );
  }
  return (
    <DevicePickerSheet
      title={`Replace ${assignment.deviceName}`}
      subtitle={`${athlete.name} keeps their totals and targets.`}
      devices={devices}
      onSelect={(spare) =>
        spare.mappedAthleteId === null ? applyReplacement(spare) : setMappedSpare(spare)
      }
      onClose={onClose}
    />
  );
}
