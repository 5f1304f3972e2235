import pLimit from 'p-limit';

import { isLiveHere } from '../../lib/activities';
import type { AccountData } from '../../store/accountData';
import type { StartedRecording } from '../../types/recording';
import type { Unsubscribe } from '../../types/services/platform';
import type { ConnectionPool } from '../connection/connectionPool';
import type { DeviceRegistry } from '../connection/deviceRegistry';
import type { DeviceHealth, DeviceSession } from '../deviceDriver';
import { addLink, findLink, removeLink, setLinkStatus, updateLink } from './deviceLinks';
import {
  getUnstoppedRecordingId,
  listUnstoppedRecordings,
  markRecordingStopped,
} from './deviceRecordings';

const RECONCILE_RETRY_DELAY_MS = 3_000;
/** How long a device without an open assignment is waited for, to stop its recording. */
const UNASSIGNED_TIMEOUT_MS = 120_000;
/** Longer than the scan's stop delay, so that an abandoned attempt's scan triggers no new attempt. */
const ABANDONED_COOLDOWN_MS = 15_000;
/** A device that leaves a live activity keeps recording until the packet for its last second. */
const LAST_PACKET_DELAY_MS = 1_200;

export interface RecorderDependencies {
  account: AccountData;
  pool: ConnectionPool;
  registry: DeviceRegistry;
}

export type DeviceRecorder = ReturnType<typeof createDeviceRecorder>;

/** Keeps one device's connection, recording and link consistent with its open assignment. */
export function createDeviceRecorder(
  { account, pool, registry }: RecorderDependencies,
  serial: string,
) {
  const { clock, logger } = account.services;
  const runExclusive = pLimit(1);
  let assignedActivityId: string | null = null;
  let canTakeOver = false;
  let abandonedAt = -Infinity;
  let releaseLease: Unsubscribe | null = null;
  let stream: { recordingId: number; unsubscribe: Unsubscribe } | null = null;
  let reconcileTimer: ReturnType<typeof setTimeout> | undefined;
  let releaseTimer: ReturnType<typeof setTimeout> | undefined;

  function isActivityLive(activityId: string): boolean {
    const activity = account.stores.activities.getState().activitiesById[activityId];
    return activity !== undefined && isLiveHere(activity, account.installationId);
  }

  function retainConnection(): void {
    clearTimeout(releaseTimer);
    releaseLease ??= pool.acquireLease(serial);
    if (assignedActivityId === null)
      releaseTimer = setTimeout(abandonConnection, UNASSIGNED_TIMEOUT_MS);
  }

  function releaseConnection(): void {
    clearTimeout(releaseTimer);
    releaseLease?.();
    releaseLease = null;
  }

  function abandonConnection(): void {
    abandonedAt = clock.getTime();
    releaseConnection();
  }

  function handlePacket(health: DeviceHealth): void {
    const knownBatteryPct = registry.findDevice(serial)?.batteryPct ?? null;
    const batteryPct = health.batteryPct ?? knownBatteryPct;
    if (batteryPct !== knownBatteryPct) registry.reportReadings(serial, { batteryPct });
    updateLink(account, serial, { ...health, batteryPct, lastPacketAt: clock.getTime() });
  }

  function stopStream(): void {
    stream?.unsubscribe();
    stream = null;
  }

  function startStream(session: DeviceSession, recording: StartedRecording): void {
    setLinkStatus(account, serial, 'connected');
    if (stream?.recordingId === recording.id) return;
    stopStream();
    const unsubscribe = session.streamSamples(recording, {
      onPacket: handlePacket,
      onSample(sample) {
        if (isActivityLive(recording.activityId)) account.samples.appendSample(recording, sample);
      },
    });
    stream = { recordingId: recording.id, unsubscribe };
  }

  async function reconcileSession(): Promise<void> {
    const { session } = pool.getState(serial);
    if (!session) return;
    const isSessionOpen = () => pool.getState(serial).session === session;

    try {
      const outcome = await session.reconcileRecording({ canTakeOver });
      if (!isSessionOpen()) return;
      if (outcome === 'busy') {
        stopStream();
        setLinkStatus(account, serial, 'busy');
        scheduleReconciliation(RECONCILE_RETRY_DELAY_MS);
      } else if (outcome) {
        canTakeOver = false;
        startStream(session, outcome);
      } else {
        stopStream();
        if (assignedActivityId === null) releaseConnection();
      }
    } catch (error) {
      // After a disconnect, the next connection reconciles again.
      if (!isSessionOpen()) return;
      logger.logError(`Reconciling the recording of ${serial} failed`, error);
      scheduleReconciliation(RECONCILE_RETRY_DELAY_MS);
    }
  }

  /** No effect while disconnected. Never rejects. */
  function reconcileRecording(): Promise<void> {
    clearTimeout(reconcileTimer);
    return runExclusive(reconcileSession);
  }

  function scheduleReconciliation(delayMs: number): void {
    clearTimeout(reconcileTimer);
    reconcileTimer = setTimeout(() => void reconcileRecording(), delayMs);
  }

  function leaveActivity(activityId: string): void {
    // A standard sensor's recording exists only on the phone, so it stops without a connection.
    listUnstoppedRecordings(account, serial)
      .filter(({ deviceKind }) => deviceKind === 'standardSensor')
      .forEach((recording) => markRecordingStopped(account, recording));
    if (assignedActivityId !== null) return;

    removeLink(account, serial);
    if (getUnstoppedRecordingId(account, serial) === undefined && !stream)
      return releaseConnection();
    retainConnection();
    if (isActivityLive(activityId) && pool.getState(serial).session?.tracker) {
      scheduleReconciliation(LAST_PACKET_DELAY_MS);
    } else {
      void reconcileRecording();
    }
  }

  return {
    reconcileRecording,
    /** `activityId` is null for a device without an open assignment. */
    setActivity: (activityId: string | null): void => {
      const previousActivityId = assignedActivityId;
      if (activityId === previousActivityId) return;
      assignedActivityId = activityId;
      canTakeOver = false;
      if (previousActivityId !== null) leaveActivity(previousActivityId);
      if (activityId === null) return;

      addLink(account, serial, registry.findDevice(serial)?.batteryPct ?? null);
      retainConnection();
      void reconcileRecording();
    },
    /** Connects a device without an open assignment for one reconciliation. */
    connectOnce: (): void => {
      if (Math.abs(clock.getTime() - abandonedAt) < ABANDONED_COOLDOWN_MS) return;
      if (!releaseLease && !pool.getState(serial).session) retainConnection();
    },
    handleConnectionChange: (): void => {
      const { session, isRefused } = pool.getState(serial);
      stopStream();
      setLinkStatus(account, serial, isRefused ? 'connectionLimit' : 'connecting');
      if (session) void reconcileRecording();
    },
    takeOverDevice: (): void => {
      if (findLink(account, serial)?.status !== 'busy') return;
      canTakeOver = true;
      setLinkStatus(account, serial, 'connecting');
      void reconcileRecording();
    },
    dispose: (): void => {
      clearTimeout(reconcileTimer);
      stopStream();
      releaseConnection();
    },
  };
}
