import { timetableSchema, type Timetable } from '@portal/contract/timetable';
import type { Read } from '../copies';

export const timetableRead: Read<Timetable> = {
  path: '/timetable',
  schema: timetableSchema,
  topic: 'timetable',
};
