import type { AccountData } from '../../store/accountData';
import type { Activity } from '../../types/activity';

/**
 * The timestamp for a new event in a live activity. Never earlier than an existing event or
 * sample, so setting the phone's clock back yields no negative duration and cuts off no sample.
 */
export function getActivityTime({ services, stores }: AccountData, activity: Activity): number {
  const { seriesByRecordingId } = stores.samples.getState();
  return Math.max(
    services.clock.getTime(),
    activity.startedAt,
    ...[...activity.periods, ...activity.assignments].map(({ startAt, endAt }) => endAt ?? startAt),
    ...activity.recordings.map(({ id }) => seriesByRecordingId[id]?.samples.at(-1)?.ts ?? 0),
  );
}
