import type { PreviousValues } from '@portal/contract/timetable';
import { newId } from '../platform/database/columns';
import { VALUE_FIELDS, type LessonValues, type StoredLesson } from './tables';

const NOTED_FIELDS = ['start', 'end', 'room', 'building', 'teacherName'] as const;

export const sameValues = (one: LessonValues, other: LessonValues): boolean =>
  VALUE_FIELDS.every((field) => one[field] === other[field]);

/** Whether students would see no difference between the two. */
export const looksTheSame = (one: StoredLesson, other: StoredLesson): boolean =>
  sameValues(one, other) &&
  one.subjectId === other.subjectId &&
  one.subgroup === other.subgroup &&
  one.studentIds?.join() === other.studentIds?.join();

/** The status that a lesson has when no holiday is counted. */
export const ownStatus = (lesson: StoredLesson) =>
  lesson.cancelledByHoliday ? 'scheduled' : lesson.status;

export const statusOn = (isHoliday: boolean, status: LessonValues['status']) => ({
  status: isHoliday ? ('cancelled' as const) : status,
  cancelledByHoliday: isHoliday && status === 'scheduled',
});

type NewLesson = LessonValues &
  Pick<StoredLesson, 'groupId' | 'subjectId'> &
  Partial<Omit<StoredLesson, 'id'>>;

export const newLesson = (fields: NewLesson): StoredLesson => ({
  id: newId(),
  subgroup: null,
  cancelledByHoliday: false,
  previous: null,
  change: null,
  revision: 0,
  sourceId: null,
  sourceKind: null,
  source: null,
  semesterInferred: false,
  examId: null,
  studentIds: null,
  ...fields,
});

/** The first published values that no longer hold: undoing a change leaves no note of it. */
function previousValues(before: StoredLesson, after: StoredLesson): PreviousValues | null {
  const replaced = NOTED_FIELDS.flatMap((field) => {
    const original = before.previous?.[field] ?? before[field];
    return original && original !== after[field] ? [[field, original] as const] : [];
  });
  return replaced.length > 0 ? Object.fromEntries(replaced) : null;
}

/** The lesson with these fields changed, and with its notes of what it was. */
export function revise(before: StoredLesson, fields: Partial<StoredLesson>): StoredLesson {
  const after = { ...before, ...fields };
  if (looksTheSame(before, after)) return after;
  const whenHeld = before.status === 'cancelled' ? 'restored' : before.change;
  return {
    ...after,
    previous: previousValues(before, after),
    change: after.status === 'cancelled' ? null : whenHeld,
    revision: before.revision + 1,
  };
}
