import { z } from 'zod';
import { idSchema, instantSchema } from './common';

export const announcementSchema = z.object({
  id: idSchema,
  title: z.string(),
  body: z.string(),
  createdAt: instantSchema,
});
export type Announcement = z.infer<typeof announcementSchema>;
