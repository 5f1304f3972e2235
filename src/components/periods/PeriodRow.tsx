import { router } from 'expo-router';

import { useActivitySummary } from '../../hooks/useSamples';
import { useDisplayFormat } from '../../hooks/useSettings';
import { getPeriodDurationMs } from '../../lib/periods';
import { joinDetails } from '../../lib/text';
import { formatDuration } from '../../lib/timeText';
import { formatQuantity } from '../../lib/units';
import type { Activity } from '../../types/activity';
import type { Period } from '../../types/period';
import { RetryPeriodButton } from '../sync/SyncButton';
import { SYNC_BADGES, SYNC_FAILURE_MESSAGES } from '../sync/syncText';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { PeriodIndex } from './PeriodIndex';

interface PeriodRowProps {
  activity: Activity;
  period: Period;
}

export function PeriodRow({ activity, period }: PeriodRowProps) {
  const format = useDisplayFormat();
  const { averageDistanceM, averageMetresPerMinute } = useActivitySummary(activity, period);
  const failureReason = activity.isRemovedFromCloud ? null : period.failureReason;

  return (
    <ListRow
      title={period.name}
      subtitle={joinDetails([
        formatDuration(getPeriodDurationMs(period)),
        averageDistanceM !== null && `avg ${formatQuantity('distance', averageDistanceM, format)}`,
        averageMetresPerMinute !== null &&
          formatQuantity('workRate', averageMetresPerMinute, format),
      ])}
      leading={<PeriodIndex index={period.index} />}
      trailing={
        !failureReason &&
        !activity.isRemovedFromCloud && <Badge {...SYNC_BADGES[period.syncState]} />
      }
      controls={failureReason && <RetryPeriodButton period={period} />}
      hasChevron={!failureReason}
      onPress={() => router.navigate(`/activity/${activity.id}/period/${period.id}`)}
    >
      {failureReason && (
        <AppText
          variant="caption"
          color="danger"
        >{`Failed. ${SYNC_FAILURE_MESSAGES[failureReason]}`}</AppText>
      )}
    </ListRow>
  );
}
