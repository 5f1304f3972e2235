import { useActivityTime } from '../../hooks/useActivityTime';
import { findOpenPeriod, getDefaultPeriodName, listVisiblePeriods } from '../../lib/periods';
import { computeTotals } from '../../lib/totals';
import { TotalsTable } from '../metrics/TotalsTable';
import { Hint } from '../ui/Hint';
import { SectionHeading } from '../ui/SectionHeading';
import type { PlayerSectionProps } from './PlayerChartCard';

interface PlayerPeriodsProps extends PlayerSectionProps {
  onSelect: (periodId: string) => void;
}

export function PlayerPeriods({ activity, data, onSelect }: PlayerPeriodsProps) {
  const activityTime = useActivityTime(activity, findOpenPeriod(activity.periods)?.startAt);
  const rows = listVisiblePeriods(activity.periods).map((period) => ({
    key: period.id,
    name:
      period.name === getDefaultPeriodName(period.index)
        ? period.name
        : `${period.index} ${period.name}`,
    durationMs: (period.endAt ?? activityTime) - period.startAt,
    totals: computeTotals(data.segments, period),
    onPress: () => onSelect(period.id),
  }));

  return (
    <>
      <SectionHeading title="Periods" />
      {rows.length > 0 ? (
        <TotalsTable nameHeader="Period" rows={rows} />
      ) : (
        <Hint>No periods in this activity.</Hint>
      )}
    </>
  );
}
