import { attendanceRead, semesterAttendanceRead } from '@/store/reads/attendance';
import { useCachedRead } from './useCachedRead';

/** A semester's attendance. The current one comes from its one copy, whether named or not. */
export function useAttendance(semester?: number | string) {
  const current = useCachedRead(attendanceRead);
  const wanted = Number(semester);
  const isOther = wanted > 0 && current.data !== undefined && current.data.semester !== wanted;
  const other = useCachedRead(isOther ? semesterAttendanceRead(wanted) : null);
  return { read: isOther ? other : current, current: current.data };
}
