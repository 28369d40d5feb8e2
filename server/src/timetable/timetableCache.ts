import { enrolmentLoader, GROUPS_CHANGED, STUDENTS_CHANGED, type Enrolment } from '../academics';
import { KeyedCache } from '../platform/keyedCache';
import { perPortal } from '../platform/portal';
import { digest } from '../platform/secrets';
import { groupLoader, type GroupTimetable } from './groupTimetable';

/** Its keys are the ids of groups whose lessons changed. */
export const LESSONS_CHANGED = 'lessons';

const MAX_CACHED_STUDENTS = 100_000;
const MAX_CACHED_LESSONS = 1_200_000;
/** What a group costs to keep before any lesson, counted in lessons. */
const GROUP_OVERHEAD = 20;
const SIGNATURE_LENGTH = 20;

interface Membership {
  enrolments: readonly Enrolment[];
  /** Every group that the student studies or has studied with. */
  groupIds: readonly string[];
  /** Equal for students who are enrolled alike, and so can share a reply. */
  signature: string;
}

/** All that a student's lessons are drawn from. `groups` is in the order of `groupIds`. */
export interface Sources {
  studentId: string;
  membership: Membership;
  groups: readonly GroupTimetable[];
}

function membershipOf(enrolments: readonly Enrolment[]): Membership {
  const terms = enrolments.map((enrolment) => JSON.stringify({ ...enrolment, studentId: '' }));
  return {
    enrolments,
    groupIds: [...new Set(enrolments.map(({ groupId }) => groupId))].sort(),
    signature: digest(terms.sort().join()).slice(0, SIGNATURE_LENGTH),
  };
}

export const timetableCache = perPortal(({ db, signals }) => {
  const memberships = new KeyedCache<Membership>({ max: MAX_CACHED_STUDENTS });
  const timetables = new KeyedCache<GroupTimetable>({
    max: MAX_CACHED_LESSONS,
    sizeOf: ({ entries }) => entries.length + GROUP_OVERHEAD,
  });
  const loadEnrolments = enrolmentLoader(db);
  const loadGroup = groupLoader(db);
  signals.on(STUDENTS_CHANGED, (studentIds) => memberships.drop(studentIds));
  signals.on(LESSONS_CHANGED, (groupIds) => timetables.drop(groupIds));
  signals.on(GROUPS_CHANGED, (groupIds) => timetables.drop(groupIds));

  return {
    /** The sources, if they are all in memory. */
    peek(studentId: string): Sources | undefined {
      const membership = memberships.peek(studentId);
      if (!membership) return undefined;
      const groups = membership.groupIds.map((id) => timetables.peek(id));
      return groups.every((group) => group !== undefined)
        ? { studentId, membership, groups }
        : undefined;
    },

    async load(studentId: string): Promise<Sources> {
      const membership = await memberships.get(studentId, async () =>
        membershipOf(await loadEnrolments(studentId)),
      );
      const groups = await Promise.all(
        membership.groupIds.map((id) => timetables.get(id, () => loadGroup(id))),
      );
      return { studentId, membership, groups };
    },
  };
});
