import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { z } from 'zod';
import { DRAFTS, studentStorage } from '@/storage/storage';
import { useStudent } from './useAppState';

/** Whether another screen has left a draft of this name, looked up on each return to this one. */
export function useHasDraft(name: string): boolean {
  const studentId = useStudent().id;
  const [found, setFound] = useState(false);
  useFocusEffect(
    useCallback(() => {
      void studentStorage(studentId)
        .read(`${DRAFTS}${name}`, z.unknown())
        .then((draft) => setFound(draft !== undefined));
    }, [studentId, name]),
  );
  return found;
}
