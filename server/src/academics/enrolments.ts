import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../platform/database/queries';
import type { Db } from '../platform/database/types';
import { groupBy } from '../platform/groupBy';
import type { Enrolment } from './attends';
import { enrolments, subjects } from './tables';

function selectEnrolments(db: Db, where: SQL) {
  const { studentId, groupId, subgroup, startsAt, endsAt } = enrolments;
  const subject = { id: subjects.id, key: subjects.key, semester: subjects.semester };
  return db
    .select({ studentId, groupId, subgroup, startsAt, endsAt, subject })
    .from(enrolments)
    .leftJoin(subjects, eq(subjects.id, enrolments.subjectId))
    .where(where);
}

const enrolmentsByStudent = async (db: Db, where: SQL) =>
  groupBy(await selectEnrolments(db, where), (row) => row.studentId);

/** For hot reads: returns the function that gives one student's enrolments, past and present. */
export function enrolmentLoader(db: Db): (studentId: string) => Promise<Enrolment[]> {
  const ofStudent = eq(enrolments.studentId, sql.placeholder('studentId'));
  const query = selectEnrolments(db, ofStudent).prepare('enrolments_of_student');
  return async (studentId) =>
    (await query.execute({ studentId })).map(({ studentId: _, ...enrolment }) => enrolment);
}

/** Every enrolment, past and present, of each of these students, by student id. */
export const enrolmentsOfStudents = (db: Db, studentIds: readonly string[]) =>
  enrolmentsByStudent(db, isAnyOf(enrolments.studentId, studentIds));

/** The same, for every student who has ever studied with one of these groups. */
export const enrolmentsAroundGroups = (db: Db, groupIds: readonly string[]) =>
  enrolmentsByStudent(
    db,
    inArray(
      enrolments.studentId,
      db
        .select({ id: enrolments.studentId })
        .from(enrolments)
        .where(isAnyOf(enrolments.groupId, groupIds)),
    ),
  );
