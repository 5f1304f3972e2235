import type { MappingQuestion, MappingRequest } from '../../actions/mapping/mapDevice';
import { useAthlete } from '../../hooks/useAthletes';
import { useDevicesBySerial } from '../../hooks/useDevices';
import { findMappedDevice } from '../../lib/devices';
import { Dialog } from '../ui/Dialog';

interface MappingQuestionDialogProps {
  request: MappingRequest;
  question: MappingQuestion;
  onAnswer: (answer: Pick<MappingRequest, 'conflictResolution' | 'scope'>) => void;
  onClose: () => void;
}

function describeCorrection(deviceName?: string, previousName?: string, newName?: string): string {
  if (previousName && newName)
    return `${previousName} and ${newName} wore each other’s devices, so their numbers are exchanged`;
  if (newName)
    return `${newName} gets what ${deviceName} has recorded, in place of any other device’s numbers for that time`;
  return `${previousName} never wore ${deviceName} and loses its numbers`;
}

export function MappingQuestionDialog({
  request,
  question,
  onAnswer,
  onClose,
}: MappingQuestionDialogProps) {
  const devicesBySerial = useDevicesBySerial();
  const device = devicesBySerial[request.serial];
  const releasedDevice = findMappedDevice(devicesBySerial, request.athleteId);
  const previousName = useAthlete(device?.mappedAthleteId ?? null)?.name;
  const newName = useAthlete(request.athleteId)?.name;

  if (question === 'confirm-move') {
    const moveAction = { label: 'Move', onPress: () => onAnswer({ conflictResolution: 'move' }) };
    const swapAction = {
      label: 'Swap their devices',
      icon: 'repeat',
      variant: 'secondary',
      onPress: () => onAnswer({ conflictResolution: 'swap' }),
    } as const;
    return (
      <Dialog
        title={`Move from ${previousName}?`}
        message={`${newName} gets ${device?.name}${releasedDevice ? ` and gives up ${releasedDevice.name}` : ''}. Finished activities stay as they are.`}
        actions={releasedDevice ? [moveAction, swapAction] : [moveAction]}
        onClose={onClose}
      />
    );
  }
  if (question === 'confirm-replace') {
    return (
      <Dialog
        title={`Replace ${releasedDevice?.name}?`}
        message={`${newName} is in a live activity. ${device?.name} takes over from now, and their totals carry on.`}
        actions={[{ label: 'Replace device', onPress: () => onAnswer({ scope: 'fromNow' }) }]}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      title="Change the live activity from when?"
      message={`Whole activity: ${describeCorrection(device?.name, previousName, newName)}.\n\nFrom now: the numbers so far stay where they are.`}
      actions={[
        { label: 'Whole activity', onPress: () => onAnswer({ scope: 'wholeActivity' }) },
        { label: 'From now', variant: 'secondary', onPress: () => onAnswer({ scope: 'fromNow' }) },
      ]}
      onClose={onClose}
    />
  );
}
