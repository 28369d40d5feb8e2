import { and, gt, isNotNull, isNull, or } from 'drizzle-orm';
import type { ImportProblem } from '@portal/contract/imports';
import { enrolments, subgroupName } from '../../academics';
import { isAnyOf } from '../../platform/database/queries';
import type { Db } from '../../platform/database/types';
import { groupBy } from '../../platform/groupBy';
import type { GroupPlan, Span } from './plan';

/** The first row of each subgroup that nobody is in, where the group's students have subgroups. */
export async function emptySubgroups(db: Db, plans: readonly GroupPlan[], span: Span) {
  if (plans.length === 0) return [];
  const { groupId, subgroup, endsAt } = enrolments;
  const groupIds = plans.map(({ id }) => id);
  const inForce = or(isNull(endsAt), gt(endsAt, span.first));
  const attended = await db
    .selectDistinct({ groupId, subgroup })
    .from(enrolments)
    .where(and(isAnyOf(groupId, groupIds), isNotNull(subgroup), inForce))
    .orderBy(subgroup);
  const byGroup = groupBy(attended, (each) => each.groupId);

  return plans.flatMap(({ id, name, rows }): ImportProblem[] => {
    const known = byGroup.get(id)?.map((each) => each.subgroup);
    if (!known) return [];
    return [...groupBy(rows, (row) => row.subgroup)].flatMap(([cell, [first]]) => {
      const listed = subgroupName(cell);
      if (listed === null || known.includes(listed)) return [];
      const cause = `no student of ${name} is in subgroup ${listed}, only in ${known.join(', ')}`;
      return { row: first?.row, column: 'subgroup', cause };
    });
  });
}
