import { GROUPS_CHANGED, semesterFinder, STUDENTS_CHANGED } from '../academics';
import { KeyedCache } from '../platform/keyedCache';
import { perPortal, type Portal } from '../platform/portal';

const MAX_CACHED_GROUPS = 10_000;

const calendarsOf = perPortal(({ signals }) => {
  const calendars = new KeyedCache<Awaited<ReturnType<typeof semesterFinder>>>({
    max: MAX_CACHED_GROUPS,
  });
  signals.on(GROUPS_CHANGED, (groupIds) => calendars.drop(groupIds));
  // A group with no dates takes its students' semester.
  signals.on(STUDENTS_CHANGED, () => calendars.drop('all'));
  return calendars;
});

export async function semesterOfGroup(portal: Portal, groupId: string): Promise<number> {
  const load = () => semesterFinder(portal.db, [groupId]);
  return (await calendarsOf(portal).get(groupId, load))(groupId, portal.clock.today());
}
