import { constants } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import { addDays, DAY, startOfDay } from '@portal/contract/time';
import { PreparedJson } from '../platform/http/preparedJson';
import type { Portal } from '../platform/portal';
import { jsonWithLessons } from './groupTimetable';
import { holidaysIn } from './holidays';
import { keptDays } from './keptDays';
import { countBelow, entriesOf } from './studentLessons';
import type { Sources } from './timetableCache';

const MAX_CACHED_BYTES = 80 * 1024 * 1024;
const OVERHEAD_BYTES = 1024;

/** Names the students who get the same replies as this one. */
const audienceOf = ({ studentId, membership, groups }: Sources): string =>
  groups.some(({ singledOut }) => singledOut.has(studentId)) ? studentId : membership.signature;

/** Names the content of the sources. A change gives a new name, so no reply needs to be dropped. */
function contentOf({ membership, groups }: Sources): string {
  let content = membership.signature;
  for (const { version } of groups) content += ` ${version}`;
  return content;
}

/** Only each audience's last reply is kept, so memory follows the groups and not the requests. */
function lastReplies() {
  const kept = new LRUCache<string, { content: string; reply: PreparedJson }>({
    maxSize: MAX_CACHED_BYTES,
    sizeCalculation: ({ reply }) => reply.size + OVERHEAD_BYTES,
  });
  return {
    find(sources: Sources, content: string): PreparedJson | undefined {
      const last = kept.peek(audienceOf(sources));
      return last?.content === content ? last.reply : undefined;
    },
    keep(sources: Sources, content: string, reply: PreparedJson): PreparedJson {
      kept.set(audienceOf(sources), { content, reply });
      return reply;
    },
  };
}

/** The two replies that students read most, each made once for all who are enrolled alike. */
export function replyCache({ db, clock }: Portal) {
  const [stretches, semesters] = [lastReplies(), lastReplies()];

  function lessonsBetween(sources: Sources, from: number, to: number, gzip: boolean): PreparedJson {
    // Stretches that hold the same lessons share a reply, whatever their exact bounds.
    let content = `${contentOf(sources)} ${gzip}`;
    for (const { starts, ends } of sources.groups) {
      content += ` ${countBelow(ends, from + 1)} ${countBelow(starts, to)}`;
    }
    const known = stretches.find(sources, content);
    if (known) return known;
    const reply = new PreparedJson(jsonWithLessons(entriesOf(sources, from, to)));
    return stretches.keep(sources, content, gzip ? reply.shrink() : reply);
  }

  async function makeSemester(sources: Sources, content: string): Promise<PreparedJson> {
    const days = keptDays(sources, clock);
    const holidays = await holidaysIn(db, days);
    // After a change, a whole group asks at once.
    const madeMeanwhile = semesters.find(sources, content);
    if (madeMeanwhile) return madeMeanwhile;
    const entries = entriesOf(
      sources,
      startOfDay(days.from, clock.utcOffset),
      startOfDay(addDays(days.to, 1), clock.utcOffset),
    );
    const json = jsonWithLessons(entries, { ...days, holidays });
    const reply = new PreparedJson(json, constants.Z_BEST_COMPRESSION).shrink();
    return semesters.keep(sources, content, reply);
  }

  function timetable(sources: Sources): PreparedJson | Promise<PreparedJson> {
    const content = `${contentOf(sources)} ${Math.floor((clock.now() + clock.utcOffset) / DAY)}`;
    return semesters.find(sources, content) ?? makeSemester(sources, content);
  }

  return { lessonsBetween, timetable };
}
