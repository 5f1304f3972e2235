import { listAssignedRecordings } from '../lib/segments';
import type { AccountData } from '../store/accountData';
import type { SampleLease } from '../store/sampleRepository';
import type { WatchSnapshot } from '../types/watchSnapshot';
import { createCrossingQueue } from './crossingQueue';
import { buildWatchSnapshot, type SnapshotInput } from './watchSnapshot';
import { findWearer, type Participation, type Wearer } from './wearer';
import { computeReading, getReadingPhase, type WearerReading } from './wearerReading';

interface SnapshotSource {
  /** Finds the wearer again. Returns true if the athlete or their activity changed. */
  updateWearer: () => boolean;
  /** True if the signal was lost or restored since the last snapshot. Takes constant time. */
  hasPhaseChanged: (now: number) => boolean;
  buildNextSnapshot: () => WatchSnapshot;
  buildUnlinkedSnapshot: () => WatchSnapshot;
  acknowledgeAlert: (alertId: number) => void;
  dispose: () => void;
}

/** Builds the snapshots of one launch from the account's stores. */
export function createSnapshotSource(account: AccountData): SnapshotSource {
  const { installationId, samples, services, stores } = account;
  const launchId = services.ids.createUuid();
  const crossings = createCrossingQueue();
  let sequenceNumber = 0;
  let previousWatchAthleteId: string | null = null;
  let wearer: Wearer | null = null;
  let reading: WearerReading | undefined;
  /** Keeps the wearer's samples in memory after the activity ends, for the final totals. */
  let lease: SampleLease | null = null;

  function leaseSamples({ activity, participant }: Participation): SampleLease {
    return samples.acquireLease(
      listAssignedRecordings(activity.recordings, participant.assignments),
    );
  }

  function getNextInput(): SnapshotInput {
    const { units, watchMetrics } = stores.settings.getState().settings;
    sequenceNumber += 1;
    return {
      launchId,
      sequenceNumber,
      now: services.clock.getTime(),
      format: { units, locale: services.locale },
      metrics: watchMetrics,
    };
  }

  return {
    updateWearer() {
      const { watchAthleteId } = stores.settings.getState().settings;
      const previousWearer = wearer;
      wearer = findWearer({
        watchAthleteId,
        installationId,
        activitiesById: stores.activities.getState().activitiesById,
        athletesById: stores.athletes.getState().athletesById,
        previousWearer: watchAthleteId === previousWatchAthleteId ? previousWearer : null,
      });
      previousWatchAthleteId = watchAthleteId;
      lease?.release();
      lease = wearer?.participation ? leaseSamples(wearer.participation) : null;
      return (
        wearer?.athlete !== previousWearer?.athlete ||
        wearer?.participation?.activity !== previousWearer?.participation?.activity
      );
    },
    hasPhaseChanged(now) {
      if (!reading) return false;
      const { linksBySerial } = stores.bluetooth.getState();
      return getReadingPhase(reading, linksBySerial, now) !== reading.phase;
    },
    buildNextSnapshot() {
      const input = getNextInput();
      const { seriesByRecordingId } = stores.samples.getState();
      const { linksBySerial } = stores.bluetooth.getState();
      const sources = { seriesByRecordingId, linksBySerial, now: input.now };
      reading = wearer?.participation ? computeReading(wearer.participation, sources) : undefined;
      const crossing = crossings.recordReading(reading, input.now);
      return buildWatchSnapshot({ ...input, athleteName: wearer?.athlete.name, reading, crossing });
    },
    buildUnlinkedSnapshot: () => buildWatchSnapshot(getNextInput()),
    acknowledgeAlert: crossings.acknowledgeCrossing,
    dispose: () => lease?.release(),
  };
}
