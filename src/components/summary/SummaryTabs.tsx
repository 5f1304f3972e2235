import { hasPendingDownload } from '../../lib/activities';
import { listVisiblePeriods } from '../../lib/periods';
import type { SummaryRow } from '../../lib/summary';
import type { Activity } from '../../types/activity';
import { PeriodRow } from '../periods/PeriodRow';
import { PeriodTimeline } from '../periods/PeriodTimeline';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Column, layoutStyles } from '../ui/Layout';
import { StatePanel } from '../ui/StatePanel';
import { AthleteTotals } from './AthleteTotals';

interface AthletesTabProps {
  activity: Activity;
  rows: SummaryRow[];
  onDownload: () => void;
}

export function AthletesTab({ activity, rows, onDownload }: AthletesTabProps) {
  const canDownload = hasPendingDownload(activity);
  return (
    <>
      <AthleteTotals activity={activity} rows={rows} />
      <Column gap="sm" style={layoutStyles.block}>
        {rows.some((row) => row.hasGaps) && (
          <AppText variant="caption" color="secondary" style={layoutStyles.centeredText}>
            {canDownload
              ? 'Some live data has gaps. The download fills them.'
              : 'Gaps are times when a device recorded nothing.'}
          </AppText>
        )}
        {canDownload && (
          <Button
            label="Download from devices"
            icon="download"
            variant="tinted"
            onPress={onDownload}
          />
        )}
      </Column>
    </>
  );
}

export function PeriodsTab({ activity }: { activity: Activity }) {
  const periods = listVisiblePeriods(activity.periods);
  if (periods.length === 0) {
    return (
      <StatePanel
        icon="columns"
        title="No periods"
        message="Use Start Period during an activity to split it into drills or halves."
      />
    );
  }
  return (
    <>
      <PeriodTimeline activity={activity} />
      {periods.map((period) => (
        <PeriodRow key={period.id} activity={activity} period={period} />
      ))}
    </>
  );
}
