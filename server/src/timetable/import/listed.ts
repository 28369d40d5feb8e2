import type { ImportProblem } from '@portal/contract/imports';
import { subgroupName } from '../../academics';
import { refuseOn } from '../../imports';
import type { LessonValues } from '../tables';
import type { Row } from './columns';
import type { Occasion } from './occasions';
import type { GroupPlan } from './plan';

/** A lesson as the file lists it. */
export interface Listed extends Occasion {
  row: Row;
  sourceId: string | null;
  subjectKey: string;
  /** Undefined where the file has no such column. */
  subgroup: string | null | undefined;
}

export const slotKey = (subjectKey: string, subgroup: string | null | undefined, start: string) =>
  `${start} ${subgroup ?? ''}\n${subjectKey}`;

/** A column that the file lacks keeps its value from the row last imported; an empty cell clears. */
export function valuesOf({ row, start, end }: Listed, earlier?: LessonValues): LessonValues {
  const text = (cell: string | null | undefined, kept = '') =>
    cell === null ? '' : (cell ?? kept);
  return {
    start,
    end,
    room: text(row.room, earlier?.room),
    building: text(row.building, earlier?.building),
    teacherName: text(row.teacher, earlier?.teacherName),
    type: row.type ?? earlier?.type ?? 'other',
    status: row.status ?? 'scheduled',
  };
}

const contentOf = (each: Listed) =>
  JSON.stringify([valuesOf(each), each.subjectKey, each.subgroup, each.row.semester]);

/**
 * A group's lessons in the file, each once. Two that share a slot need ids or different statuses,
 * since otherwise nothing tells which room is right.
 */
export function listLessons(
  plan: GroupPlan,
  subjectKeyOf: (name: string) => string,
  skippedRows: ImportProblem[],
): Listed[] {
  const firsts = new Map<string, Listed>();
  const problems = new Map<Row, ImportProblem>();
  plan.rows.forEach((row, index) => {
    const subjectKey = subjectKeyOf(row.subject);
    const subgroup = row.subgroup && subgroupName(row.subgroup);
    let repeated: Listed | undefined;
    for (const { day, start, end, weekly } of plan.occasions[index] ?? []) {
      const sourceId = row.id ? (weekly ? `${row.id}@${weekly.monday}` : row.id) : null;
      const listed = { row, subjectKey, subgroup, day, start, end, weekly, sourceId };
      const key =
        sourceId ?? `${slotKey(subjectKey, subgroup, start)}\n${row.status === 'cancelled'}`;
      const first = firsts.get(key);
      if (!first) firsts.set(key, listed);
      else if (contentOf(first) === contentOf(listed)) repeated = first;
      else problems.set(row, clash(listed, first));
    }
    if (repeated) skippedRows.push({ row: row.row, cause: `it repeats row ${repeated.row.row}` });
  });
  refuseOn([...problems.values()]);
  return [...firsts.values()];
}

function clash({ row, sourceId }: Listed, first: Listed): ImportProblem {
  const cause = sourceId
    ? `row ${first.row.row} has the same id and other values`
    : `row ${first.row.row} has the same group, subject and start, and other values; remove one, or give each a subgroup or an id`;
  return { row: row.row, column: sourceId ? 'id' : 'subject', cause };
}
