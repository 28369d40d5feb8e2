import { z } from 'zod';
import { idSchema, nameSchema } from '@portal/contract/common';
import {
  findGroups,
  groups,
  selectStudents,
  studentFinder,
  students,
  studentsOfSubject,
} from '../academics';
import { isAnyOf } from '../platform/database/queries';
import type { Db } from '../platform/database/types';
import { notFound } from '../platform/errors';

/** There is no default, so that a slip never writes to the whole university. */
export const audienceSchema = z.union(
  [
    z.literal('everyone'),
    z.strictObject({ groups: z.array(nameSchema).min(1).max(2000) }),
    z.strictObject({ studentNos: z.array(nameSchema).min(1).max(30_000) }),
    z.strictObject({ subjectId: idSchema }),
  ],
  'must be "everyone", {groups: […]}, {studentNos: […]} or {subjectId}',
);

const idsOf = (rows: readonly { id: string }[]) => rows.map(({ id }) => id);

export async function studentsIn(
  db: Db,
  audience: z.infer<typeof audienceSchema>,
  at: string,
): Promise<string[]> {
  if (audience === 'everyone') return idsOf(await db.select({ id: students.id }).from(students));
  if ('subjectId' in audience) return studentsOfSubject(db, audience.subjectId, at);
  if ('groups' in audience) {
    const known = await findGroups(db, audience.groups);
    const unknown = audience.groups.find((name) => !known.has(name));
    if (unknown) throw notFound(`group: ${unknown}`);
    return idsOf(await selectStudents(db, isAnyOf(groups.id, [...known.values()])));
  }
  const find = await studentFinder(db, audience.studentNos);
  const named = audience.studentNos.map((studentNo) => {
    const student = find(studentNo);
    if (!student) throw notFound(`student: ${studentNo}`);
    return student;
  });
  return [...new Set(idsOf(named))];
}
