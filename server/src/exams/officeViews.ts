import { eq, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { idSchema, instantSchema } from '@portal/contract/common';
import { EXAM_STATES } from '@portal/contract/exams';
import { groups, students, subjects } from '../academics';
import { isAnyOf } from '../platform/database/queries';
import type { Db } from '../platform/database/types';
import { found } from '../platform/errors';
import type { Portal } from '../platform/portal';
import { withoutPhoto } from './missingPhotos';
import { standingsAt } from './sittings';
import { isLocked, scoreOf, stateOf, type Standing } from './standing';
import { exams } from './tables';

export const officeExamSchema = z.object({
  id: idSchema,
  group: z.string(),
  subjectId: idSchema,
  subjectName: z.string(),
  startsAt: instantSchema,
  durationSec: z.number(),
  room: z.string(),
  isOnline: z.boolean(),
  isRetake: z.boolean(),
  mockUntil: instantSchema.nullable(),
  recheckEverySec: z.number().nullable(),
  cancelled: z.boolean(),
  releasedAt: instantSchema.nullable(),
});

export const sittingSchema = z.object({
  state: z.enum(EXAM_STATES),
  /** Also before the release. */
  score: z.number().nullable(),
  locked: z.boolean(),
  flags: z.number().int(),
  grantedSec: z.number(),
  serverDelayMs: z.number(),
});

export const examReportSchema = officeExamSchema.extend({
  students: z.array(
    sittingSchema.extend({ studentNo: z.string(), fullName: z.string(), hasPhoto: z.boolean() }),
  ),
});

export const selectOfficeExams = (db: Db, where: SQL | undefined) =>
  db
    .select({ exam: exams, group: groups.name, subjectName: subjects.name })
    .from(exams)
    .innerJoin(subjects, eq(subjects.id, exams.subjectId))
    .innerJoin(groups, eq(groups.id, subjects.groupId))
    .where(where);
type Row = Awaited<ReturnType<typeof selectOfficeExams>>[number];

export const officeExamOf = ({ exam, ...names }: Row) => ({
  ...exam,
  ...names,
  isOnline: exam.questionSetId !== null,
});

export const sittingOf = ({ clock }: Portal, standing: Standing) => ({
  state: stateOf(standing, clock.now()),
  score: scoreOf(standing),
  locked: isLocked(standing.sitting),
  flags: standing.sitting?.flags ?? 0,
  grantedSec: standing.sitting?.grantedSec ?? 0,
  serverDelayMs: standing.sitting?.delayMs ?? 0,
});

export async function examReport(portal: Portal, db: Db, id: string) {
  const row = found(await selectOfficeExams(db, eq(exams.id, id)), 'exam');
  const standings = await standingsAt(db, row.exam);
  const { studentNo, fullName } = students;
  const people = await db
    .select({ id: students.id, studentNo, fullName })
    .from(students)
    .where(isAnyOf(students.id, [...standings.keys()]))
    .orderBy(students.key);
  const unknown = new Set((await withoutPhoto(db, [...standings.keys()])).map(({ id }) => id));
  return {
    ...officeExamOf(row),
    students: people.map((person) => ({
      ...person,
      ...sittingOf(portal, standings.get(person.id) as Standing),
      hasPhoto: !unknown.has(person.id),
    })),
  };
}
