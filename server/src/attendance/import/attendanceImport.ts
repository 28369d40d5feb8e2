import { defineImporter, distinctRows } from '../../imports';
import { groupBy } from '../../platform/groupBy';
import { markLessons } from '../marking';
import type { MarkUpdate } from '../markUpdate';
import { declaredLessons } from './absencesOnly';
import { ATTENDANCE_COLUMNS, updateOf } from './columns';
import { withLessons } from './lessons';
import { withStudents } from './students';

export const attendanceImport = defineImporter({
  kind: 'attendance',
  columns: ATTENDANCE_COLUMNS,

  async store(tx, rows, job) {
    const { portal } = job;
    const declared = await declaredLessons(tx, job);
    const ofStudents = await withStudents(tx, rows);
    const { matched, skippedRows } = await withLessons(tx, ofStudents, portal.clock.utcOffset);
    const listed = distinctRows(
      matched.map(({ row, studentId, lesson }) => ({
        row: row.row,
        studentId,
        lessonId: lesson.id,
        update: updateOf(row),
      })),
      'status',
      ({ studentId, lessonId }) => `${studentId} ${lessonId}`,
    );
    const listedByLesson = groupBy(listed, ({ lessonId }) => lessonId);
    const declaredById = new Map(declared?.lessons.map((lesson) => [lesson.id, lesson]));
    const lessonById = new Map(declaredById);
    for (const { lesson } of matched) lessonById.set(lesson.id, lesson);
    const lessons = [...lessonById.values()];

    let absencesCleared = 0;
    const counts = await markLessons(portal, tx, {
      source: job.format === 'hemis' ? 'hemis' : 'table',
      lessons,
      onProgress: (done) => job.progress('marking lessons', done, lessons.length),
      onEdits(edits) {
        for (const { lesson, studentId, before } of edits) {
          if (before?.status !== 'absent') continue;
          const rows = listedByLesson.get(lesson.id) ?? [];
          if (!rows.some((row) => row.studentId === studentId)) absencesCleared++;
        }
      },
      updatesFor(lesson, stored) {
        const updates = new Map<string, MarkUpdate>(
          listedByLesson.get(lesson.id)?.map(({ studentId, update }) => [studentId, update]),
        );
        if (!declared || !declaredById.has(lesson.id)) return updates;
        for (const studentId of [...declared.rosterOf(lesson), ...stored.keys()]) {
          const status = stored.get(studentId)?.status;
          // A list of absences says nothing of lateness.
          if (updates.has(studentId) || status === 'late') continue;
          updates.set(studentId, { status: 'present' });
        }
        return updates;
      },
    });

    const now = portal.clock.iso();
    const marksAhead = matched.filter(({ lesson }) => lesson.start > now).length;
    return {
      ...counts,
      skippedRows,
      ...(declared && { absencesCleared }),
      ...(marksAhead > 0 && { marksAhead }),
    };
  },
});
