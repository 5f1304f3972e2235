import { useState } from 'react';

import { deletePeriod } from '../../actions/periods/editPeriod';
import { useAccount } from '../../hooks/useAccount';
import { useNavigateBack } from '../../hooks/useNavigateBack';
import type { Activity } from '../../types/activity';
import type { Period } from '../../types/period';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { layoutStyles } from '../ui/Layout';
import { PeriodFormSheet } from './PeriodFormSheet';

interface PeriodActionsProps {
  activity: Activity;
  period: Period;
}

export function PeriodActions({ activity, period }: PeriodActionsProps) {
  const account = useAccount();
  const navigateBack = useNavigateBack();
  const [overlay, setOverlay] = useState<'edit' | 'delete' | null>(null);

  function confirmDeletion(): void {
    navigateBack();
    deletePeriod(account, period);
  }

  return (
    <>
      <Button
        label="Edit period"
        icon="edit-2"
        onPress={() => setOverlay('edit')}
        style={layoutStyles.fill}
      />
      <Button
        label="Delete"
        icon="trash-2"
        variant="secondary"
        onPress={() => setOverlay('delete')}
      />
      {overlay === 'edit' && (
        <PeriodFormSheet activity={activity} period={period} onClose={() => setOverlay(null)} />
      )}
      {overlay === 'delete' && (
        <Dialog
          title="Delete this period?"
          message="It is removed here and from the cloud. The activity’s totals stay the same."
          actions={[{ label: 'Delete period', variant: 'danger', onPress: confirmDeletion }]}
          onClose={() => setOverlay(null)}
        />
      )}
    </>
  );
}
