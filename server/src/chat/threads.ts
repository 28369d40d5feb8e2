import { and, asc, desc, eq, gt, lt } from 'drizzle-orm';
import { z } from 'zod';
import { MESSAGES_PER_PAGE } from '@portal/contract/chat';
import { nameKey, tidy } from '../imports';
import { tellStudents } from '../live';
import type { Db, Tx } from '../platform/database/types';
import { found } from '../platform/errors';
import type { Portal } from '../platform/portal';
import { messages, threads, type ThreadRow } from './tables';

/** A thread as one side sees it: a student only their own, and the office (null) any. */
export interface ThreadAccess {
  threadId: string;
  studentId: string | null;
}

const selectThread = (db: Db, { threadId, studentId }: ThreadAccess) =>
  db
    .select()
    .from(threads)
    .where(
      and(
        eq(threads.id, threadId),
        studentId === null ? undefined : eq(threads.studentId, studentId),
      ),
    );

/** Writers take turns on the thread's row, so its messages commit in the order of their numbers. */
export const lockThread = async (tx: Tx, access: ThreadAccess): Promise<ThreadRow> =>
  found(await selectThread(tx, access).for('update'), 'thread');

/** The one thread between these two, created if it is new. */
export async function ensureThread(db: Db, studentId: string, teacher: string): Promise<ThreadRow> {
  const teacherKey = nameKey(teacher);
  const rows = await db
    .insert(threads)
    .values({ studentId, teacherName: tidy(teacher), teacherKey })
    .onConflictDoUpdate({ target: [threads.studentId, threads.teacherKey], set: { teacherKey } })
    .returning();
  return found(rows, 'thread');
}

const MAX_SEQ = 2 ** 31 - 1;
export const seqSchema = z.coerce.number().int().min(0).max(MAX_SEQ);
export const pageQuerySchema = z.object({
  before: seqSchema.optional(),
  after: seqSchema.optional(),
});
export const PAGE_SUMMARY = `A thread's newest ${MESSAGES_PER_PAGE} messages, or those just "before" or "after" a seq`;

export async function readConversation(
  db: Db,
  access: ThreadAccess,
  { before = MAX_SEQ, after }: z.infer<typeof pageQuerySchema>,
) {
  const thread = found(await selectThread(db, access), 'thread');
  const page = await db
    .select()
    .from(messages)
    .where(
      and(eq(messages.threadId, thread.id), gt(messages.seq, after ?? 0), lt(messages.seq, before)),
    )
    .orderBy(after === undefined ? desc(messages.seq) : asc(messages.seq))
    .limit(MESSAGES_PER_PAGE);
  return { thread, messages: page.sort((a, b) => a.seq - b.seq) };
}

export async function markRead(portal: Portal, tx: Tx, access: ThreadAccess, upTo: number) {
  const thread = await lockThread(tx, access);
  const unread = await tx.$count(
    messages,
    and(eq(messages.threadId, thread.id), gt(messages.seq, upTo), eq(messages.fromStudent, false)),
  );
  if (unread >= thread.unread) return;
  await tx.update(threads).set({ unread }).where(eq(threads.id, thread.id));
  await tellStudents(portal, tx, [thread.studentId], 'chat');
}

export async function isImageSentTo(db: Db, studentId: string, url: string): Promise<boolean> {
  const sent = await db
    .select({ id: messages.id })
    .from(messages)
    .innerJoin(threads, eq(threads.id, messages.threadId))
    .where(and(eq(messages.imageUrl, url), eq(threads.studentId, studentId)))
    .limit(1);
  return sent.length > 0;
}
