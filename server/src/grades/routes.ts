import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { idSchema, OK, okSchema } from '@portal/contract/common';
import { gradeListSchema, scoreSchema } from '@portal/contract/grades';
import { requireOwnSubject, studentByNo, studentNoParamsSchema } from '../academics';
import { tellStudents } from '../live';
import type { Routes } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { setGrades } from './setGrades';
import { grades } from './tables';
import { gradesOfStudent, transcriptOf } from './transcript';

const gradeParamsSchema = studentNoParamsSchema.extend({ subjectId: idSchema });

export function gradeRoutes({ student, office }: Routes, portal: Portal): void {
  student.get(
    '/grades',
    { schema: { summary: 'Grades and GPA of every semester', response: { 200: gradeListSchema } } },
    ({ studentId }) => transcriptOf(portal, studentId),
  );

  office.get(
    '/students/:studentNo/grades',
    {
      schema: {
        summary: "A student's grades and GPA",
        params: studentNoParamsSchema,
        response: { 200: gradeListSchema },
      },
    },
    async ({ params }) => transcriptOf(portal, (await studentByNo(portal.db, params.studentNo)).id),
  );

  office.put(
    '/students/:studentNo/grades/:subjectId',
    {
      schema: {
        summary: "Set a student's score in a subject",
        params: gradeParamsSchema,
        body: z.object({ score: scoreSchema }),
        response: { 200: okSchema },
      },
    },
    ({ params: { studentNo, subjectId }, body: { score } }) =>
      portal.transaction(async (tx) => {
        const { id: studentId } = await studentByNo(tx, studentNo);
        const earlier = await gradesOfStudent(tx, studentId);
        // A grade from a former group can still be corrected.
        if (!earlier.some((grade) => grade.subjectId === subjectId)) {
          await requireOwnSubject(tx, studentId, subjectId, portal.clock.iso());
        }
        await setGrades(portal, tx, [{ studentId, subjectId, score }]);
        return OK;
      }),
  );

  office.delete(
    '/students/:studentNo/grades/:subjectId',
    {
      schema: {
        summary: 'Remove a grade that was entered by mistake',
        params: gradeParamsSchema,
        response: { 200: okSchema },
      },
    },
    ({ params: { studentNo, subjectId } }) =>
      portal.transaction(async (tx) => {
        const { id } = await studentByNo(tx, studentNo);
        await tx
          .delete(grades)
          .where(and(eq(grades.studentId, id), eq(grades.subjectId, subjectId)));
        await tellStudents(portal, tx, [id], 'grades', 'retakes');
        return OK;
      }),
  );
}
