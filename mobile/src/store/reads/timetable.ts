import {
  calendarFeedSchema,
  timetableSchema,
  type CalendarFeed,
  type Timetable,
} from '@portal/contract/timetable';
import type { Read } from '../copies';

export const timetableRead: Read<Timetable> = {
  path: '/timetable',
  schema: timetableSchema,
  topic: 'timetable',
};

export const calendarFeedRead: Read<CalendarFeed> = {
  path: '/calendar-feed',
  schema: calendarFeedSchema,
  topic: 'profile',
  transient: true,
};
