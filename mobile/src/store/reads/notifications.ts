import type { Locale } from '@portal/contract/common';
import { notificationPageSchema, type NotificationPage } from '@portal/contract/notifications';
import type { Read } from '../copies';

export const notificationsRead = (locale: Locale): Read<NotificationPage> => ({
  path: `/notifications?locale=${locale}`,
  schema: notificationPageSchema,
  topic: 'notifications',
});
