import type { AssignmentMenuStep } from '../live/AssignmentMenu';
import { getCardStatus } from '../live/cardStatus';
import { Banner } from '../ui/Banner';
import type { PlayerSectionProps } from './PlayerChartCard';

interface PlayerBannerProps extends PlayerSectionProps {
  onOpenMenu: (initialStep: AssignmentMenuStep) => void;
}

/** Explains a problem with the participant's device and offers its fix. */
export function PlayerBanner({ participant, data, onOpenMenu }: PlayerBannerProps) {
  const status = getCardStatus(data, 'distance');
  const replaceAction = {
    label: 'Replace',
    accessibilityLabel: 'Replace device',
    onPress: () => onOpenMenu('replace'),
  };

  if (data.signalState === 'busy') {
    return (
      <Banner
        tone="warning"
        icon="smartphone"
        message="This device is recording for another phone."
        action={{
          label: 'Take over',
          accessibilityLabel: 'Take over device',
          onPress: () => onOpenMenu('takeOver'),
        }}
      />
    );
  }
  if (data.signalState === 'connectionLimit') {
    return (
      <Banner
        tone="warning"
        icon="bluetooth"
        message="In range, but it can’t connect. This phone may be at its Bluetooth limit: disconnect headphones or other accessories."
      />
    );
  }
  if (status) {
    return (
      <Banner
        tone={status.tone ?? 'neutral'}
        icon={status.icon ?? 'info'}
        message={status.label}
        action={replaceAction}
      />
    );
  }
  if (participant.athleteId !== null || data.signalState === 'inactive') return null;

  return (
    <Banner
      tone="accent"
      icon="link-2"
      message="No athlete has this device yet."
      action={{
        label: 'Assign',
        accessibilityLabel: 'Assign athlete',
        onPress: () => onOpenMenu('map'),
      }}
    />
  );
}
