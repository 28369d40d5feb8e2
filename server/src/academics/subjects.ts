import { eq } from 'drizzle-orm';
import { nameKey } from '../imports';
import { newId } from '../platform/database/columns';
import { isAnyOf, writeRows } from '../platform/database/queries';
import type { Db, Tx } from '../platform/database/types';
import { found, notFound } from '../platform/errors';
import { attends, type Enrolment } from './attends';
import { enrolmentsAroundGroups, enrolmentsOfStudents } from './enrolments';
import { subjects, type Subject } from './tables';

export interface SubjectName {
  groupId: string;
  semester: number;
  name: string;
}

/** Its keys are the ids of groups whose semesters or subjects changed. */
export const GROUPS_CHANGED = 'groups';

export const subjectsOfGroups = (db: Db, groupIds: readonly string[]): Promise<Subject[]> =>
  db.select().from(subjects).where(isAnyOf(subjects.groupId, groupIds));

export const subjectById = async (db: Db, id: string): Promise<Subject> =>
  found(await db.select().from(subjects).where(eq(subjects.id, id)), 'subject');

/** Creates the subjects that are new. `subjectFor` then finds any of those named. */
export async function ensureSubjects(tx: Tx, names: readonly SubjectName[]) {
  const keys = new Map([...new Set(names.map(({ name }) => name))].map((n) => [n, nameKey(n)]));
  const place = (groupId: string, semester: number, key?: string) =>
    `${groupId} ${semester} ${key}`;
  const stored = await subjectsOfGroups(tx, [...new Set(names.map(({ groupId }) => groupId))]);
  const known = new Map(stored.map((each) => [place(each.groupId, each.semester, each.key), each]));

  const created: Subject[] = [];
  for (const { groupId, semester, name } of names) {
    const key = keys.get(name) as string;
    if (known.has(place(groupId, semester, key))) continue;
    const subject = {
      id: newId(),
      groupId,
      semester,
      name,
      key,
      credits: null,
      classroomHours: null,
    };
    known.set(place(groupId, semester, key), subject);
    created.push(subject);
  }
  await writeRows(tx, subjects, created);
  const subjectFor = ({ groupId, semester, name }: SubjectName) =>
    known.get(place(groupId, semester, keys.get(name))) as Subject;
  return { subjectFor, created };
}

const takes = (enrolments: readonly Enrolment[], subject: Subject, at: string) =>
  attends(enrolments, { subject, subgroup: null, at });

/** The subjects that are the student's at that instant, of every semester. */
export async function subjectsOfStudent(db: Db, studentId: string, at: string): Promise<Subject[]> {
  const enrolments = (await enrolmentsOfStudents(db, [studentId])).get(studentId) ?? [];
  const offered = await subjectsOfGroups(
    db,
    enrolments.map(({ groupId }) => groupId),
  );
  return offered.filter((subject) => takes(enrolments, subject, at));
}

/** The subject, or a 404 unless it is the student's. */
export async function requireOwnSubject(db: Db, studentId: string, subjectId: string, at: string) {
  const subject = await subjectById(db, subjectId);
  const enrolments = (await enrolmentsOfStudents(db, [studentId])).get(studentId) ?? [];
  if (!takes(enrolments, subject, at)) throw notFound('subject');
  return subject;
}

/** The ids of the students whose subject it is at that instant. */
export async function studentsOfSubject(db: Db, subjectId: string, at: string): Promise<string[]> {
  const subject = await subjectById(db, subjectId);
  return [...(await enrolmentsAroundGroups(db, [subject.groupId]))]
    .filter(([, enrolments]) => takes(enrolments, subject, at))
    .map(([studentId]) => studentId);
}
