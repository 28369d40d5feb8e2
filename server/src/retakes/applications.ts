import { and, desc, eq, getTableColumns, type Placeholder, type SQL } from 'drizzle-orm';
import type { FailedSubject, Retake } from '@portal/contract/retakes';
import { semesterFinder, studentById, students, subjects } from '../academics';
import { gradesOfStudent } from '../grades';
import { tellStudents } from '../live';
import { isAnyOf, takeTurn } from '../platform/database/queries';
import type { Db, Tx } from '../platform/database/types';
import { conflict, found } from '../platform/errors';
import type { Portal } from '../platform/portal';
import { retakeLapsed } from './events';
import { retakes, type RetakeRecord } from './tables';

export const selectRetakes = (db: Db, where: SQL | undefined) =>
  db
    .select({
      ...getTableColumns(retakes),
      subjectName: subjects.name,
      studentNo: students.studentNo,
    })
    .from(retakes)
    .innerJoin(subjects, eq(subjects.id, retakes.subjectId))
    .innerJoin(students, eq(students.id, retakes.studentId))
    .where(where);
export type Application = Awaited<ReturnType<typeof selectRetakes>>[number];

export const retakeById = async (db: Db, id: string): Promise<Application> =>
  found(await selectRetakes(db, eq(retakes.id, id)), 'application');

export async function changeRetakes(
  portal: Portal,
  tx: Tx,
  where: SQL,
  change: Partial<RetakeRecord>,
): Promise<void> {
  const changed = await tx.update(retakes).set(change).where(where).returning();
  const studentIds = changed.map(({ studentId }) => studentId);
  await tellStudents(portal, tx, studentIds, 'retakes', 'exams');
  for (const { id, studentId, examId, state } of changed) {
    if (examId && state !== 'paid') {
      await portal.events.emit(tx, retakeLapsed, { id, studentId, examId });
    }
  }
}

const isUnderWay = ({ state, examId }: RetakeRecord) =>
  state === 'paid' ? examId === null : state !== 'rejected';

async function currentSemester({ clock }: Portal, db: Db, studentId: string): Promise<number> {
  const { groupId } = await studentById(db, studentId);
  return (await semesterFinder(db, [groupId]))(groupId, clock.today());
}

/** Newest first. */
export const applicationsOf = (db: Db, studentId: string | Placeholder) =>
  selectRetakes(db, eq(retakes.studentId, studentId)).orderBy(desc(retakes.createdAt));

/** A student's failed subjects: those open to apply for, and those that an application takes. */
export async function standingOf(
  portal: Portal,
  db: Db,
  studentId: string,
  applications: readonly Application[],
) {
  const failed = (await gradesOfStudent(db, studentId)).filter((grade) => grade.failed);
  const blocking = applications.filter((each) =>
    failed.some(({ subjectId }) => subjectId === each.subjectId),
  );
  // The semester takes three more queries, and few students' answer depends on it.
  const semester = blocking.every(isUnderWay) ? null : await currentSemester(portal, db, studentId);
  const taken = blocking
    .filter((each) => isUnderWay(each) || each.appliedInSemester === semester)
    .map(({ subjectId }) => subjectId);
  const eligible = failed
    .filter(({ subjectId }) => !taken.includes(subjectId))
    .map(({ subjectId, subject, score }): FailedSubject => ({
      subjectId,
      subjectName: subject.name,
      semester: subject.semester,
      score,
    }));
  return { eligible, taken };
}

/** A refund closes the way to the exam. */
export const showRetake = (application: Application): Retake => ({
  ...application,
  examId: application.state === 'paid' ? application.examId : null,
});

export async function apply(
  portal: Portal,
  tx: Tx,
  wish: Pick<RetakeRecord, 'studentId' | 'subjectId' | 'note'>,
): Promise<Application> {
  const { studentId, subjectId } = wish;
  await takeTurn(tx, `retake ${studentId}`);
  const applications = await applicationsOf(tx, studentId);
  const { eligible, taken } = await standingOf(portal, tx, studentId, applications);
  if (taken.includes(subjectId)) {
    throw conflict('already_applied', 'There is an application for this subject already.');
  }
  if (!eligible.some((subject) => subject.subjectId === subjectId)) {
    throw conflict('not_failed', 'Only a failed subject can be retaken.');
  }
  const appliedInSemester = await currentSemester(portal, tx, studentId);
  const rows = await tx
    .insert(retakes)
    .values({ ...wish, appliedInSemester, createdAt: portal.clock.iso() })
    .returning();
  await tellStudents(portal, tx, [studentId], 'retakes');
  return retakeById(tx, found(rows, 'application').id);
}

/** The applications that may sit a retake exam in the subject. */
export const paidRetakes = (db: Db, subjectId: string) =>
  db
    .select({ id: retakes.id, studentId: retakes.studentId, examId: retakes.examId })
    .from(retakes)
    .where(and(eq(retakes.subjectId, subjectId), eq(retakes.state, 'paid')))
    .orderBy(retakes.createdAt);

/** Null frees the applications for another exam. */
export const attachRetakeExam = (
  portal: Portal,
  tx: Tx,
  retakeIds: readonly string[],
  examId: string | null,
): Promise<void> => changeRetakes(portal, tx, isAnyOf(retakes.id, retakeIds), { examId });
