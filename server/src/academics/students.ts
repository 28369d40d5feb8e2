import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Locale } from '@portal/contract/common';
import { nameKey } from '../imports';
import { isAnyOf, perDb } from '../platform/database/queries';
import type { Db, Tx } from '../platform/database/types';
import { found } from '../platform/errors';
import type { Portal } from '../platform/portal';
import { isCurrentMembership } from './semesters';
import { enrolments, groups, students } from './tables';

/** Its keys are the ids of students whose record or enrolments changed. */
export const STUDENTS_CHANGED = 'students';

export const selectStudents = (db: Db, where: SQL | undefined) =>
  db
    .select({
      id: students.id,
      studentNo: students.studentNo,
      fullName: students.fullName,
      faculty: students.faculty,
      group: groups.name,
      groupId: groups.id,
      subgroup: enrolments.subgroup,
      semester: students.semester,
      hemisId: students.hemisId,
      photoUrl: students.photoUrl,
      suspended: students.suspended,
      officeLocale: students.officeLocale,
      locale: sql<Locale>`coalesce(${students.chosenLocale}, ${students.officeLocale}, 'uz')`,
    })
    .from(students)
    .innerJoin(enrolments, and(eq(enrolments.studentId, students.id), isCurrentMembership))
    .innerJoin(groups, eq(groups.id, enrolments.groupId))
    .where(where);
export type StudentRecord = Awaited<ReturnType<typeof selectStudents>>[number];

const oneStudentOf = perDb((db) =>
  selectStudents(db, eq(students.id, sql.placeholder('id'))).prepare('student'),
);

export const studentById = async (db: Db, id: string): Promise<StudentRecord> =>
  found(await oneStudentOf(db).execute({ id }), 'student');

export const studentByNo = async (db: Db, studentNo: string): Promise<StudentRecord> =>
  found(await selectStudents(db, eq(students.key, nameKey(studentNo))), 'student');

/** Loads the students with these numbers, and returns the lookup for any of them. */
export async function studentFinder(db: Db, studentNos: Iterable<string>) {
  const rows = await selectStudents(
    db,
    isAnyOf(students.key, [...new Set(studentNos)].map(nameKey)),
  );
  const byKey = new Map(rows.map((student) => [nameKey(student.studentNo), student]));
  return (studentNo: string): StudentRecord | undefined => byKey.get(nameKey(studentNo));
}

export async function changeStudent(
  portal: Portal,
  tx: Tx,
  id: string,
  change: Partial<Pick<typeof students.$inferSelect, 'chosenLocale' | 'photoUrl' | 'suspended'>>,
): Promise<void> {
  await tx.update(students).set(change).where(eq(students.id, id));
  await portal.signals.send(tx, STUDENTS_CHANGED, [id]);
}
