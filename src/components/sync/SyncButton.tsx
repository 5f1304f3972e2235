import { useState } from 'react';

import { useAccount } from '../../hooks/useAccount';
import type { Period } from '../../types/period';
import { Button, type ButtonProps } from '../ui/Button';
import { useShowToast } from '../ui/Toast';
import { SYNC_OUTCOME_MESSAGES } from './syncText';

interface SyncButtonProps extends Omit<ButtonProps, 'onPress'> {
  /** Set to retry one period instead of syncing the whole queue. */
  period?: Period;
}

export function SyncButton({ period, ...buttonProps }: SyncButtonProps) {
  const { syncEngine } = useAccount();
  const showToast = useShowToast();
  const [isPending, setIsPending] = useState(false);

  async function runSync(): Promise<void> {
    setIsPending(true);
    const outcome = await (period
      ? syncEngine.retryPeriod(period.activityId, period.id)
      : syncEngine.syncNow());
    setIsPending(false);
    showToast({ message: SYNC_OUTCOME_MESSAGES[outcome] });
  }

  return (
    <Button
      icon="upload-cloud"
      {...buttonProps}
      isLoading={isPending}
      onPress={() => void runSync()}
    />
  );
}

export function RetryPeriodButton({ period }: { period: Period }) {
  return (
    <SyncButton
      period={period}
      label="Retry"
      accessibilityLabel={`Retry ${period.name}`}
      icon="refresh-cw"
      variant="secondary"
      isCompact
    />
  );
}
