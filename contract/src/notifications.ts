import { z } from 'zod';
import { idSchema, instantSchema } from './common';

export const notificationSchema = z.object({
  id: idSchema,
  type: z.string(),
  title: z.string(),
  body: z.string(),
  targetRoute: z.string(),
  read: z.boolean(),
  createdAt: instantSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationPageSchema = z.object({
  notifications: z.array(notificationSchema),
  unread: z.number().int(),
  /** Pass as `before` for the next page; null on the last. */
  next: z.string().nullable(),
});
export type NotificationPage = z.infer<typeof notificationPageSchema>;

export const markReadSchema = z.union([
  z.object({ ids: z.array(idSchema).min(1).max(200) }),
  z.object({ upTo: idSchema }),
]);
