import { eq } from 'drizzle-orm';
import {
  COLUMN,
  compareRecords,
  defineImporter,
  distinctRows,
  optional,
  refuseOn,
  type RowOf,
} from '../imports';
import { newId } from '../platform/database/columns';
import { isAnyOf, writeRows } from '../platform/database/queries';
import type { Tx } from '../platform/database/types';
import { groupBy } from '../platform/groupBy';
import type { Portal } from '../platform/portal';
import { announceEnrolments } from './changes';
import { enrolmentDates } from './enrolmentDates';
import { findGroups, subgroupName } from './groups';
import { semesterFinder } from './semesters';
import { studentFinder } from './students';
import { distinctNames, ensureSubjects, subjectsOfGroups, subjectSpeller } from './subjects';
import { enrolments, subjects } from './tables';

const columns = {
  studentNo: COLUMN.studentNo,
  group: COLUMN.group,
  subject: COLUMN.subject,
  subgroup: COLUMN.subgroup,
  semester: optional(COLUMN.semester),
  from: optional(COLUMN.firstDay),
  to: optional(COLUMN.lastDay),
};
type Row = RowOf<typeof columns>;

/** With no semester named: the current one that has the subject, else the next, else the last. */
async function subjectNamer(tx: Tx, groupIds: string[], today: string) {
  const semesterOf = await semesterFinder(tx, groupIds);
  const spell = await subjectSpeller(tx, groupIds);
  const offered = groupBy(await subjectsOfGroups(tx, groupIds), (s) => `${s.groupId} ${s.key}`);
  return (groupId: string, { subject: name, semester, from }: Row) => {
    const current = semesterOf(groupId, from ?? today);
    const taught = (offered.get(`${groupId} ${spell(groupId, name).key}`) ?? [])
      .map((subject) => subject.semester)
      .sort((a, b) => a - b);
    const nearest = taught.find((number) => number >= current) ?? taught.at(-1) ?? current;
    return { groupId, name, semester: semester ?? nearest };
  };
}

async function resolveRows({ clock }: Portal, tx: Tx, rows: Row[]) {
  const studentOf = await studentFinder(
    tx,
    rows.map(({ studentNo }) => studentNo),
  );
  const groupIds = await findGroups(
    tx,
    rows.map(({ group }) => group),
  );
  refuseOn(
    rows.flatMap(({ row, studentNo, group, from, to }) => {
      const problem = (column: string, cause: string) => [{ row, column, cause }];
      if (!studentOf(studentNo)) return problem('studentNo', `no student has number ${studentNo}`);
      if (!groupIds.has(group)) return problem('group', `there is no group "${group}"`);
      return from && to && to < from ? problem('to', 'the enrolment ends before it starts') : [];
    }),
  );
  const namer = await subjectNamer(tx, [...groupIds.values()], clock.today());
  const nameOf = (row: Row) => namer(groupIds.get(row.group) as string, row);
  const { subjectFor, created } = await ensureSubjects(tx, rows.map(nameOf));
  const dates = enrolmentDates(clock);
  const resolved = rows.map((row) => ({
    row: row.row,
    studentId: studentOf(row.studentNo)?.id as string,
    subject: subjectFor(nameOf(row)),
    subgroup: row.subgroup === undefined ? undefined : subgroupName(row.subgroup),
    startsAt: row.from ? dates.startsAt(row.from) : null,
    endsAt: row.to ? dates.endsAt(row.to) : null,
  }));
  const keyOf = (each: (typeof resolved)[number]) =>
    `${each.studentId} ${each.subject.id} ${each.startsAt}`;
  return { listed: distinctRows(resolved, 'subject', keyOf), created };
}

const slotOf = (studentId: string, { key, semester }: { key: string; semester: number }) =>
  `${studentId} ${semester} ${key}`;

export const enrolmentsImport = defineImporter({
  kind: 'enrolments',
  columns,

  /** A new enrolment ends the student's earlier one in that subject, unless the file has both. */
  async store(tx, rows, { portal }) {
    const { listed, created } = await resolveRows(portal, tx, rows);
    const stored = await tx
      .select({ enrolment: enrolments, subject: subjects })
      .from(enrolments)
      .innerJoin(subjects, eq(subjects.id, enrolments.subjectId))
      .where(isAnyOf(enrolments.studentId, [...new Set(listed.map((l) => l.studentId))]));
    stored.sort((a, b) => (a.enrolment.startsAt ?? '').localeCompare(b.enrolment.startsAt ?? ''));
    const bySlot = groupBy(stored, (each) => slotOf(each.enrolment.studentId, each.subject));
    const byId = new Map(stored.map(({ enrolment }) => [enrolment.id, enrolment]));

    // Rows with a first day choose first, so that a row without one cannot take their match.
    const unmatched = new Set(byId.values());
    const matches = listed
      .toSorted((a, b) => Number(!a.startsAt) - Number(!b.startsAt))
      .map((each) => {
        const earlier = (bySlot.get(slotOf(each.studentId, each.subject)) ?? []).map(
          ({ enrolment }) => enrolment,
        );
        const match = earlier.findLast(
          (old) =>
            unmatched.has(old) &&
            old.subjectId === each.subject.id &&
            (!each.startsAt || old.startsAt === each.startsAt),
        );
        if (match) unmatched.delete(match);
        return { ...each, earlier, match };
      });

    const ended: (typeof enrolments.$inferSelect)[] = [];
    const wanted = matches.map(({ studentId, subject, earlier, match, ...given }) => {
      const at = given.startsAt ?? portal.clock.iso();
      const replaced = earlier.filter(
        (old) => !match && unmatched.has(old) && (old.endsAt === null || old.endsAt > at),
      );
      for (const old of replaced) {
        unmatched.delete(old);
        ended.push({ ...old, endsAt: old.startsAt && old.startsAt > at ? old.startsAt : at });
      }
      return {
        id: match?.id ?? newId(),
        studentId,
        groupId: subject.groupId,
        subjectId: subject.id,
        subgroup: given.subgroup === undefined ? (match?.subgroup ?? null) : given.subgroup,
        startsAt: match ? match.startsAt : replaced.length > 0 ? at : given.startsAt,
        endsAt: given.endsAt ?? match?.endsAt ?? null,
      };
    });

    const { changed, counts } = compareRecords(wanted, ({ id }) => byId.get(id));
    await writeRows(tx, enrolments, [...changed, ...ended], {
      onConflict: { key: ['id'], update: ['subgroup', 'endsAt'] },
    });
    await announceEnrolments(portal, tx, [...new Set(changed.map(({ studentId }) => studentId))]);
    return { ...counts, ended: ended.length, newSubjects: distinctNames(created) };
  },
});
