import { groupBy } from '../../platform/groupBy';
import { sameValues } from '../revisions';
import type { StoredLesson } from '../tables';
import { slotKey, valuesOf, type Listed } from './listed';

/** A lesson that the office added has had no row, so it stands in for one. */
export const lastImported = (lesson: StoredLesson) => lesson.source ?? lesson;

/** One group's lessons in the file, beside its stored ones. */
export interface Matching {
  listed: readonly Listed[];
  matches: ReadonlyMap<Listed, StoredLesson>;
  unclaimed: readonly StoredLesson[];
  subjectKeyOf(lesson: StoredLesson): string;
}

/**
 * Pairs one group's listed lessons with its stored ones, each at most once: by source id, else by
 * subject, subgroup and the start last imported, else by the start that the office has given since.
 */
export function matchLessons(
  listed: readonly Listed[],
  stored: readonly StoredLesson[],
  subjectKeyOf: (lesson: StoredLesson) => string,
  sourceKind: string,
): Matching {
  const matches = new Map<Listed, StoredLesson>();
  const unclaimed = new Set(stored);

  /** One system gave them different ids and rooms: parallel lessons, perhaps from two files. */
  const areParallel = (each: Listed, lesson: StoredLesson) =>
    each.sourceId !== null &&
    lesson.sourceKind === sourceKind &&
    lesson.sourceId !== each.sourceId &&
    valuesOf(each, lastImported(lesson)).room !== lastImported(lesson).room;

  function pair(
    storedKey: (lesson: StoredLesson) => string | null,
    listedKey: (each: Listed) => string | null,
    ...preferences: ((each: Listed, lesson: StoredLesson) => boolean)[]
  ) {
    if (unclaimed.size === 0 || matches.size === listed.length) return;
    const candidates = groupBy(unclaimed, storedKey);
    candidates.delete(null);
    // Close likenesses go first, so that parallel lessons do not swap.
    for (const prefers of [...preferences, () => true]) {
      for (const each of listed) {
        if (matches.has(each)) continue;
        const lesson = candidates
          .get(listedKey(each))
          ?.find(
            (candidate) =>
              unclaimed.has(candidate) && prefers(each, candidate) && !areParallel(each, candidate),
          );
        if (!lesson) continue;
        matches.set(each, lesson);
        unclaimed.delete(lesson);
      }
    }
  }

  const slotOf = ({ subjectKey, subgroup, start }: Listed) => slotKey(subjectKey, subgroup, start);
  const isSame = (each: Listed, lesson: StoredLesson) =>
    sameValues(valuesOf(each, lastImported(lesson)), lastImported(lesson));
  const agreesOn = (field: 'room' | 'status') => (each: Listed, lesson: StoredLesson) =>
    valuesOf(each)[field] === lastImported(lesson)[field];
  const likenesses = [isSame, agreesOn('room'), agreesOn('status')];
  const atStart = (startOf: (lesson: StoredLesson) => string) => (lesson: StoredLesson) =>
    slotKey(subjectKeyOf(lesson), lesson.subgroup, startOf(lesson));

  pair(
    ({ sourceId }) => sourceId,
    ({ sourceId }) => sourceId,
  );
  pair(
    atStart((lesson) => lastImported(lesson).start),
    slotOf,
    ...likenesses,
  );
  pair(
    atStart((lesson) => lesson.start),
    slotOf,
    ...likenesses,
  );
  return { listed, matches, unclaimed: [...unclaimed], subjectKeyOf };
}
