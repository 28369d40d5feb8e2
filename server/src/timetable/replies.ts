import { constants } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import { addDays, DAY, startOfDay } from '@portal/contract/time';
import { PreparedJson } from '../platform/http/preparedJson';
import { KeyedCache } from '../platform/keyedCache';
import type { Portal } from '../platform/portal';
import { jsonWithLessons } from './groupTimetable';
import { holidaysIn } from './holidays';
import { keptDays } from './keptDays';
import { countBelow, entriesOf } from './studentLessons';
import type { Sources } from './timetableCache';

const MAX_CACHED_BYTES = 32 * 1024 * 1024;
const OVERHEAD_BYTES = 1024;

const sizeOf = (reply: PreparedJson) => reply.size + OVERHEAD_BYTES;

/** Names the content of the sources. A change gives a new name, so no reply needs to be dropped. */
function keyOf({ studentId, membership, groups }: Sources): string {
  let key = membership.signature;
  for (const { version, singledOut } of groups) {
    key += singledOut.has(studentId) ? ` ${version}${studentId}` : ` ${version}`;
  }
  return key;
}

/** The two replies that students read most, each made once for all who are enrolled alike. */
export function replyCache({ db, clock }: Portal) {
  const stretches = new LRUCache<string, PreparedJson>({
    maxSize: MAX_CACHED_BYTES,
    sizeCalculation: sizeOf,
  });
  const semesters = new KeyedCache<PreparedJson>({ max: MAX_CACHED_BYTES, sizeOf });

  function lessonsBetween(sources: Sources, from: number, to: number, gzip: boolean): PreparedJson {
    // Stretches that hold the same lessons share a reply, whatever their exact bounds.
    let key = `${keyOf(sources)} ${gzip}`;
    for (const { starts, ends } of sources.groups) {
      key += ` ${countBelow(ends, from + 1)} ${countBelow(starts, to)}`;
    }
    const known = stretches.peek(key);
    if (known) return known;
    const json = jsonWithLessons(entriesOf(sources, from, to));
    const reply = new PreparedJson(json);
    stretches.set(key, gzip ? reply.shrink() : reply);
    return reply;
  }

  function timetable(sources: Sources): PreparedJson | Promise<PreparedJson> {
    const key = `${keyOf(sources)} ${Math.floor((clock.now() + clock.utcOffset) / DAY)}`;
    const load = async () => {
      const days = keptDays(sources, clock);
      const entries = entriesOf(
        sources,
        startOfDay(days.from, clock.utcOffset),
        startOfDay(addDays(days.to, 1), clock.utcOffset),
      );
      const holidays = await holidaysIn(db, days);
      const json = jsonWithLessons(entries, { ...days, holidays });
      return new PreparedJson(json, constants.Z_BEST_COMPRESSION).shrink();
    };
    return semesters.peek(key) ?? semesters.get(key, load);
  }

  return { lessonsBetween, timetable };
}
