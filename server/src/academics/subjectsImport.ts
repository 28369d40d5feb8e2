import { COLUMN, compareRecords, defineImporter, distinctRows } from '../imports';
import { writeRows } from '../platform/database/queries';
import { announceGroups, semestersChanged } from './changes';
import { ensureListedGroups } from './groups';
import { firstSemesters, statedSemesters } from './semesters';
import { distinctNames, ensureSubjects } from './subjects';
import { subjects } from './tables';

export const subjectsImport = defineImporter({
  kind: 'subjects',
  columns: {
    group: COLUMN.group,
    subject: COLUMN.subject,
    semester: COLUMN.semester,
    credits: {
      type: 'number',
      min: 0,
      max: 100,
      optional: true,
      aliases: ['credit', 'ects', 'kredit', 'kreditlar', 'кредит', 'кредиты'],
    },
    classroomHours: {
      type: 'integer',
      min: 0,
      max: 2000,
      optional: true,
      aliases: [
        'auditoriya soati',
        'auditoriya soatlari',
        'dars soati',
        'аудиторные часы',
        'аудиторных часов',
        'ауд. часы',
      ],
    },
  },

  /** An empty cell leaves the stored value as it is; 0 hours stands for "not known". */
  async store(tx, rows, { portal }) {
    const { groupIdOf, groupIds, newGroups } = await ensureListedGroups(tx, rows);
    const { unstated } = await statedSemesters(tx, groupIds);
    const before = await firstSemesters(tx, unstated);
    const nameOf = ({ group, semester, subject }: (typeof rows)[number]) => ({
      groupId: groupIdOf(group),
      semester,
      name: subject,
    });
    const { subjectFor, created } = await ensureSubjects(tx, rows.map(nameOf));
    const wanted = distinctRows(
      rows.map((row) => {
        const stored = subjectFor(nameOf(row));
        const credits = row.credits ?? stored.credits;
        const classroomHours = (row.classroomHours ?? stored.classroomHours) || null;
        return { ...stored, credits, classroomHours, row: row.row };
      }),
      'subject',
      ({ id }) => id,
    );

    const isNew = new Set(created);
    const { changed, counts } = compareRecords(
      wanted.map(({ row, ...subject }) => subject),
      (subject) => (isNew.has(subjectFor(subject)) ? undefined : subjectFor(subject)),
    );
    await writeRows(tx, subjects, changed, {
      onConflict: { key: ['id'], update: ['credits', 'classroomHours'] },
    });
    // Lessons follow the semester that only this import tells, but not back to an earlier one.
    const told = [...(await firstSemesters(tx, unstated)).values()].filter(
      ({ groupId, described }) => described && described >= (before.get(groupId)?.described ?? 0),
    );
    await portal.events.emit(tx, semestersChanged, {
      groupIds: told.map(({ groupId }) => groupId),
    });
    await announceGroups(
      portal,
      tx,
      changed.map(({ groupId }) => groupId),
    );
    return { ...counts, newSubjects: distinctNames(created), newGroups };
  },
});
