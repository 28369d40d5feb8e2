import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { HOUR, toIso } from '@portal/contract/time';
import {
  announceGroups,
  ensureSubjects,
  findGroups,
  groups,
  semesterFinder,
  subgroupName,
  subjects,
} from '../academics';
import { isAnyOf } from '../platform/database/queries';
import type { Db, Tx } from '../platform/database/types';
import { conflict, found, invalid, notFound } from '../platform/errors';
import type { Portal } from '../platform/portal';
import { Changes } from './changes';
import { holidayFinder } from './holidays';
import { newLesson, ownStatus, revise, statusOn } from './revisions';
import type { LessonEdit, NewLesson } from './schemas';
import { MAX_LESSON_LENGTH } from './studentLessons';
import { lessons, type LessonValues, type StoredLesson } from './tables';

export const LESSONS_PER_PAGE = 2000;

const selectLessons = (db: Db, where: SQL | undefined) =>
  db
    .select({ lesson: lessons, subject: subjects, group: groups.name })
    .from(lessons)
    .innerJoin(subjects, eq(subjects.id, lessons.subjectId))
    .innerJoin(groups, eq(groups.id, lessons.groupId))
    .where(where)
    .orderBy(lessons.start, lessons.id)
    .limit(LESSONS_PER_PAGE);

export async function listLessons(db: Db, where: SQL | undefined) {
  return (await selectLessons(db, where)).map(({ lesson, subject, group }) => ({
    ...lesson,
    group,
    subjectName: subject.name,
    semester: subject.semester,
    imported: lesson.source !== null,
    previous: lesson.previous ?? undefined,
    change: lesson.change ?? undefined,
    examId: lesson.examId ?? undefined,
  }));
}

const listThese = (db: Db, these: readonly StoredLesson[]) =>
  listLessons(
    db,
    isAnyOf(
      lessons.id,
      these.map(({ id }) => id),
    ),
  );

export async function requireGroups(db: Db, names: readonly string[]): Promise<string[]> {
  const ids = await findGroups(db, names);
  const unknown = names.find((name) => !ids.has(name));
  if (unknown) throw notFound(`group: ${unknown}`);
  return [...new Set(ids.values())];
}

/** The lesson and, if asked, every group's copy: the same subject, time, place and teacher. */
export async function findCopies(tx: Tx, id: string, allGroups: boolean): Promise<StoredLesson[]> {
  const { lesson, subject } = found(await selectLessons(tx, eq(lessons.id, id)), 'lesson');
  if (lesson.examId) throw conflict('exam_lesson', 'This is an exam: change it as an exam.');
  // With neither a room nor a teacher, nothing shows that two groups sit together.
  if (!allGroups || !(lesson.room || lesson.teacherName)) return [lesson];
  const shared = ['start', 'end', 'room', 'building', 'teacherName', 'type'] as const;
  const copies = await selectLessons(
    tx,
    and(
      ...shared.map((field) => eq(lessons[field], lesson[field])),
      eq(subjects.key, subject.key),
      isNull(lessons.examId),
    ),
  );
  return copies.map((copy) => copy.lesson);
}

const lengthOf = ({ start, end }: Pick<LessonValues, 'start' | 'end'>) =>
  Date.parse(end) - Date.parse(start);

function checkTimes(times: Pick<LessonValues, 'start' | 'end'>): void {
  if (lengthOf(times) <= 0) throw invalid('The lesson must end after it starts.');
  if (lengthOf(times) > MAX_LESSON_LENGTH) {
    throw invalid(`A lesson lasts at most ${MAX_LESSON_LENGTH / HOUR} hours.`);
  }
}

export async function addLesson(portal: Portal, tx: Tx, given: NewLesson) {
  const { group, subject: name, subgroup, semester, ...values } = given;
  checkTimes(values);
  const groupIds = await requireGroups(tx, [group].flat());
  const semesterOf = await semesterFinder(tx, groupIds);
  const day = portal.clock.dayAt(values.start);
  const taught = groupIds.map((groupId) => ({
    groupId,
    name,
    semester: semester ?? semesterOf(groupId, day),
  }));
  const { subjectFor, created } = await ensureSubjects(tx, taught);
  const isHoliday = await holidayFinder(portal, tx);
  const added = taught.map((subject) =>
    newLesson({
      ...{ room: '', building: '', teacherName: '', type: 'other', ...values },
      ...statusOn(!values.status && isHoliday(values.start), values.status ?? 'scheduled'),
      groupId: subject.groupId,
      subjectId: subjectFor(subject).id,
      subgroup: subgroupName(subgroup),
      semesterInferred: !semester,
      change: 'added',
    }),
  );
  const changes = new Changes(portal, tx);
  added.forEach((lesson) => changes.create(lesson));
  await changes.publish();
  await announceGroups(
    portal,
    tx,
    created.map(({ groupId }) => groupId),
  );
  return listThese(tx, added);
}

/** A new start alone keeps the length. A status that is given overrules a holiday. */
export async function editLessons(portal: Portal, tx: Tx, these: StoredLesson[], edit: LessonEdit) {
  const isHoliday = await holidayFinder(portal, tx);
  const changes = new Changes(portal, tx);
  for (const lesson of these) {
    const start = edit.start ?? lesson.start;
    const times = { start, end: edit.end ?? toIso(Date.parse(start) + lengthOf(lesson)) };
    checkTimes(times);
    const heldOnHoliday = lesson.status === 'scheduled' && isHoliday(lesson.start);
    const yieldsToHoliday = !edit.status && !heldOnHoliday && isHoliday(start);
    const status = statusOn(yieldsToHoliday, edit.status ?? ownStatus(lesson));
    changes.update(lesson, revise(lesson, { ...edit, ...times, ...status }));
  }
  await changes.publish();
  return listThese(tx, these);
}

export async function deleteLessons(portal: Portal, tx: Tx, these: StoredLesson[]) {
  const deleted = await listThese(tx, these);
  const changes = new Changes(portal, tx);
  these.forEach((lesson) => changes.delete(lesson));
  await changes.publish();
  return deleted;
}
