import type { SubjectList } from '@portal/contract/study';
import { ownSubjects, type Subject } from '../academics';
import type { Portal } from '../platform/portal';
import { semesterOfGroup } from './groupSemester';
import { masteryOf } from './path';

/** The semester under way or, if it has no subjects yet, the last one that has. */
async function currentSemester(portal: Portal, own: readonly Subject[], all: number[]) {
  if (all.length < 2) return all[0] ?? 1;
  const groupIds = [...new Set(own.map(({ groupId }) => groupId))];
  // A retake puts the student with a younger group as well.
  const current = Math.max(
    ...(await Promise.all(groupIds.map((id) => semesterOfGroup(portal, id)))),
  );
  return all.findLast((semester) => semester <= current) ?? Math.min(...all);
}

export async function subjectListOf(
  portal: Portal,
  studentId: string,
  wanted: number | undefined,
): Promise<SubjectList> {
  const own = await ownSubjects(portal, studentId);
  const semesters = [...new Set(own.map(({ semester }) => semester))].sort((a, b) => a - b);
  const semester = wanted ?? (await currentSemester(portal, own, semesters));
  const listed = own
    .filter((subject) => subject.semester === semester)
    .sort((a, b) => (a.key < b.key ? -1 : 1));
  return { semester, semesters, subjects: await masteryOf(portal, studentId, listed) };
}
