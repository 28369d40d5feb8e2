import { and, eq } from 'drizzle-orm';
import { DAY, toIso } from '@portal/contract/time';
import { tellStudents } from '../live';
import { chunks, isAnyOf, takeTurn, writeRows } from '../platform/database/queries';
import type { Tx } from '../platform/database/types';
import { groupBy } from '../platform/groupBy';
import type { Portal } from '../platform/portal';
import { announceAbsences, type NewAbsence } from './announcements';
import { correctionFinder } from './corrections';
import { applyUpdate, viewOf, type MarkUpdate, type MarkValues } from './markUpdate';
import { marks, registerChanges, type Mark, type MarkChange, type Source } from './tables';

const LESSONS_PER_BATCH = 400;
/** An import in which most changes are older than this loads history, and tells of none so old. */
const HISTORY_AGE = 7 * DAY;
const ANNOUNCED_AGE = 30 * DAY;
const VALUE_FIELDS = [
  'status',
  'excusedBy',
  'reasonCategory',
  'reason',
  'minutesLate',
  'hours',
] as const satisfies (keyof MarkValues)[];

interface Origin {
  source: Source;
  markedBy?: string;
}

export interface Marking<Lesson> extends Origin {
  lessons: readonly Lesson[];
  /** The updates by student id, given the lesson's stored marks by student id. */
  updatesFor(lesson: Lesson, stored: ReadonlyMap<string, Mark>): Map<string, MarkUpdate>;
  onEdits?(edits: readonly Edit[]): void;
  onProgress?(lessonsDone: number): void;
}

interface Edit {
  studentId: string;
  lesson: { id: string; start: string };
  before: Mark | undefined;
  after: MarkValues | null;
}

const isSame = ({ before, after }: Edit) =>
  before && after
    ? VALUE_FIELDS.every((field) => before[field] === after[field])
    : !before && !after;

const isUnexcused = (mark: MarkValues | null | undefined) =>
  mark?.status === 'absent' && mark.excusedBy === null;

async function storeEdits(portal: Portal, tx: Tx, edits: Edit[], marking: Origin) {
  const rows = edits.flatMap(({ studentId, lesson, after }) =>
    after ? [{ studentId, lessonId: lesson.id, heldAt: lesson.start, ...after }] : [],
  );
  await writeRows(tx, marks, rows, {
    onConflict: { key: ['studentId', 'lessonId'], update: [...VALUE_FIELDS] },
  });
  for (const { studentId, lesson } of edits.filter(({ after }) => !after)) {
    await tx
      .delete(marks)
      .where(and(eq(marks.studentId, studentId), eq(marks.lessonId, lesson.id)));
  }
  const { source, markedBy = null } = marking;
  const changeOf = ({ studentId, before, after }: Edit): MarkChange => ({
    studentId,
    before: viewOf(before),
    after: viewOf(after),
  });
  const at = portal.clock.iso();
  const entries = [...groupBy(edits, ({ lesson }) => lesson.id)].map(([lessonId, ofLesson]) => ({
    lessonId,
    at,
    source,
    markedBy,
    changes: ofLesson.map(changeOf),
  }));
  await writeRows(tx, registerChanges, entries);
}

async function editsOf<Lesson extends Edit['lesson']>(
  tx: Tx,
  lessons: readonly Lesson[],
  marking: Marking<Lesson>,
): Promise<Edit[]> {
  const ids = lessons.map(({ id }) => id);
  const stored = await tx.select().from(marks).where(isAnyOf(marks.lessonId, ids));
  const storedByLesson = groupBy(stored, ({ lessonId }) => lessonId);
  return lessons.flatMap((lesson) => {
    const register = new Map(storedByLesson.get(lesson.id)?.map((mark) => [mark.studentId, mark]));
    return [...marking.updatesFor(lesson, register)].map(([studentId, update]) => {
      const before = register.get(studentId);
      return { studentId, lesson, before, after: applyUpdate(before, update, marking.source) };
    });
  });
}

/** A register's correction stands while an import only repeats the status that it corrected. */
async function withoutCorrected(tx: Tx, edits: Edit[]): Promise<Edit[]> {
  const reversals = edits.filter(({ before, after }) => before && before.status !== after?.status);
  if (reversals.length === 0) return edits;
  const correctedIn = await correctionFinder(tx, [...new Set(reversals.map((e) => e.lesson.id))]);
  return edits.filter(
    ({ lesson, studentId, after }) => !after || after.status !== correctedIn(lesson.id, studentId),
  );
}

/** The one way in for marks: stores them, records each change, and tells the students. */
export async function markLessons<Lesson extends Edit['lesson']>(
  portal: Portal,
  tx: Tx,
  marking: Marking<Lesson>,
) {
  await takeTurn(tx, 'marks');
  const ago = (age: number) => toIso(portal.clock.now() - age);
  const [historyEnds, announcedFrom] = [ago(HISTORY_AGE), ago(ANNOUNCED_AGE)];
  const counts = { created: 0, updated: 0, unchanged: 0 };
  const studentIds = new Set<string>();
  const absences: (NewAbsence & { isOld: boolean })[] = [];
  let oldEdits = 0;
  let lessonsDone = 0;

  for (const batch of chunks(marking.lessons, LESSONS_PER_BATCH)) {
    const all = await editsOf(tx, batch, marking);
    const differing = all.filter((edit) => !isSame(edit));
    const edits = marking.source === 'register' ? differing : await withoutCorrected(tx, differing);
    marking.onEdits?.(edits);
    await storeEdits(portal, tx, edits, marking);
    counts.unchanged += all.length - edits.length;
    for (const { studentId, lesson, before, after } of edits) {
      counts[before ? 'updated' : 'created']++;
      studentIds.add(studentId);
      const isOld = lesson.start < historyEnds;
      if (isOld) oldEdits++;
      if (isUnexcused(after) && !isUnexcused(before) && lesson.start >= announcedFrom) {
        absences.push({ studentId, lessonId: lesson.id, isOld });
      }
    }
    marking.onProgress?.((lessonsDone += batch.length));
  }

  const isHistory =
    marking.source !== 'register' && oldEdits > (counts.created + counts.updated) / 2;
  await announceAbsences(portal, tx, isHistory ? absences.filter(({ isOld }) => !isOld) : absences);
  await tellStudents(portal, tx, [...studentIds], 'attendance');
  return counts;
}
