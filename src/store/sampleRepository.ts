import { addSample, buildSeries } from '../lib/sampleSeries';
import type { StartedRecording } from '../types/recording';
import type { LiveSample } from '../types/sample';
import type { Logger } from '../types/services/platform';
import type { SampleStore } from './sampleStore';

export interface SampleLease {
  /** Resolves true once every series is in the sample store, or false if a read failed. */
  loaded: Promise<boolean>;
  release: () => void;
}

export interface SampleRepository {
  /** Adds `sample` to the sample store and the recording's file. Ignores a duplicate `ts`. */
  appendSample: (recording: StartedRecording, sample: LiveSample) => void;
  /** Loads the recordings into the sample store and keeps them there until every lease is released. */
  acquireLease: (recordings: StartedRecording[]) => SampleLease;
  /** Reads a leased recording again, after its download has completed. */
  reloadRecording: (recording: StartedRecording) => Promise<void>;
}

interface SampleRepositoryOptions {
  sampleStore: SampleStore;
  logger: Logger;
  readSamples: (recording: StartedRecording) => Promise<LiveSample[]>;
  writeSample: (recording: StartedRecording, sample: LiveSample) => void;
}

interface CacheEntry {
  leaseCount: number;
  /** Null before the first read and after a failed one. */
  loaded: Promise<boolean> | null;
}

export function createSampleRepository({
  sampleStore,
  logger,
  readSamples,
  writeSample,
}: SampleRepositoryOptions): SampleRepository {
  const { setSeries, removeSeries } = sampleStore.getState();
  const entries = new Map<number, CacheEntry>();

  function getSeries(recordingId: number) {
    return sampleStore.getState().seriesByRecordingId[recordingId] ?? buildSeries([]);
  }

  async function loadRecording(recording: StartedRecording, entry: CacheEntry): Promise<boolean> {
    try {
      const storedSamples = await readSamples(recording);
      // Samples that arrived during the read, or that are not yet saved, exist only in memory.
      const samples = storedSamples.concat(getSeries(recording.id).samples);
      if (entry.leaseCount > 0) setSeries(recording.id, buildSeries(samples));
      return true;
    } catch (error) {
      logger.logError(`Reading the samples of recording ${recording.id} failed`, error);
      entry.loaded = null;
      return false;
    }
  }

  function retainRecording(recording: StartedRecording): Promise<boolean> {
    const entry = entries.get(recording.id) ?? { leaseCount: 0, loaded: null };
    entries.set(recording.id, entry);
    entry.leaseCount += 1;
    entry.loaded ??= loadRecording(recording, entry);
    return entry.loaded;
  }

  function releaseRecording({ id }: StartedRecording): void {
    const entry = entries.get(id);
    if (!entry) return;
    entry.leaseCount -= 1;
    if (entry.leaseCount > 0) return;
    entries.delete(id);
    removeSeries(id);
  }

  return {
    appendSample(recording, sample) {
      const series = getSeries(recording.id);
      const updatedSeries = addSample(series, sample);
      if (updatedSeries === series) return;
      writeSample(recording, sample);
      setSeries(recording.id, updatedSeries);
    },
    acquireLease(recordings) {
      const results = Promise.all(recordings.map(retainRecording));
      return {
        loaded: results.then((areLoaded) => areLoaded.every(Boolean)),
        // Asynchronous, so that a lease that is replaced in the same tick evicts nothing.
        release: () => void results.then(() => recordings.forEach(releaseRecording)),
      };
    },
    async reloadRecording(recording) {
      const entry = entries.get(recording.id);
      if (!entry) return;
      entry.loaded = loadRecording(recording, entry);
      await entry.loaded;
    },
  };
}
