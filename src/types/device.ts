import { z } from 'zod';

export const deviceKindSchema = z.enum(['tracker', 'standardSensor']);
export type DeviceKind = z.infer<typeof deviceKindSchema>;

export const deviceSchema = z.object({
  /** `LL-1041` for a tracker; the bleId for a standard sensor. */
  serial: z.string(),
  kind: deviceKindSchema,
  /** The label that users see: a tracker's serial or a standard sensor's advertised name. */
  name: z.string(),
  bleId: z.string(),
  firmware: z.string().nullable(),
  batteryPct: z.number().nullable(),
  lastSeenAt: z.number(),
  mappedAthleteId: z.string().nullable(),
  /** The recording that this phone started on a tracker, until it stops. Outlives its activity. */
  unstoppedRecordingId: z.number().optional(),
});
export type Device = z.infer<typeof deviceSchema>;

/** A device that is advertising or connected. */
export interface NearbyDevice extends Omit<Device, 'mappedAthleteId' | 'unstoppedRecordingId'> {
  rssiDbm: number | null;
}

/** The connection to a device in a live activity. */
export interface DeviceLink {
  /**
   * `busy`: the device is recording for another phone.
   * `connectionLimit`: the device is advertising but connection attempts keep failing.
   */
  status: 'connecting' | 'connected' | 'busy' | 'connectionLimit';
  /** Phone time of the last valid packet since the app launched. */
  lastPacketAt: number | null;
  batteryPct: number | null;
  /** Null for a device without GPS, and before the first packet. */
  hasGpsFix: boolean | null;
  isStorageFull: boolean;
}
