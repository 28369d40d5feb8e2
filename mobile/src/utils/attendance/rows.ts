import {
  excuseCovers,
  type Attendance,
  type AttendanceRecord,
  type Excuse,
  type ExcuseScope,
  type HeldLesson,
  type SubjectAttendance,
} from '@portal/contract/attendance';
import type { Day } from '@portal/contract/time';

export type RowState = 'present' | 'late' | 'excused' | 'unexcused' | 'waiting' | 'unmarked';

/** A past lesson, with all that bears on it. */
export interface LessonRow extends HeldLesson, Partial<Omit<AttendanceRecord, keyof HeldLesson>> {
  state: RowState;
  subjectName: string;
  excuse: Excuse | undefined;
}

export const ROW_FILTERS = {
  all: () => true,
  absent: ({ status }: LessonRow) => status === 'absent',
  late: ({ status }: LessonRow) => status === 'late',
  unmarked: ({ state }: LessonRow) => state === 'unmarked',
};
export type RowFilter = keyof typeof ROW_FILTERS;

function stateOf({ status, excused }: Partial<AttendanceRecord>, excuse?: Excuse): RowState {
  if (status !== 'absent') return status ?? 'unmarked';
  if (excused) return 'excused';
  return excuse?.state === 'waiting' ? 'waiting' : 'unexcused';
}

/** Newest first. */
export function rowsOf(attendance: Attendance, subjects = attendance.subjects): LessonRow[] {
  return subjects
    .flatMap(({ subjectName, records, unmarked }) =>
      [...records, ...unmarked].map((lesson) => {
        const excuse = attendance.excuses.find(({ id }) => id === lesson.excuseId);
        return { ...lesson, subjectName, excuse, state: stateOf(lesson, excuse) };
      }),
    )
    .sort((a, b) => (a.start < b.start ? 1 : -1));
}

export const subjectWithId = (attendance: Attendance, id: string): SubjectAttendance | undefined =>
  attendance.subjects.find((each) => each.subjectId === id || each.formerSubjectIds.includes(id));

const indexes = new WeakMap<Attendance, Map<string, LessonRow>>();

/** Built once for each copy, however many timetable rows ask. */
export function rowOfLesson(attendance: Attendance, lessonId: string): LessonRow | undefined {
  const index =
    indexes.get(attendance) ?? new Map(rowsOf(attendance).map((row) => [row.lessonId, row]));
  indexes.set(attendance, index);
  return index.get(lessonId);
}

export const coveringOf = <Scope extends ExcuseScope>(
  scopes: readonly Scope[],
  { lessonId }: LessonRow,
  day: Day,
): Scope | undefined => scopes.find((scope) => excuseCovers(scope, lessonId, day));
