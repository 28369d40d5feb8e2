import { and } from 'drizzle-orm';
import type { Locale } from '@portal/contract/common';
import { compareRecords, nameKey } from '../imports';
import { tellStudents } from '../live';
import { newId } from '../platform/database/columns';
import { isAnyOf, writeRows } from '../platform/database/queries';
import type { Tx } from '../platform/database/types';
import type { Portal } from '../platform/portal';
import { announceEnrolments, announceGroups, semestersChanged } from './changes';
import { ensureGroups, subgroupName } from './groups';
import { isCurrentMembership, ownSemesters } from './semesters';
import { studentFinder, STUDENTS_CHANGED } from './students';
import { enrolments, students } from './tables';

/** A value that is undefined leaves the stored one as it is. */
export interface RosterEntry {
  studentNo: string;
  fullName: string;
  faculty: string;
  group: string;
  subgroup?: string | null;
  semester?: number | null;
  locale?: Locale | null;
  hemisId?: string | null;
}

/** Stores students. One whose group or subgroup changes keeps the old one's history until now. */
export async function saveRoster(portal: Portal, tx: Tx, entries: readonly RosterEntry[]) {
  const groupIdOf = await ensureGroups(
    tx,
    entries.map(({ group }) => group),
  );
  const storedAs = await studentFinder(
    tx,
    entries.map(({ studentNo }) => studentNo),
  );
  const wanted = entries.map((entry) => {
    const stored = storedAs(entry.studentNo);
    const groupId = groupIdOf(entry.group);
    const keptSubgroup = stored?.groupId === groupId ? stored.subgroup : null;
    return {
      id: stored?.id ?? newId(),
      studentNo: stored?.studentNo ?? entry.studentNo,
      fullName: entry.fullName,
      faculty: entry.faculty,
      groupId,
      subgroup: entry.subgroup === undefined ? keptSubgroup : subgroupName(entry.subgroup),
      semester: entry.semester ?? stored?.semester ?? null,
      officeLocale: entry.locale ?? stored?.officeLocale ?? null,
      hemisId: entry.hemisId ?? stored?.hemisId ?? null,
    };
  });
  const { created, updated, changed, counts } = compareRecords(wanted, (each) =>
    storedAs(each.studentNo),
  );
  const groupIds = [...new Set(changed.map(({ groupId }) => groupId))];
  const semestersBefore = await ownSemesters(tx, groupIds);
  await writeRows(
    tx,
    students,
    changed.map((student) => ({ ...student, key: nameKey(student.studentNo) })),
    {
      onConflict: {
        key: ['id'],
        update: ['fullName', 'faculty', 'semester', 'officeLocale', 'hemisId'],
      },
    },
  );

  const now = portal.clock.iso();
  const moved = updated.filter(({ studentNo, groupId, subgroup }) => {
    const stored = storedAs(studentNo);
    return stored?.groupId !== groupId || stored.subgroup !== subgroup;
  });
  const idsOf = (list: typeof wanted) => list.map(({ id }) => id);
  await tx
    .update(enrolments)
    .set({ endsAt: now })
    .where(and(isAnyOf(enrolments.studentId, idsOf(moved)), isCurrentMembership));
  const memberships = (list: typeof wanted, startsAt: string | null) =>
    list.map(({ id, groupId, subgroup }) => ({
      id: newId(),
      studentId: id,
      groupId,
      subgroup,
      startsAt,
    }));
  await writeRows(tx, enrolments, [...memberships(created, null), ...memberships(moved, now)]);

  await portal.signals.send(tx, STUDENTS_CHANGED, idsOf(updated));
  await tellStudents(portal, tx, idsOf(updated), 'profile');
  await announceEnrolments(portal, tx, idsOf(moved));

  const semestersAfter = await ownSemesters(tx, groupIds);
  const shifted = groupIds.filter((id) => semestersAfter.get(id) !== semestersBefore.get(id));
  const firstKnown = shifted.filter((id) => !semestersBefore.has(id));
  await portal.events.emit(tx, semestersChanged, { groupIds: firstKnown });
  await announceGroups(portal, tx, shifted);
  return { counts, created };
}
