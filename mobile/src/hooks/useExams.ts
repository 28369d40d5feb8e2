import { useMemo } from 'react';
import { canBeBarred, type Exam, type ExamList } from '@portal/contract/exams';
import { attendanceRead } from '@/store/reads/attendance';
import { examsRead } from '@/store/reads/exams';
import { useCachedRead, type CachedRead } from './useCachedRead';

/** The student's exams, marked where their attendance bars them. The server enforces the bar. */
export function useExams(): CachedRead<ExamList> {
  const read = useCachedRead(examsRead);
  const list = read.data;
  const subjects = useCachedRead(attendanceRead).data?.subjects;
  const data = useMemo(() => {
    const barred = (subjects ?? [])
      .filter((each) => each.barred)
      .flatMap((each) => [each.subjectId, ...each.formerSubjectIds]);
    const marked = (exam: Exam): Exam =>
      canBeBarred(exam) && barred.includes(exam.subjectId) ? { ...exam, obstacle: 'barred' } : exam;
    return list && { ...list, exams: list.exams.map(marked) };
  }, [list, subjects]);
  return { ...read, data };
}
