import { useActivities } from '../../hooks/useActivities';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useSampleLease, useSegments } from '../../hooks/useSamples';
import { useDisplayFormat } from '../../hooks/useSettings';
import { getActivityWindow } from '../../lib/activities';
import { findParticipant } from '../../lib/participants';
import { listAssignedRecordings } from '../../lib/segments';
import { formatRelativeDay } from '../../lib/timeText';
import { computeTotals } from '../../lib/totals';
import { formatQuantity } from '../../lib/units';
import type { Activity } from '../../types/activity';
import type { Participant } from '../../types/assignment';
import { QuantityFigure } from '../metrics/QuantityFigure';
import { openPlayerDetail } from '../player/openPlayerDetail';
import { ListRow } from '../ui/ListRow';
import { SectionHeading } from '../ui/SectionHeading';
import { StatePanel } from '../ui/StatePanel';

const MAX_ACTIVITY_COUNT = 8;

interface HistoryEntry {
  activity: Activity;
  participant: Participant;
}

function HistoryRow({ activity, participant }: HistoryEntry) {
  const format = useDisplayFormat();
  const now = useCurrentTime(60_000);
  useSampleLease(listAssignedRecordings(activity.recordings, participant.assignments));
  const totals = computeTotals(useSegments(activity, participant), getActivityWindow(activity));
  const details = [
    formatRelativeDay(activity.startedAt, now),
    `Top ${formatQuantity('speed', totals.maxSpeedMs, format)}`,
    `Load ${formatQuantity('playerLoad', totals.playerLoad, format)}`,
  ];

  return (
    <ListRow
      title={activity.name}
      subtitle={details.join(' · ')}
      trailing={
        <QuantityFigure quantity="distance" value={totals.distanceM} variant="figureSmall" />
      }
      hasChevron
      onPress={() => openPlayerDetail(activity, participant)}
    />
  );
}

export function AthleteHistory({ athleteId }: { athleteId: string }) {
  const entries = useActivities()
    .flatMap((activity) => {
      const participant = findParticipant(activity.assignments, athleteId);
      return participant ? [{ activity, participant }] : [];
    })
    .slice(0, MAX_ACTIVITY_COUNT);

  return (
    <>
      <SectionHeading title="Recent activities" />
      {entries.map((entry) => (
        <HistoryRow key={entry.activity.id} {...entry} />
      ))}
      {entries.length === 0 && (
        <StatePanel
          icon="activity"
          title="Nothing recorded yet"
          message="Totals appear here after an activity on this phone."
        />
      )}
    </>
  );
}
