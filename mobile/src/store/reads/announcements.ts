import { announcementSchema, type Announcement } from '@portal/contract/announcements';
import type { Locale } from '@portal/contract/common';
import type { Read } from '../copies';

export const announcementRead = (id: string, locale: Locale): Read<Announcement> => ({
  path: `/announcements/${encodeURIComponent(id)}?locale=${locale}`,
  schema: announcementSchema,
  topic: 'notifications',
});
