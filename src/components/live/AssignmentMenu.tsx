import { useState } from 'react';

import { removeDevice } from '../../actions/activities/activityDevices';
import { useAccount } from '../../hooks/useAccount';
import { useAthlete } from '../../hooks/useAthletes';
import { useDeviceLink } from '../../hooks/useDevices';
import type { Assignment } from '../../types/assignment';
import { ACTIVITY_DEVICE_MESSAGES } from '../devices/deviceText';
import { AthleteChoiceFlow } from '../mapping/AthleteChoiceFlow';
import { Dialog } from '../ui/Dialog';
import { MenuSheet } from '../ui/MenuSheet';
import { useShowToast } from '../ui/Toast';
import { ReplaceDeviceFlow } from './ReplaceDeviceFlow';

export type AssignmentMenuStep = 'menu' | 'map' | 'replace' | 'remove' | 'takeOver';

interface AssignmentMenuProps {
  activityId: string;
  assignment: Assignment;
  initialStep?: AssignmentMenuStep;
  onClose: () => void;
}

/** The actions for one device in a live activity. */
export function AssignmentMenu({
  activityId,
  assignment,
  initialStep = 'menu',
  onClose,
}: AssignmentMenuProps) {
  const { serial, deviceName, athleteId } = assignment;
  const account = useAccount();
  const showToast = useShowToast();
  const athlete = useAthlete(athleteId);
  const isBusy = useDeviceLink(serial)?.status === 'busy';
  const [step, setStep] = useState(initialStep);

  function confirmRemoval(): void {
    const result = removeDevice(account, activityId, serial);
    showToast({
      message: result.ok ? `${deviceName} removed` : ACTIVITY_DEVICE_MESSAGES[result.code],
    });
    onClose();
  }

  function confirmTakeOver(): void {
    account.deviceManager.takeOverDevice(serial);
    onClose();
  }

  switch (step) {
    case 'map':
      return (
        <AthleteChoiceFlow
          device={{ serial, name: deviceName, mappedAthleteId: athleteId }}
          onClose={onClose}
        />
      );
    case 'replace':
      return (
        <ReplaceDeviceFlow
          assignment={assignment}
          onAssignAthlete={() => setStep('map')}
          onClose={onClose}
        />
      );
    case 'remove':
      return (
        <Dialog
          title={`Remove ${deviceName}?`}
          message="It stops recording. What it has sent so far stays in the activity."
          actions={[{ label: 'Remove device', variant: 'danger', onPress: confirmRemoval }]}
          onClose={onClose}
        />
      );
    case 'takeOver':
      return (
        <Dialog
          title={`Take over ${deviceName}?`}
          message="It is recording for another phone. Taking over stops that recording, which stays on the device."
          actions={[{ label: 'Take over', onPress: confirmTakeOver }]}
          onClose={onClose}
        />
      );
    case 'menu':
      return (
        <MenuSheet
          title={athlete?.name ?? deviceName}
          subtitle={athlete ? deviceName : 'No athlete yet'}
          items={[
            {
              label: 'Take over',
              icon: 'smartphone',
              description: 'It is recording for another phone',
              isHidden: !isBusy,
              onPress: () => setStep('takeOver'),
            },
            {
              label: 'Replace device',
              icon: 'repeat',
              description: 'Continue on a spare',
              onPress: () => setStep('replace'),
            },
            {
              label: athlete ? 'Change athlete' : 'Assign athlete',
              icon: 'link-2',
              description: 'Choose who wears this device',
              onPress: () => setStep('map'),
            },
            {
              label: 'Remove device',
              icon: 'minus-circle',
              isDestructive: true,
              onPress: () => setStep('remove'),
            },
          ]}
          onClose={onClose}
        />
      );
  }
}
