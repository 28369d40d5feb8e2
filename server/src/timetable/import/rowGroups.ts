import { ensureListedGroups, findGroups, groupNamesIn } from '../../academics';
import { refuseOn, type ImportJob } from '../../imports';
import type { Tx } from '../../platform/database/types';
import { MAX_GROUPS_SHARING } from '../schemas';
import type { Row } from './columns';

export interface Group {
  id: string;
  name: string;
}

/** Creates the file's new groups, and tells the groups of each row: several share a lecture. */
export async function resolveGroups(tx: Tx, rows: readonly Row[], { options, format }: ImportJob) {
  const cellOf = (row: Row) => row.group ?? options.group ?? '';
  const firstRows = new Map<string, number>();
  for (const row of rows) if (!firstRows.has(cellOf(row))) firstRows.set(cellOf(row), row.row);

  const known = await findGroups(tx, firstRows.keys());
  const cells = [...firstRows].map(([cell, row]) => {
    const isOneName = known.has(cell) || (format === 'hemis' && cell !== '');
    return { cell, row, names: isOneName ? [cell] : groupNamesIn(cell) };
  });
  refuseOn(
    cells.flatMap(({ row, names }) => {
      if (names.length > 0 && names.length <= MAX_GROUPS_SHARING) return [];
      const cause = names.length
        ? `it names over ${MAX_GROUPS_SHARING} groups`
        : 'it names no group; name one in the file or with --group';
      return [{ row, column: 'group', cause }];
    }),
  );

  const { groupIdOf, groupIds, newGroups } = await ensureListedGroups(
    tx,
    cells.flatMap(({ names }) => names.map((group) => ({ group }))),
  );
  const distinct = (names: string[]): Group[] =>
    [...new Map(names.map((name) => [groupIdOf(name), name]))].map(([id, name]) => ({ id, name }));
  const byCell = new Map(cells.map(({ cell, names }) => [cell, distinct(names)]));
  return { groupsOf: (row: Row) => byCell.get(cellOf(row)) ?? [], groupIds, newGroups };
}
