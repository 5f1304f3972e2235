import { useActivitySummary, useSampleLease } from '../../hooks/useSamples';
import { useDisplayFormat } from '../../hooks/useSettings';
import { getDefaultPeriodName, getPeriodDurationMs } from '../../lib/periods';
import { joinDetails } from '../../lib/text';
import { formatDuration, formatTimeOfDay } from '../../lib/timeText';
import type { Activity } from '../../types/activity';
import type { Period } from '../../types/period';
import { buildQuantityStat } from '../metrics/quantityStat';
import { SampleGate } from '../metrics/SampleGate';
import { AthleteTotals } from '../summary/AthleteTotals';
import { SYNC_BADGES } from '../sync/syncText';
import { Page } from '../ui/Page';
import { StatStrip } from '../ui/StatStrip';
import { PeriodActions } from './PeriodActions';

export function PeriodPage({ activity, period }: { activity: Activity; period: Period }) {
  const format = useDisplayFormat();
  const load = useSampleLease(activity.recordings);
  const { rows, averageDistanceM, averageMetresPerMinute } = useActivitySummary(activity, period);
  const overline = joinDetails([
    getDefaultPeriodName(period.index),
    formatTimeOfDay(period.startAt),
    !activity.isRemovedFromCloud && SYNC_BADGES[period.syncState].label,
  ]);

  return (
    <Page
      header={{ overline, title: period.name }}
      footer={activity.endedAt !== null && <PeriodActions activity={activity} period={period} />}
    >
      <SampleGate load={load}>
        <StatStrip
          stats={[
            { label: 'Duration', value: formatDuration(getPeriodDurationMs(period)) },
            buildQuantityStat('Avg dist.', 'distance', averageDistanceM, format),
            buildQuantityStat('Work rate', 'workRate', averageMetresPerMinute, format),
          ]}
        />
        <AthleteTotals activity={activity} rows={rows} />
      </SampleGate>
    </Page>
  );
}
