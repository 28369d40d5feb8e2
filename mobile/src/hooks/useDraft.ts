import { useEffect, useRef, useState } from 'react';
import type { z } from 'zod';
import { DRAFTS, studentStorage } from '@/storage/storage';
import { useStudent } from './useAppState';

/**
 * What a student is in the middle of, stored on every change, so that it survives a restart and
 * an expired session. `draft` is undefined until it has loaded. `schema` and `empty` are constants.
 */
export function useDraft<Draft>(name: string, schema: z.ZodType<Draft>, empty: Draft) {
  const studentId = useStudent().id;
  const key = `${DRAFTS}${name}`;
  const [loaded, setLoaded] = useState<{ key: string; draft: Draft }>();
  const latest = useRef(empty);

  useEffect(() => {
    let wanted = true;
    void studentStorage(studentId)
      .read(key, schema)
      .then((stored = empty) => {
        if (!wanted) return;
        latest.current = stored;
        setLoaded({ key, draft: stored });
      });
    return () => void (wanted = false);
  }, [studentId, key, schema, empty]);

  function show(draft: Draft) {
    latest.current = draft;
    setLoaded({ key, draft });
  }

  return {
    draft: loaded?.key === key ? loaded.draft : undefined,
    change(edit: (draft: Draft) => Draft): Promise<void> {
      show(edit(latest.current));
      const storage = studentStorage(studentId);
      // An emptied draft is not unsent work.
      const isEmpty = JSON.stringify(latest.current) === JSON.stringify(empty);
      return isEmpty ? storage.remove(key) : storage.writeIfPossible(key, latest.current);
    },
    clear(): Promise<void> {
      show(empty);
      return studentStorage(studentId).remove(key);
    },
  };
}
