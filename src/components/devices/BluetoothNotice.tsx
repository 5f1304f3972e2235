import { useAccount } from '../../hooks/useAccount';
import { useBluetoothAvailability } from '../../hooks/useDevices';
import type { BluetoothAvailability } from '../../types/services/bluetooth';
import type { SystemSettings } from '../../types/services/platform';
import { Banner } from '../ui/Banner';
import type { StatePanelProps } from '../ui/StatePanel';

interface Notice extends Pick<StatePanelProps, 'icon' | 'title' | 'message'> {
  settingsPage?: Parameters<SystemSettings['openSettings']>[0];
}

const NOTICES: Partial<Record<BluetoothAvailability, Notice>> = {
  permissionDenied: {
    icon: 'bluetooth',
    title: 'Allow Bluetooth access',
    message:
      'Loadline uses Bluetooth to find your athletes’ devices and receive their live data. Allow it in your phone’s settings.',
    settingsPage: 'app',
  },
  poweredOff: {
    icon: 'bluetooth',
    title: 'Turn on Bluetooth',
    message: 'Bluetooth is off on this phone. Your devices appear as soon as it is on.',
    settingsPage: 'bluetooth',
  },
  locationOff: {
    icon: 'map-pin',
    title: 'Turn on location',
    message:
      'This version of Android only finds Bluetooth devices while location is on. Loadline never reads your position.',
    settingsPage: 'location',
  },
  unsupported: {
    icon: 'slash',
    title: 'Bluetooth isn’t supported',
    message:
      'This phone has no Bluetooth Low Energy. You can still manage athletes and see synced activities.',
  },
};

/** The panel that explains why Bluetooth is unusable; undefined while it is usable. */
export function useBluetoothNotice(): StatePanelProps | undefined {
  const { systemSettings } = useAccount().services;
  const notice = NOTICES[useBluetoothAvailability()];
  if (!notice) return undefined;

  const { settingsPage, ...panel } = notice;
  return {
    ...panel,
    action: settingsPage && {
      label: 'Open settings',
      icon: 'external-link',
      onPress: () => systemSettings.openSettings(settingsPage),
    },
  };
}

export function BluetoothBanner() {
  const notice = useBluetoothNotice();
  return (
    notice && (
      <Banner tone="warning" icon={notice.icon} message={notice.title} action={notice.action} />
    )
  );
}
