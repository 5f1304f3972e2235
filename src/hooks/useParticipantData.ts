import { useSyncExternalStore } from 'react';

import { getActivityWindow } from '../lib/activities';
import { getSignalState, hasSignal, type SignalState } from '../lib/deviceHealth';
import { getWearerLabel } from '../lib/participants';
import { findLatestSample } from '../lib/segments';
import { computeTotals } from '../lib/totals';
import type { Activity } from '../types/activity';
import type { Participant } from '../types/assignment';
import type { DeviceLink } from '../types/device';
import type { LiveSample, SampleSegment, Totals } from '../types/sample';
import { useAccount } from './useAccount';
import { subscribeToClock } from './useActivityTime';
import { useAthletesById } from './useAthletes';
import { useDeviceLink } from './useDevices';
import { useSegments } from './useSamples';

export interface ParticipantData {
  name: string;
  jerseyNumber: number | null;
  segments: SampleSegment[];
  activityTotals: Totals;
  /** Null once the participant wears no device. */
  latestSample: LiveSample | null;
  link: DeviceLink | undefined;
  signalState: SignalState;
  /** Whole seconds since the last packet while the signal is lost, otherwise null. */
  signalAgeS: number | null;
}

/** Causes no render while packets arrive in time. */
function useSignalAgeS(lastPacketAt: number | null): number | null {
  const { clock } = useAccount().services;
  return useSyncExternalStore(subscribeToClock, () => {
    const now = clock.getTime();
    return lastPacketAt === null || hasSignal(lastPacketAt, now)
      ? null
      : Math.floor((now - lastPacketAt) / 1000);
  });
}

/** The time of the current device's last stored sample, which outlives an app restart. */
function findLastRecordedAt(segments: SampleSegment[]): number | null {
  const segment = segments.at(-1);
  if (segment?.endAt !== null) return null;
  const lastRecordedAt = segment.series.samples.at(-1)?.ts ?? segment.recording.startedAt;
  return segment.recording.stoppedAt === null || lastRecordedAt >= segment.startAt
    ? lastRecordedAt
    : null;
}

export function useParticipantData(activity: Activity, participant: Participant): ParticipantData {
  const { lastAssignment } = participant;
  const isActive = lastAssignment.endAt === null;
  const segments = useSegments(activity, participant);
  const deviceLink = useDeviceLink(lastAssignment.serial);
  const link = isActive ? deviceLink : undefined;
  const lastPacketAt = link?.lastPacketAt ?? findLastRecordedAt(segments);
  const signalAgeS = useSignalAgeS(lastPacketAt);

  return {
    ...getWearerLabel(lastAssignment, useAthletesById()),
    segments,
    activityTotals: computeTotals(segments, getActivityWindow(activity)),
    latestSample: isActive ? findLatestSample(segments) : null,
    link,
    signalState: isActive ? getSignalState(link, signalAgeS !== null) : 'inactive',
    signalAgeS,
  };
}
