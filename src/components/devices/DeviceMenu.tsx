import { useState } from 'react';

import { forgetDevice } from '../../actions/devices/deviceCommands';
import { isDeviceLive } from '../../actions/mapping/mappingChanges';
import { useAccount } from '../../hooks/useAccount';
import { useAthlete } from '../../hooks/useAthletes';
import type { DeviceListing } from '../../types/mapping';
import { AthleteChoiceFlow } from '../mapping/AthleteChoiceFlow';
import { Dialog } from '../ui/Dialog';
import { MenuSheet } from '../ui/MenuSheet';
import { DeviceErrorDialog } from './DeviceErrorDialog';
import { PowerOffDialog } from './PowerOffDialog';

type Step = 'menu' | 'map' | 'powerOff' | 'forget' | 'refused';

interface DeviceMenuProps {
  device: DeviceListing;
  onClose: () => void;
}

export function DeviceMenu({ device, onClose }: DeviceMenuProps) {
  const account = useAccount();
  const athlete = useAthlete(device.mappedAthleteId);
  const [step, setStep] = useState<Step>('menu');
  const askConfirmation = (nextStep: Step) =>
    setStep(isDeviceLive(account, device.serial) ? 'refused' : nextStep);

  function confirmForget(): void {
    if (forgetDevice(account, device.serial).ok) onClose();
    else setStep('refused');
  }

  if (step === 'map') return <AthleteChoiceFlow device={device} onClose={onClose} />;
  if (step === 'powerOff') return <PowerOffDialog devices={[device]} onClose={onClose} />;
  if (step === 'refused')
    return <DeviceErrorDialog code="in-live-activity" deviceName={device.name} onClose={onClose} />;
  if (step === 'forget') {
    return (
      <Dialog
        title={`Forget ${device.name}?`}
        message="It leaves your devices and is unmapped. Past activities keep their numbers."
        actions={[{ label: 'Forget', variant: 'danger', onPress: confirmForget }]}
        onClose={onClose}
      />
    );
  }
  return (
    <MenuSheet
      title={device.name}
      subtitle={athlete ? `Mapped to ${athlete.name}` : 'Not mapped'}
      items={[
        { label: 'Map to athlete', icon: 'link-2', onPress: () => setStep('map') },
        {
          label: 'Power off',
          icon: 'power',
          isHidden: device.kind !== 'tracker',
          onPress: () => askConfirmation('powerOff'),
        },
        {
          label: 'Forget',
          icon: 'trash-2',
          isDestructive: true,
          isHidden: !device.isKnown,
          onPress: () => askConfirmation('forget'),
        },
      ]}
      onClose={onClose}
    />
  );
}
