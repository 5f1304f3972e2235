import { useState } from 'react';

import { buzzDevice, type DeviceActionErrorCode } from '../../actions/devices/deviceCommands';
import { useAccount } from '../../hooks/useAccount';
import type { Device } from '../../types/device';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { useShowToast } from '../ui/Toast';
import { DeviceErrorDialog } from './DeviceErrorDialog';

interface BuzzButtonProps {
  device: Device;
  variant?: 'outlined' | 'plain' | 'labelled';
}

/** Renders nothing for a standard sensor, which cannot vibrate. */
export function BuzzButton({ device, variant = 'outlined' }: BuzzButtonProps) {
  const account = useAccount();
  const showToast = useShowToast();
  const [isPending, setIsPending] = useState(false);
  const [errorCode, setErrorCode] = useState<DeviceActionErrorCode | null>(null);
  if (device.kind !== 'tracker') return null;

  async function sendBuzz(): Promise<void> {
    setErrorCode(null);
    setIsPending(true);
    const result = await buzzDevice(account, device.serial);
    setIsPending(false);
    if (result.ok) showToast({ message: `${device.name} is buzzing` });
    else setErrorCode(result.code);
  }

  const label = `Buzz ${device.name}`;
  const buttonProps = {
    icon: 'bell',
    isLoading: isPending,
    onPress: () => void sendBuzz(),
  } as const;
  return (
    <>
      {variant === 'labelled' ? (
        <Button
          {...buttonProps}
          label="Buzz"
          accessibilityLabel={label}
          variant="secondary"
          isCompact
        />
      ) : (
        <IconButton
          {...buttonProps}
          label={label}
          color={variant === 'plain' ? 'accent' : 'text'}
          isOutlined={variant === 'outlined'}
        />
      )}
      {errorCode && (
        <DeviceErrorDialog
          code={errorCode}
          deviceName={device.name}
          onRetry={buttonProps.onPress}
          onClose={() => setErrorCode(null)}
        />
      )}
    </>
  );
}
