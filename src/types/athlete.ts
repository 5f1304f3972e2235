import { z } from 'zod';

export const athleteSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  jerseyNumber: z.number().nullable(),
  position: z.string().nullable(),
  createdAt: z.number(),
  updatedAt: z.number(),
  deletedAt: z.number().nullable(),
  /** The last server revision that this phone has seen; 0 before the first upload. */
  revision: z.number(),
  /** Fields with local changes that the server has not acknowledged. */
  changedFields: z.array(z.enum(['name', 'jerseyNumber', 'position', 'deletedAt'])),
});
export type Athlete = z.infer<typeof athleteSchema>;
