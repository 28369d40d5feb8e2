import { useEffect } from 'react';
import { SECOND } from '@portal/contract/time';
import { loadLiveCode } from '@/components/studentId/loadableLiveCode';
import { studentIdRead } from '@/store/reads/studentId';
import { useCachedRead } from './useCachedRead';

const AFTER_LAUNCH = 5 * SECOND;

/** The ID card must show offline even if it has never been opened, so it is fetched ahead. */
export function useStudentIdErrands(): void {
  useCachedRead(studentIdRead);
  useEffect(() => {
    const timer = setTimeout(loadLiveCode, AFTER_LAUNCH);
    return () => clearTimeout(timer);
  }, []);
}
