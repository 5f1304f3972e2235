import { getActivityWindow } from '../lib/activities';
import { hasSignal } from '../lib/deviceHealth';
import { findLatestSample, listSegments } from '../lib/segments';
import { evaluateTarget, listEffectiveTargets, type TargetProgress } from '../lib/targets';
import { computeTotals } from '../lib/totals';
import type { DeviceLink } from '../types/device';
import type { LiveSample, SampleSeries, Totals } from '../types/sample';
import type { Participation } from './wearer';

/** The wearer's values in an activity at one instant. */
export interface WearerReading extends Participation {
  phase: 'live' | 'signalLost' | 'ended';
  totals: Totals;
  /** Null unless `phase` is `live`, so that an old speed or heart rate is never shown as current. */
  latestSample: LiveSample | null;
  /** One entry for each effective target whose metric was measured. */
  targets: TargetProgress[];
}

interface ReadingSources {
  seriesByRecordingId: Record<number, SampleSeries>;
  linksBySerial: Record<string, DeviceLink>;
  now: number;
}

export function getReadingPhase(
  { activity, participant }: Participation,
  linksBySerial: Record<string, DeviceLink>,
  now: number,
): WearerReading['phase'] {
  if (activity.endedAt !== null) return 'ended';

  const { serial, startAt, endAt } = participant.lastAssignment;
  // Before the first packet, the signal timeout runs from the start of the assignment.
  const lastPacketAt = linksBySerial[serial]?.lastPacketAt ?? startAt;
  return endAt === null && hasSignal(lastPacketAt, now) ? 'live' : 'signalLost';
}

export function computeReading(
  participation: Participation,
  { seriesByRecordingId, linksBySerial, now }: ReadingSources,
): WearerReading {
  const { activity, participant } = participation;
  const phase = getReadingPhase(participation, linksBySerial, now);
  const segments = listSegments(activity.recordings, participant.assignments, seriesByRecordingId);
  const totals = computeTotals(segments, getActivityWindow(activity));
  const latestSample = phase === 'live' ? findLatestSample(segments) : null;
  const targets = listEffectiveTargets(activity.targets, participant.athleteId).flatMap(
    (target) => evaluateTarget(target, totals, latestSample) ?? [],
  );
  return { activity, participant, phase, totals, latestSample, targets };
}
