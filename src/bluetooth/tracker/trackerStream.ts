import { findIndexAfter } from '../../lib/sampleSeries';
import type { AccountData } from '../../store/accountData';
import type { StartedRecording } from '../../types/recording';
import type { LiveSample } from '../../types/sample';
import type { BluetoothConnection } from '../../types/services/bluetooth';
import type { Unsubscribe } from '../../types/services/platform';
import type { StreamListener } from '../deviceDriver';
import { getRecordedSamples } from '../recording/deviceRecordings';
import { decodeLivePacket, type LivePacket } from './livePacket';
import { LIVE_CHARACTERISTIC } from './protocol';
import { createSampleFilter, isPlausibleSuccessor } from './sampleFilter';
import type { TrackerClient } from './trackerClient';

const PACKET_INTERVAL_MS = 1_000;

interface StreamOptions {
  account: AccountData;
  connection: BluetoothConnection;
  tracker: TrackerClient;
  recording: StartedRecording;
}

/**
 * Delivers the plausible live packets of `recording`. A packet carries no recording id, so one that
 * skips ahead is either the first after a gap or a stale or corrupt one. The device's own elapsed
 * time decides between them, which keeps the phone's clock out of the decision.
 */
export function streamTrackerSamples(
  { account, connection, tracker, recording }: StreamOptions,
  listener: StreamListener,
): Unsubscribe {
  const { logger } = account.services;
  const { id, serial, startedAt } = recording;
  const filterSample = createSampleFilter(startedAt, getRecordedSamples(account, id).at(-1));
  let unconfirmedPackets: LivePacket[] = [];
  let isStopped = false;

  function getLatestTs(): number {
    return getRecordedSamples(account, id).at(-1)?.ts ?? startedAt;
  }

  function deliverLateSample(sample: LiveSample): void {
    const samples = getRecordedSamples(account, id);
    const nextIndex = findIndexAfter(samples, sample.ts);
    const nextSample = samples[nextIndex];
    const fitsGap =
      nextSample !== undefined &&
      isPlausibleSuccessor(samples[nextIndex - 1], sample, startedAt) &&
      isPlausibleSuccessor(sample, nextSample, startedAt);
    if (fitsGap) listener.onSample(sample);
  }

  function deliverPacket({ sample, health }: LivePacket): void {
    if (sample.ts <= getLatestTs()) return deliverLateSample(sample);

    const acceptedSample = filterSample(sample);
    if (!acceptedSample) return;
    listener.onSample(acceptedSample);
    listener.onPacket(health);
  }

  async function confirmPackets(): Promise<void> {
    try {
      const { recordingId, elapsedMs } = await tracker.getStatus();
      if (isStopped || recordingId !== id) return;
      for (const packet of unconfirmedPackets) {
        const maxTs = Math.max(startedAt + elapsedMs, getLatestTs() + PACKET_INTERVAL_MS);
        if (packet.sample.ts <= maxTs) deliverPacket(packet);
      }
    } catch (error) {
      if (!isStopped) logger.logError(`Reading the elapsed time of ${serial} failed`, error);
    } finally {
      unconfirmedPackets = [];
    }
  }

  function handlePacket(packet: LivePacket): void {
    if (packet.sample.ts <= getLatestTs() + PACKET_INTERVAL_MS) return deliverPacket(packet);
    unconfirmedPackets.push(packet);
    if (unconfirmedPackets.length === 1) void confirmPackets();
  }

  const unsubscribe = connection.onNotification(LIVE_CHARACTERISTIC, (bytes) => {
    try {
      handlePacket(decodeLivePacket(bytes, startedAt));
    } catch (error) {
      logger.logError(`Discarded a live packet of ${serial}`, error);
    }
  });
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
