import type { Topic } from '@portal/contract/live';
import { tellStudents } from '../live';
import { isAnyOf } from '../platform/database/queries';
import type { Tx } from '../platform/database/types';
import { defineEvent } from '../platform/events';
import type { Portal } from '../platform/portal';
import { STUDENTS_CHANGED } from './students';
import { enrolments, type Subject } from './tables';

/** Its keys are the ids of groups whose semesters or subjects changed. */
export const GROUPS_CHANGED = 'groups';

/** These groups' semesters have become known, or their dates have changed. */
export const semestersChanged = defineEvent<{ groupIds: string[] }>('semesters changed');

/**
 * Every row that refers to `from` is about to move to `into`. A feature whose rows would then
 * collide settles that here; a collision left over refuses the merge.
 */
export const subjectsMerging = defineEvent<{ from: Subject; into: Subject }>('subjects merging');

const TOPICS_WITH_SUBJECTS: Topic[] = [
  'timetable',
  'attendance',
  'study',
  'grades',
  'assignments',
  'chat',
  'exams',
  'retakes',
];

export async function announceEnrolments(portal: Portal, tx: Tx, studentIds: readonly string[]) {
  await portal.signals.send(tx, STUDENTS_CHANGED, studentIds);
  await tellStudents(portal, tx, studentIds, ...TOPICS_WITH_SUBJECTS);
}

export async function announceGroups(portal: Portal, tx: Tx, changed: readonly string[]) {
  const groupIds = [...new Set(changed)];
  if (groupIds.length === 0) return;
  const around = await tx
    .selectDistinct({ id: enrolments.studentId })
    .from(enrolments)
    .where(isAnyOf(enrolments.groupId, groupIds));
  await portal.signals.send(tx, GROUPS_CHANGED, groupIds);
  // An enrolment carries its subject's name and semester, so the students' copies are stale too.
  await announceEnrolments(
    portal,
    tx,
    around.map(({ id }) => id),
  );
}
