import { eq } from 'drizzle-orm';
import { nameKey } from '../imports';
import { newId } from '../platform/database/columns';
import { isAnyOf, writeRows } from '../platform/database/queries';
import type { Db, Tx } from '../platform/database/types';
import { found, notFound } from '../platform/errors';
import { attends, type Enrolment } from './attends';
import { enrolmentsAroundGroups, enrolmentsOfStudents } from './enrolments';
import { subjects, subjectSpellings, type Subject } from './tables';

export interface SubjectName {
  groupId: string;
  semester: number;
  name: string;
}

export const subjectsOfGroups = (db: Db, groupIds: readonly string[]): Promise<Subject[]> =>
  db.select().from(subjects).where(isAnyOf(subjects.groupId, groupIds));

export const subjectById = async (db: Db, id: string): Promise<Subject> =>
  found(await db.select().from(subjects).where(eq(subjects.id, id)), 'subject');

/** Tells what a subject's name in a file stands for in a group: itself, unless it was merged. */
export async function subjectSpeller(db: Db, groupIds: readonly string[]) {
  const rows = await db
    .select()
    .from(subjectSpellings)
    .where(isAnyOf(subjectSpellings.groupId, groupIds));
  const merged = new Map(
    rows.map(({ groupId, key, name }) => [`${groupId} ${key}`, { name, key: nameKey(name) }]),
  );
  const spellings = new Map<string, { name: string; key: string }>();
  return (groupId: string, name: string) => {
    const spelling = spellings.get(name) ?? { name, key: nameKey(name) };
    spellings.set(name, spelling);
    return merged.get(`${groupId} ${spelling.key}`) ?? spelling;
  };
}

/** Creates the subjects that are new. `subjectFor` then finds any of those named. */
export async function ensureSubjects(tx: Tx, names: readonly SubjectName[]) {
  const groupIds = [...new Set(names.map(({ groupId }) => groupId))];
  const spell = await subjectSpeller(tx, groupIds);
  const placeOf = ({ groupId, semester, name }: SubjectName) =>
    `${groupId} ${semester} ${spell(groupId, name).key}`;
  const stored = await subjectsOfGroups(tx, groupIds);
  const known = new Map(
    stored.map((each) => [`${each.groupId} ${each.semester} ${each.key}`, each]),
  );

  const created: Subject[] = [];
  for (const named of names) {
    if (known.has(placeOf(named))) continue;
    const { groupId, semester } = named;
    const details = { ...spell(groupId, named.name), credits: null, classroomHours: null };
    const subject = { id: newId(), groupId, semester, ...details };
    known.set(placeOf(named), subject);
    created.push(subject);
  }
  await writeRows(tx, subjects, created);
  const subjectFor = (named: SubjectName) => known.get(placeOf(named)) as Subject;
  return { subjectFor, created };
}

/** For an import's report, where a misspelt name shows. */
export const distinctNames = (created: readonly Subject[]): string[] =>
  [...new Set(created.map(({ name }) => name))].sort();

export const takes = (enrolments: readonly Enrolment[], subject: Subject, at: string) =>
  attends(enrolments, { subject, subgroup: null, at });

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
