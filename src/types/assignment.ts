import { z } from 'zod';

/** The interval in which one athlete wore one device. Never leaves the phone. */
export const assignmentSchema = z.object({
  serial: z.string(),
  /** A copy of `Device.name`, which outlives a forgotten device. */
  deviceName: z.string(),
  athleteId: z.string().nullable(),
  startAt: z.number(),
  endAt: z.number().nullable(),
});
export type Assignment = z.infer<typeof assignmentSchema>;

/** An athlete in an activity, or a device that took part without an athlete. */
export interface Participant {
  /** The athlete id, or the serial of an unassigned device. */
  key: string;
  athleteId: string | null;
  /** In order of `startAt`. */
  assignments: Assignment[];
  /** Open (`endAt` is null) while the participant wears a device. */
  lastAssignment: Assignment;
}
