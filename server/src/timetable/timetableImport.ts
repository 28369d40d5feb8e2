import { instantAt, toIso } from '@portal/contract/time';
import { ensureGroups, ensureSubjects, semesterFinder, subgroupName } from '../academics';
import { COLUMN, defineImporter, optional } from '../imports';
import { newId } from '../platform/database/columns';
import { writeRows } from '../platform/database/queries';
import { lessons } from './tables';
import { LESSONS_CHANGED } from './timetableCache';

export const timetableImport = defineImporter({
  kind: 'timetable',
  columns: {
    date: COLUMN.date,
    start: COLUMN.start,
    end: COLUMN.end,
    group: COLUMN.group,
    subject: COLUMN.subject,
    type: {
      type: 'choice',
      optional: true,
      aliases: ['turi', 'тип'],
      choices: { lecture: [], practice: [], lab: [], seminar: [], other: [] },
    },
    room: COLUMN.room,
    building: { type: 'text', optional: true, aliases: ['bino', 'корпус'] },
    teacher: { type: 'text', optional: true, aliases: ['oʻqituvchi', 'преподаватель'] },
    subgroup: COLUMN.subgroup,
    semester: optional(COLUMN.semester),
    status: {
      type: 'choice',
      optional: true,
      aliases: ['holat', 'статус'],
      choices: { scheduled: [], cancelled: [] },
    },
  },

  async store(tx, rows, { portal }) {
    const groupIdOf = await ensureGroups(
      tx,
      rows.map(({ group }) => group),
    );
    const semesterOf = await semesterFinder(tx, [
      ...new Set(rows.map((row) => groupIdOf(row.group))),
    ]);
    const subjectNameOf = (row: (typeof rows)[number]) => {
      const groupId = groupIdOf(row.group);
      return {
        groupId,
        semester: row.semester ?? semesterOf(groupId, row.date),
        name: row.subject,
      };
    };
    const { subjectFor } = await ensureSubjects(tx, rows.map(subjectNameOf));
    const at = (day: string, time: string) => toIso(instantAt(day, time, portal.clock.utcOffset));
    await writeRows(
      tx,
      lessons,
      rows.map((row) => ({
        id: newId(),
        groupId: groupIdOf(row.group),
        subjectId: subjectFor(subjectNameOf(row)).id,
        subgroup: subgroupName(row.subgroup),
        start: at(row.date, row.start),
        end: at(row.date, row.end),
        room: row.room ?? '',
        building: row.building ?? '',
        teacherName: row.teacher ?? '',
        type: row.type ?? 'other',
        status: row.status ?? 'scheduled',
      })),
    );
    await portal.signals.send(tx, LESSONS_CHANGED, 'all');
    return { created: rows.length, updated: 0, unchanged: 0 };
  },
});
