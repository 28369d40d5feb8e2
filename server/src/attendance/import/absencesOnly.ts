import { and, gte, lt, lte } from 'drizzle-orm';
import { addDays, daysBetween } from '@portal/contract/time';
import { findGroups, groupNamesIn } from '../../academics';
import type { ImportJob } from '../../imports';
import { isAnyOf } from '../../platform/database/queries';
import type { Db } from '../../platform/database/types';
import { invalid } from '../../platform/errors';
import { lessons } from '../../timetable';
import { rosterFinder, selectTaught } from '../rosters';
import { isCounted } from '../rules';

const MAX_DAYS = 366;

function declarationIn({ options }: ImportJob) {
  const { absencesOnly, groups = options.group, from, to } = options;
  if (!absencesOnly) {
    if (options.groups || from || to) throw invalid('groups, from and to need absencesOnly.');
    return undefined;
  }
  const names = groupNamesIn(groups ?? '');
  if (names.length === 0 || !from || !to) {
    throw invalid('absencesOnly needs groups, from and to: whose absences, and of which days.');
  }
  if (from > to || daysBetween(from, to) >= MAX_DAYS) {
    throw invalid(`"to" must not be before "from", nor over ${MAX_DAYS} days after it.`);
  }
  return { names, from, to };
}

/** The finished lessons whose every absence the file is declared to list, and their students. */
export async function declaredLessons(db: Db, job: ImportJob) {
  const declaration = declarationIn(job);
  if (!declaration) return undefined;
  const { names, from, to } = declaration;
  const idByName = await findGroups(db, names);
  const unknown = names.filter((name) => !idByName.has(name));
  if (unknown.length > 0) throw invalid(`No group is named ${unknown.join(', ')}.`);

  const { clock } = job.portal;
  const groupIds = [...idByName.values()];
  const held = await selectTaught(
    db,
    and(
      isAnyOf(lessons.groupId, groupIds),
      gte(lessons.start, clock.dawnOf(from)),
      lt(lessons.start, clock.dawnOf(addDays(to, 1))),
      lte(lessons.end, clock.iso()),
    ),
  );
  return { lessons: held.filter(isCounted), rosterOf: await rosterFinder(db, groupIds) };
}
