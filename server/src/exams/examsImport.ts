import { isDeepStrictEqual } from 'node:util';
import { and, isNull, not } from 'drizzle-orm';
import { instantAt, SECOND, toIso, type Day } from '@portal/contract/time';
import {
  ensureSubjects,
  findGroups,
  semesterFinder,
  subjectsOfGroups,
  subjectSpeller,
} from '../academics';
import { COLUMN, defineImporter, distinctRows, refuseOn, type RowOf } from '../imports';
import { newId } from '../platform/database/columns';
import { isAnyOf, takeTurn } from '../platform/database/queries';
import type { Tx } from '../platform/database/types';
import { PortalError } from '../platform/errors';
import { groupBy } from '../platform/groupBy';
import { MAX_DURATION_SEC, PAPER_EXAM, saveExam } from './schedule';
import { exams } from './tables';

const { group, subject, date, start, end, room } = COLUMN;
const columns = { group, subject, date, start, end, room };
type Row = RowOf<typeof columns>;

const CANNOT_CHANGE = 'the exam cannot be changed.';

/** Exams often fall after their semester, so a name means its latest subject up to that day. */
async function withSubjects(tx: Tx, rows: Row[]) {
  const groupIdOf = await findGroups(
    tx,
    rows.map((row) => row.group),
  );
  refuseOn(
    rows
      .filter((row) => !groupIdOf.has(row.group))
      .map(({ row }) => ({ row, column: 'group', cause: 'no group has this name' })),
  );
  const groupIds = [...new Set(groupIdOf.values())];
  const semesterOf = await semesterFinder(tx, groupIds);
  const spell = await subjectSpeller(tx, groupIds);
  const known = groupBy(await subjectsOfGroups(tx, groupIds), (it) => `${it.groupId} ${it.key}`);
  const names = rows.map((row) => {
    const groupId = groupIdOf.get(row.group) as string;
    const { name, key } = spell(groupId, row.subject);
    const current = semesterOf(groupId, row.date);
    const taught = (known.get(`${groupId} ${key}`) ?? []).map((it) => it.semester);
    const soFar = taught.filter((semester) => semester <= current);
    return { groupId, name, semester: soFar.length > 0 ? Math.max(...soFar) : current, row };
  });
  const { subjectFor, created } = await ensureSubjects(tx, names);
  return {
    placed: names.map((each) => ({ ...each.row, subjectId: subjectFor(each).id })),
    newSubjects: [...new Set(created.map(({ name }) => name))],
  };
}

export const examsImport = defineImporter({
  kind: 'exams',
  columns,

  async store(tx, allRows, { portal, options, progress }) {
    const { clock } = portal;
    await takeTurn(tx, 'exams import');
    const { placed, newSubjects } = await withSubjects(tx, allRows);
    const keyOf = (subjectId: string, day: Day) => `${subjectId} ${day}`;
    const rows = distinctRows(
      placed.map(({ row, subjectId, date, start, end, room }) => {
        const at = (time: string) => instantAt(date, time, clock.utcOffset);
        const durationSec = (at(end) - at(start)) / SECOND;
        const fields = { subjectId, startsAt: toIso(at(start)), durationSec };
        const place = room !== undefined && { room: room ?? '' };
        return { row, key: keyOf(subjectId, date), fields: { ...fields, ...place } };
      }),
      'date',
      ({ key }) => key,
    );
    refuseOn(
      rows
        .filter(({ fields }) => fields.durationSec <= 0 || fields.durationSec > MAX_DURATION_SEC)
        .map(({ row }) => ({ row, column: 'end', cause: 'must follow the start within 12 hours' })),
    );

    const subjectIds = rows.map(({ fields }) => fields.subjectId);
    const stored = await tx
      .select()
      .from(exams)
      .where(
        and(isAnyOf(exams.subjectId, subjectIds), not(exams.isRetake), isNull(exams.mockUntil)),
      )
      .orderBy(exams.cancelled, exams.startsAt)
      .for('update');
    const dayOfExam = (exam: { startsAt: string }) => clock.dayAt(exam.startsAt);
    const storedOn = groupBy(stored, (exam) => keyOf(exam.subjectId, dayOfExam(exam)));

    const counts = { created: 0, updated: 0, unchanged: 0 };
    for (const [index, { row, key, fields }] of rows.entries()) {
      const sameDay = storedOn.get(key) ?? [];
      const before = sameDay.find(({ startsAt }) => startsAt === fields.startsAt) ?? sameDay[0];
      storedOn.delete(key);
      const exam = { ...(before ?? { ...PAPER_EXAM, id: newId() }), ...fields, cancelled: false };
      const outcome = !before
        ? 'created'
        : isDeepStrictEqual(exam, before)
          ? 'unchanged'
          : 'updated';
      counts[outcome] += 1;
      if (outcome === 'unchanged') continue;
      await saveExam(portal, tx, exam, before).catch((error: unknown) => {
        if (error instanceof PortalError)
          refuseOn([{ row, cause: `${CANNOT_CHANGE} ${error.message}` }]);
        throw error;
      });
      progress('storing exams', index + 1, rows.length);
    }

    // A subject may have several exams, so one on another day is not taken for the same one, moved.
    const leftOut = [...storedOn.values()]
      .flat()
      .filter((exam) => !exam.cancelled && exam.startsAt > clock.iso());
    const cancelling = options.missing === 'cancel';
    for (const exam of cancelling ? leftOut : []) {
      await saveExam(portal, tx, { ...exam, cancelled: true }, exam);
    }
    const named = new Map(placed.map((row) => [row.subjectId, `${row.group} ${row.subject}`]));
    const listed = leftOut.map((exam) => `${named.get(exam.subjectId)} ${dayOfExam(exam)}`);
    return { ...counts, newSubjects, [cancelling ? 'cancelledExams' : 'alsoScheduled']: listed };
  },
});
