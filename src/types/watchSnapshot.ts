import { z } from 'zod';

// watch-apps/watchos/Snapshot.swift declares the same types. Change both, and increase the version.
export const WATCH_SNAPSHOT_VERSION = 1;

export const WATCH_METRIC_COUNT = 3;

const watchMetricSchema = z.object({
  label: z.string(),
  valueText: z.string(),
  unit: z.string(),
  target: z
    .object({
      progressPct: z.number().min(0).max(100),
      status: z.enum(['inProgress', 'met', 'withinLimit', 'exceeded']),
      statusText: z.string(),
    })
    .optional(),
});
export type WatchMetric = z.infer<typeof watchMetricSchema>;

/** A target that was met or a limit that was exceeded, on any metric. */
const watchAlertSchema = z.object({
  /** Increases with each alert of a `launchId`. */
  id: z.int(),
  status: z.enum(['met', 'exceeded']),
  statusText: z.string(),
  label: z.string(),
  targetText: z.string(),
});
export type WatchAlert = z.infer<typeof watchAlertSchema>;

/** Everything that a watch displays, formatted by the phone. Text that does not apply is empty. */
export const watchSnapshotSchema = z.object({
  version: z.literal(WATCH_SNAPSHOT_VERSION),
  launchId: z.string(),
  sequenceNumber: z.int(),
  phase: z.enum(['unlinked', 'idle', 'live', 'signalLost', 'ended']),
  /** Replaces the period in the `signalLost` and `ended` phases. */
  phaseText: z.string(),
  athleteName: z.string(),
  /** The open period and its clock; between periods, the activity and its clock. */
  periodName: z.string(),
  periodClockText: z.string(),
  updatedAtText: z.string(),
  metrics: z.array(watchMetricSchema).max(WATCH_METRIC_COUNT),
  alert: watchAlertSchema.optional(),
});
export type WatchSnapshot = z.infer<typeof watchSnapshotSchema>;

/** True for the phases in which the phone sends a snapshot every second. */
export function isActivityPhase(phase: WatchSnapshot['phase']): boolean {
  return phase === 'live' || phase === 'signalLost';
}
