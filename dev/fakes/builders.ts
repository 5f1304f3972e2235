import { buildEmptyLocalData } from '../../src/lib/localChanges';
import type { Activity } from '../../src/types/activity';
import type { Assignment } from '../../src/types/assignment';
import type { Athlete } from '../../src/types/athlete';
import type { Device } from '../../src/types/device';
import type { Period } from '../../src/types/period';
import type { StartedRecording } from '../../src/types/recording';
import type { LiveSample } from '../../src/types/sample';
import type { Target } from '../../src/types/target';
import { TEST_USER } from './fakeAuth';

export function buildAthlete(fields: Partial<Athlete> = {}): Athlete {
  return {
    id: 'athlete-1',
    ownerId: TEST_USER.id,
    name: 'Amara Okafor',
    jerseyNumber: null,
    position: null,
    createdAt: 0,
    updatedAt: 0,
    deletedAt: null,
    revision: 0,
    changedFields: [],
    ...fields,
  };
}

/** A tracker with the bleId that the simulator gives to its serial. */
export function buildDevice({ serial = 'LL-1041', ...fields }: Partial<Device> = {}): Device {
  return {
    serial,
    kind: 'tracker',
    name: serial,
    bleId: `ble-${serial}`,
    firmware: '1.4.2',
    batteryPct: 90,
    lastSeenAt: 0,
    mappedAthleteId: null,
    ...fields,
  };
}

export function buildActivity(fields: Partial<Activity> = {}): Activity {
  return {
    id: 'activity-1',
    ownerId: TEST_USER.id,
    installationId: 'installation-1',
    name: 'Top-up runs',
    type: 'training',
    startedAt: 0,
    endedAt: 3_600_000,
    deviceSerials: ['LL-1041'],
    deletedAt: null,
    revision: 0,
    changedFields: [],
    cloudState: null,
    isRemovedFromCloud: false,
    highSpeedThresholdMs: 5.5,
    ...buildEmptyLocalData(),
    ...fields,
  };
}

export function buildPeriod({ index = 1, ...fields }: Partial<Period> = {}): Period {
  return {
    id: `period-${index}`,
    activityId: 'activity-1',
    index,
    name: `Period ${index}`,
    startAt: 0,
    endAt: 60_000,
    deletedAt: null,
    revision: 1,
    syncState: 'pending',
    failureReason: null,
    attemptCount: 0,
    ...fields,
  };
}

export function buildAssignment({
  serial = 'LL-1041',
  ...fields
}: Partial<Assignment> = {}): Assignment {
  return { serial, deviceName: serial, athleteId: 'athlete-1', startAt: 0, endAt: null, ...fields };
}

export function buildRecording(fields: Partial<StartedRecording> = {}): StartedRecording {
  return {
    id: 1,
    activityId: 'activity-1',
    serial: 'LL-1041',
    deviceKind: 'tracker',
    startedAt: 0,
    stoppedAt: null,
    ...fields,
  };
}

export function buildSample(fields: Partial<LiveSample> = {}): LiveSample {
  return {
    ts: 1_000,
    speedMs: 0,
    peakSpeedMs: 0,
    hrBpm: null,
    distanceM: 0,
    hsDistanceM: 0,
    playerLoad: 0,
    accelCount: 0,
    ...fields,
  };
}

export function buildTarget(fields: Partial<Target> = {}): Target {
  return {
    id: 'target-1',
    activityId: null,
    athleteId: null,
    metric: 'distance',
    value: 3_000,
    direction: 'min',
    ...fields,
  };
}
