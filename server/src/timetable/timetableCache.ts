import { GROUPS_CHANGED, memberships, type Membership } from '../academics';
import { KeyedCache } from '../platform/keyedCache';
import { perPortal } from '../platform/portal';
import { groupLoader, type GroupTimetable } from './groupTimetable';

/** Its keys are the ids of groups whose lessons changed. */
export const LESSONS_CHANGED = 'lessons';

const MAX_CACHED_LESSONS = 4_000_000;
/** What a group costs to keep before any lesson, counted in lessons. */
const GROUP_OVERHEAD = 20;

/** All that a student's lessons are drawn from. `groups` is in the order of `groupIds`. */
export interface Sources {
  studentId: string;
  membership: Membership;
  groups: readonly GroupTimetable[];
}

export const timetableCache = perPortal((portal) => {
  const { db, signals } = portal;
  const students = memberships(portal);
  const timetables = new KeyedCache<GroupTimetable>({
    max: MAX_CACHED_LESSONS,
    sizeOf: ({ entries }) => entries.length + GROUP_OVERHEAD,
  });
  const loadGroup = groupLoader(db);
  signals.on(LESSONS_CHANGED, (groupIds) => timetables.drop(groupIds));
  signals.on(GROUPS_CHANGED, (groupIds) => timetables.drop(groupIds));

  return {
    /** The sources, if they are all in memory. */
    peek(studentId: string): Sources | undefined {
      const membership = students.peek(studentId);
      if (!membership) return undefined;
      const groups = membership.groupIds.map((id) => timetables.peek(id));
      return groups.every((group) => group !== undefined)
        ? { studentId, membership, groups }
        : undefined;
    },

    async load(studentId: string): Promise<Sources> {
      const membership = await students.get(studentId);
      const groups = await Promise.all(
        membership.groupIds.map((id) => timetables.get(id, () => loadGroup(id))),
      );
      return { studentId, membership, groups };
    },
  };
});
