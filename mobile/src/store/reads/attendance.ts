import { attendanceSchema, type Attendance } from '@portal/contract/attendance';
import type { Read } from '../copies';

/** The current semester. */
export const attendanceRead: Read<Attendance> = {
  path: '/attendance',
  schema: attendanceSchema,
  topic: 'attendance',
};

export const semesterAttendanceRead = (semester: number): Read<Attendance> => ({
  ...attendanceRead,
  path: `/attendance?semester=${semester}`,
});
