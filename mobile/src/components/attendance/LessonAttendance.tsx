import type { Lesson } from '@portal/contract/timetable';

/** On a timetable row: a past lesson's mark, or a warning on a coming lesson of a subject at risk. */
export function LessonAttendance(_props: Readonly<{ lesson: Lesson; onBrand?: boolean }>) {
  return null;
}
