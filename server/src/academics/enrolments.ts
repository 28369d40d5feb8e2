import { eq, inArray, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../platform/database/queries';
import type { Db } from '../platform/database/types';
import { groupBy } from '../platform/groupBy';
import type { Enrolment } from './attends';
import { enrolments, subjects } from './tables';

async function enrolmentsByStudent(db: Db, where: SQL): Promise<Map<string, Enrolment[]>> {
  const { studentId, groupId, subgroup, startsAt, endsAt } = enrolments;
  const subject = { id: subjects.id, key: subjects.key, semester: subjects.semester };
  const rows = await db
    .select({ studentId, groupId, subgroup, startsAt, endsAt, subject })
    .from(enrolments)
    .leftJoin(subjects, eq(subjects.id, enrolments.subjectId))
    .where(where);
  return groupBy(rows, (row) => row.studentId);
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
