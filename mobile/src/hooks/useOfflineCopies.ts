import { attendanceRead } from '@/store/reads/attendance';
import { examsRead } from '@/store/reads/exams';
import { gradesRead } from '@/store/reads/grades';
import { invoicesRead } from '@/store/reads/payments';
import { subjectsRead } from '@/store/reads/study';
import { useCachedRead } from './useCachedRead';

/** Fetches ahead the lists that no other errand reads, so that they show offline unopened. */
export function useOfflineCopies(): void {
  useCachedRead(attendanceRead);
  useCachedRead(examsRead);
  useCachedRead(gradesRead);
  useCachedRead(subjectsRead());
  useCachedRead(invoicesRead);
}
