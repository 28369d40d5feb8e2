import { eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { toIso } from '@portal/contract/time';
import type { Lesson } from '@portal/contract/timetable';
import { semestersOfGroups, subjects, type Semester, type Subject } from '../academics';
import type { Db } from '../platform/database/types';
import { lessons } from './tables';

const MAX_SHARED_SLOTS = 50_000;

/** A time of lessons, shared by every group that has one then. */
interface Slot {
  times: Pick<Lesson, 'start' | 'end'>;
  startsAt: number;
  endsAt: number;
  json: string;
}

/** All the rest, shared by the weeks in which a lesson repeats. */
interface Pattern {
  details: Omit<Lesson, 'id' | 'start' | 'end'>;
  subject: Subject;
  studentIds: ReadonlySet<string> | null;
  revision: number;
  json: string;
}

/** A lesson in memory. Sharing its parts lets a university's timetable take some 30 MB. */
export interface Entry {
  id: string;
  slot: Slot;
  pattern: Pattern;
}

export interface GroupTimetable {
  /** Differs for every load, so that nothing made from an older one can pass for current. */
  version: number;
  /** By start. */
  entries: readonly Entry[];
  /** The lessons' starts and ends, each in ascending order. */
  starts: Float64Array;
  ends: Float64Array;
  /** The students who have a lesson that is theirs alone. */
  singledOut: ReadonlySet<string>;
  semesters: readonly Semester[];
}

/** An object's members as UTF-8, one byte to a character, so that a reply needs no encoding. */
const membersAsBytes = (value: object) =>
  Buffer.from(JSON.stringify(value).slice(1, -1)).toString('latin1');

/** The JSON of an object that has these lessons and the other members given. */
export function jsonWithLessons(entries: readonly Entry[], others?: object): Buffer {
  let json = others ? `{${membersAsBytes(others)},"lessons":[` : '{"lessons":[';
  let opening = '{"id":"';
  for (const { id, slot, pattern } of entries) {
    json += opening + id + slot.json + pattern.json;
    opening = ',{"id":"';
  }
  return Buffer.from(`${json}]}`, 'latin1');
}

export const byStart = (one: Entry, other: Entry): number =>
  one.slot.startsAt - other.slot.startsAt || (one.id < other.id ? -1 : 1);

const slots = new LRUCache<string, Slot>({ max: MAX_SHARED_SLOTS });

function slotOf(startsAt: number, endsAt: number): Slot {
  const key = `${startsAt} ${endsAt}`;
  const known = slots.get(key);
  if (known) return known;
  const times = { start: toIso(startsAt), end: toIso(endsAt) };
  const slot = { times, startsAt, endsAt, json: `",${membersAsBytes(times)},` };
  slots.set(key, slot);
  return slot;
}

function selectPatterns(db: Db) {
  const { subgroup, room, building, teacherName, type, status } = lessons;
  const { previous, change, examId, studentIds, revision } = lessons;
  const shown = { subgroup, room, building, teacherName, type, status };
  const notes = { previous, change, examId, studentIds, revision };
  const held = sql<[id: string, startsAt: number, endsAt: number][]>`json_agg(json_build_array(
    ${lessons.id}, date_part('epoch', ${lessons.start}), date_part('epoch', ${lessons.end})))`;
  return db
    .select({ ...shown, ...notes, subject: subjects, held })
    .from(lessons)
    .innerJoin(subjects, eq(subjects.id, lessons.subjectId))
    .where(eq(lessons.groupId, sql.placeholder('groupId')))
    .groupBy(subjects.id, ...Object.values(shown), ...Object.values(notes))
    .prepare('lesson_patterns');
}

/** Returns the function that reads a group's whole timetable from the database. */
export function groupLoader(db: Db): (groupId: string) => Promise<GroupTimetable> {
  const patterns = selectPatterns(db);
  let version = 0;

  return async (groupId) => {
    const [rows, semesters] = await Promise.all([
      patterns.execute({ groupId }),
      semestersOfGroups(db, [groupId]),
    ]);
    const subjectsById = new Map(rows.map(({ subject }) => [subject.id, subject]));
    const entries = rows.flatMap(({ held, subject, studentIds, revision, ...row }) => {
      const details = {
        subjectId: subject.id,
        subjectName: subject.name,
        ...row,
        previous: row.previous ?? undefined,
        change: row.change ?? undefined,
        examId: row.examId ?? undefined,
      };
      const pattern: Pattern = {
        details,
        subject: subjectsById.get(subject.id) ?? subject,
        studentIds: studentIds && new Set(studentIds),
        revision,
        json: `${membersAsBytes(details)}}`,
      };
      return held.map(([id, start, end]) => ({
        id,
        slot: slotOf(Math.round(start * 1000), Math.round(end * 1000)),
        pattern,
      }));
    });
    entries.sort(byStart);
    return {
      version: ++version,
      entries,
      starts: Float64Array.from(entries, ({ slot }) => slot.startsAt),
      ends: Float64Array.from(entries, ({ slot }) => slot.endsAt).sort(),
      singledOut: new Set(rows.flatMap(({ studentIds }) => studentIds ?? [])),
      semesters: semesters.get(groupId) ?? [],
    };
  };
}
