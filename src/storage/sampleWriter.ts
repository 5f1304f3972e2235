import type { StartedRecording } from '../types/recording';
import type { LiveSample } from '../types/sample';
import type { Services } from '../types/services';
import { getSampleFilePath } from './paths';
import { appendToSampleFile } from './sampleFile';
import { WRITE_RETRY_DELAY_MS } from './writeQueue';

interface SampleWriterOptions extends Pick<Services, 'files' | 'logger'> {
  ownerId: string;
  isActivityDeleted: (activityId: string) => boolean;
  onBacklogChange: (hasBacklog: boolean) => void;
}

/** Writes each sample on arrival. After a failed write, buffers samples and retries. */
export function createSampleWriter({
  files,
  logger,
  ownerId,
  isActivityDeleted,
  onBacklogChange,
}: SampleWriterOptions) {
  const backlog = new Map<number, { recording: StartedRecording; samples: LiveSample[] }>();
  let retryTimer: ReturnType<typeof setInterval> | undefined;

  function tryAppend(recording: StartedRecording, samples: LiveSample[]): boolean {
    const path = getSampleFilePath(ownerId, recording);
    try {
      appendToSampleFile(files, path, recording.startedAt, samples);
      return true;
    } catch (error) {
      logger.logError(`Appending ${samples.length} samples to ${path} failed`, error);
      return false;
    }
  }

  function flushBacklog(): void {
    for (const { recording, samples } of backlog.values()) {
      if (isActivityDeleted(recording.activityId) || tryAppend(recording, samples)) {
        backlog.delete(recording.id);
      }
    }
    if (backlog.size > 0) return;
    clearInterval(retryTimer);
    onBacklogChange(false);
  }

  function writeSample(recording: StartedRecording, sample: LiveSample): void {
    if (backlog.size === 0) {
      if (tryAppend(recording, [sample])) return;
      retryTimer = setInterval(flushBacklog, WRITE_RETRY_DELAY_MS);
      onBacklogChange(true);
    }
    const entry = backlog.get(recording.id) ?? { recording, samples: [] };
    entry.samples.push(sample);
    backlog.set(recording.id, entry);
  }

  function listUnsavedSamples(recordingId: number): LiveSample[] {
    return [...(backlog.get(recordingId)?.samples ?? [])];
  }

  function dispose(): void {
    flushBacklog();
    clearInterval(retryTimer);
  }

  return { writeSample, listUnsavedSamples, dispose };
}
