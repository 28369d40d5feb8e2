import { constants } from 'node:zlib';
import { addDays, DAY, startOfDay } from '@portal/contract/time';
import { PreparedReply } from '../platform/http/preparedReply';
import type { Portal } from '../platform/portal';
import { jsonWithLessons } from './groupTimetable';
import { holidaysIn } from './holidays';
import { keptDays } from './keptDays';
import { contentOf, lastReplies } from './lastReplies';
import { countBelow, entriesOf } from './studentLessons';
import type { Sources } from './timetableCache';

/** The two replies that students read most, each made once for all who are enrolled alike. */
export function replyCache({ db, clock }: Portal) {
  const [stretches, semesters] = [lastReplies(), lastReplies()];

  function lessonsBetween(
    sources: Sources,
    from: number,
    to: number,
    gzip: boolean,
  ): PreparedReply {
    // Stretches that hold the same lessons share a reply, whatever their exact bounds.
    let content = `${contentOf(sources)} ${gzip}`;
    for (const { starts, ends } of sources.groups) {
      content += ` ${countBelow(ends, from + 1)} ${countBelow(starts, to)}`;
    }
    const known = stretches.find(sources, content);
    if (known) return known;
    const reply = new PreparedReply(jsonWithLessons(entriesOf(sources, from, to)));
    return stretches.keep(sources, content, gzip ? reply.shrink() : reply);
  }

  async function makeSemester(sources: Sources, content: string): Promise<PreparedReply> {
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
    const reply = new PreparedReply(json, constants.Z_BEST_COMPRESSION).shrink();
    return semesters.keep(sources, content, reply);
  }

  function timetable(sources: Sources): PreparedReply | Promise<PreparedReply> {
    const content = `${contentOf(sources)} ${Math.floor((clock.now() + clock.utcOffset) / DAY)}`;
    return semesters.find(sources, content) ?? makeSemester(sources, content);
  }

  return { lessonsBetween, timetable };
}
