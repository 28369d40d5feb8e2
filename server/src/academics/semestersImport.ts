import type { ImportProblem } from '@portal/contract/imports';
import { daysBetween } from '@portal/contract/time';
import { COLUMN, compareRecords, defineImporter, distinctRows, refuseOn } from '../imports';
import { writeRows } from '../platform/database/queries';
import { groupBy } from '../platform/groupBy';
import { announceGroups, semestersChanged } from './changes';
import { ensureListedGroups } from './groups';
import { semestersOfGroups, type Semester } from './semesters';
import { semesters } from './tables';

const MAX_SEMESTER_DAYS = 366;

type Placed = Semester & { row?: number };

function lengthProblems({ row, start, end }: Placed): ImportProblem[] {
  if (end < start) return [{ row, column: 'end', cause: 'the semester ends before it starts' }];
  return daysBetween(start, end) > MAX_SEMESTER_DAYS
    ? [{ row, column: 'end', cause: 'the semester is longer than a year' }]
    : [];
}

/** A group's semesters, as they would stand after the import, must follow each other. */
function orderProblems(ofGroup: Placed[]): ImportProblem[] {
  const sorted = ofGroup.toSorted((a, b) => a.number - b.number);
  return sorted.flatMap((later, index) => {
    const earlier = sorted[index - 1];
    if (!earlier || earlier.end < later.start) return [];
    const cause = `semester ${later.number} starts on ${later.start}, before semester ${earlier.number} has ended on ${earlier.end}`;
    return [{ row: later.row ?? earlier.row, column: later.row ? 'start' : 'end', cause }];
  });
}

export const semestersImport = defineImporter({
  kind: 'semesters',
  columns: {
    group: COLUMN.group,
    semester: COLUMN.semester,
    start: COLUMN.firstDay,
    end: COLUMN.lastDay,
  },

  async store(tx, rows, { portal }) {
    const { groupIdOf, groupIds, newGroups } = await ensureListedGroups(tx, rows);
    const keyOf = ({ groupId, number }: Semester) => `${groupId} ${number}`;
    const placed = distinctRows(
      rows.map(({ row, group, semester, start, end }) => ({
        row,
        groupId: groupIdOf(group),
        number: semester,
        start,
        end,
      })),
      'semester',
      keyOf,
    );
    refuseOn(placed.flatMap(lengthProblems));

    const before = [...(await semestersOfGroups(tx, groupIds)).values()].flat();
    const byKey = (list: Placed[]) => new Map(list.map((each) => [keyOf(each), each]));
    const after = groupBy(byKey([...before, ...placed]).values(), ({ groupId }) => groupId);
    refuseOn([...after.values()].flatMap(orderProblems));

    const stored = byKey(before);
    const { changed, counts } = compareRecords(
      placed.map(({ row, ...semester }) => semester),
      (each) => stored.get(keyOf(each)),
    );
    await writeRows(tx, semesters, changed, {
      onConflict: { key: ['groupId', 'number'], update: ['start', 'end'] },
    });
    const changedGroups = [...new Set(changed.map(({ groupId }) => groupId))];
    await portal.events.emit(tx, semestersChanged, { groupIds: changedGroups });
    await announceGroups(portal, tx, changedGroups);
    return { ...counts, newGroups };
  },
});
