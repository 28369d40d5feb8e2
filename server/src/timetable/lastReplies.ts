import { LRUCache } from 'lru-cache';
import type { PreparedReply } from '../platform/http/preparedReply';
import type { Sources } from './timetableCache';

const MAX_CACHED_BYTES = 80 * 1024 * 1024;
const OVERHEAD_BYTES = 1024;

/** Names the students who get the same replies as this one. */
const audienceOf = ({ studentId, membership, groups }: Sources): string =>
  groups.some(({ singledOut }) => singledOut.has(studentId)) ? studentId : membership.signature;

/** Names the content of the sources. A change gives a new name, so no reply needs to be dropped. */
export function contentOf({ membership, groups }: Sources): string {
  let content = membership.signature;
  for (const { version } of groups) content += ` ${version}`;
  return content;
}

/** Only each audience's last reply is kept, so memory follows the groups and not the requests. */
export function lastReplies() {
  const kept = new LRUCache<string, { content: string; reply: PreparedReply }>({
    maxSize: MAX_CACHED_BYTES,
    sizeCalculation: ({ reply }) => reply.size + OVERHEAD_BYTES,
  });
  return {
    find(sources: Sources, content: string): PreparedReply | undefined {
      const last = kept.peek(audienceOf(sources));
      return last?.content === content ? last.reply : undefined;
    },
    keep(sources: Sources, content: string, reply: PreparedReply): PreparedReply {
      kept.set(audienceOf(sources), { content, reply });
      return reply;
    },
  };
}
