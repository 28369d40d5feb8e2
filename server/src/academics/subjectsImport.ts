import { COLUMN, compareRecords, defineImporter, distinctRows } from '../imports';
import { writeRows } from '../platform/database/queries';
import { announceGroups } from './changes';
import { ensureListedGroups } from './groups';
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
    const { groupIdOf, newGroups } = await ensureListedGroups(tx, rows);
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
    await announceGroups(
      portal,
      tx,
      changed.map(({ groupId }) => groupId),
    );
    return { ...counts, newSubjects: distinctNames(created), newGroups };
  },
});
