import type { ImportProblem } from '@portal/contract/imports';
import { refuseOn } from '../../imports';
import type { StoredLesson } from '../tables';
import type { Listed } from './listed';
import { lastImported, type Matching } from './match';

/** Fewer may well be missed lessons that are made up for. */
const MOVES_THAT_SHOW_RENUMBERING = 5;

/**
 * A weekly table tells how things go from now on, so lessons that are over stay as they were held.
 * Returns what is left to compare, and the number of lessons that it has set aside as unchanged.
 */
export function spareThePast(matching: Matching, now: string, skippedRows: ImportProblem[]) {
  const { listed, matches, unclaimed } = matching;
  const isOver = ({ end }: { end: string }) => end <= now;
  const weekly = listed.filter((each) => each.weekly);
  if (weekly.length === 0) return { ...matching, spared: 0 };

  const heldBefore = new Set(
    [...matches.values(), ...unclaimed].filter(isOver).map(matching.subjectKeyOf),
  );
  const spared = new Set<Listed>();
  const unheld = new Set<Listed>();
  for (const each of weekly) {
    const stored = matches.get(each);
    if (stored && isOver(stored)) spared.add(each);
    else if (!stored && isOver(each) && heldBefore.has(each.subjectKey)) unheld.add(each);
  }
  for (const row of new Set([...unheld].map((each) => each.row.row))) {
    skippedRows.push({ row, cause: 'its past weeks were not added; --from DAY adds them' });
  }
  return {
    ...matching,
    listed: listed.filter((each) => !spared.has(each) && !unheld.has(each)),
    unclaimed: unclaimed.filter((lesson) => !isOver(lesson)),
    spared: spared.size,
  };
}

/** Ids that are only a table's row numbers would drag past lessons, marks and all, to other days. */
export function refuseRenumbering({ listed, matches }: Matching, now: string): void {
  const wasHeldElsewhen = ({ start }: Listed, stored: StoredLesson | undefined) =>
    stored && stored.end <= now && lastImported(stored).start.slice(0, 10) !== start.slice(0, 10);
  const moved = listed.filter(
    (each) => each.sourceId && !each.weekly && wasHeldElsewhen(each, matches.get(each)),
  );
  if (moved.length < Math.max(MOVES_THAT_SHOW_RENUMBERING, listed.length / 2)) return;
  const cause = `its id and ${moved.length - 1} more belong to lessons already held on other days; if the ids are only row numbers, remove the column`;
  refuseOn([{ row: moved[0]?.row.row, column: 'id', cause }]);
}
