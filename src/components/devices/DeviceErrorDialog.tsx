import type { DeviceActionErrorCode } from '../../actions/devices/deviceCommands';
import { Dialog } from '../ui/Dialog';

const ERROR_TEXTS: Record<
  DeviceActionErrorCode,
  { title: string; getMessage: (name: string) => string }
> = {
  'no-response': {
    title: 'Device did not respond',
    getMessage: (name) => `No answer from ${name}. Check the power and move closer.`,
  },
  'bluetooth-unavailable': {
    title: 'Bluetooth isn’t available',
    getMessage: (name) => `Turn on Bluetooth and allow Loadline to use it to reach ${name}.`,
  },
  busy: {
    title: 'Recording for another phone',
    getMessage: (name) => `End the other phone’s activity with ${name} first.`,
  },
  unsupported: { title: 'Not available', getMessage: (name) => `${name} doesn’t support this.` },
  'in-live-activity': {
    title: 'In a live activity',
    getMessage: (name) =>
      `${name} is recording. Remove it from the activity, or end the activity, first.`,
  },
};

interface DeviceErrorDialogProps {
  code: DeviceActionErrorCode;
  deviceName: string;
  onRetry?: () => void;
  onClose: () => void;
}

export function DeviceErrorDialog({ code, deviceName, onRetry, onClose }: DeviceErrorDialogProps) {
  const { title, getMessage } = ERROR_TEXTS[code];
  return (
    <Dialog
      title={title}
      message={getMessage(deviceName)}
      actions={onRetry && [{ label: 'Retry', icon: 'refresh-cw', onPress: onRetry }]}
      closeLabel={onRetry ? 'Cancel' : 'OK'}
      onClose={onClose}
    />
  );
}
