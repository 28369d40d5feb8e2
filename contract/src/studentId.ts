import { z } from 'zod';
import { studentSchema } from './accounts';

export const idHolderSchema = studentSchema.pick({
  studentNo: true,
  fullName: true,
  faculty: true,
  group: true,
});

/** All that the phone needs to show the card with no network. */
export const idCardSchema = idHolderSchema.extend({
  /** A small JPEG as a data address. */
  photo: z.string().nullable(),
  /** Names the student and the session to which the key was given. */
  serial: z.string(),
  key: z.string(),
});
export type IdCard = z.infer<typeof idCardSchema>;
