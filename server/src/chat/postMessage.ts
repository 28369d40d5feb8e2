import { and, eq } from 'drizzle-orm';
import type { Message, NewMessage } from '@portal/contract/chat';
import type { Translated } from '@portal/contract/common';
import { IMAGE_TYPES } from '@portal/contract/uploads';
import { tellStudents } from '../live';
import { excerpt, inEveryLanguage, notify, type Notice } from '../notifications';
import type { Tx } from '../platform/database/types';
import { found, PortalError } from '../platform/errors';
import type { Portal } from '../platform/portal';
import { keepFiles } from '../uploads';
import { messages, threads, type ThreadRow } from './tables';
import { lockThread, type ThreadAccess } from './threads';

/** Each of its keys is a student's id, a space and a message's id. */
export const MESSAGE_POSTED = 'chat message';

const PHOTO: Translated = { uz: 'Rasm', ru: 'Фото', en: 'Photo' };

const replyNotice = ({ id, studentId, teacherName }: ThreadRow, preview: string): Notice => ({
  studentIds: [studentId],
  type: 'chat_reply',
  targetRoute: `/thread/${id}`,
  text: inEveryLanguage((locale) => ({ title: teacherName, body: preview || PHOTO[locale] })),
});

async function keepImage(tx: Tx, ownerId: string | null, url: string): Promise<string> {
  const image = found(await keepFiles(tx, ownerId, [url]), 'file');
  if (IMAGE_TYPES.some((type) => type === image.mime)) return image.url;
  throw new PortalError(415, 'unsupported_type', 'A message takes a JPG or PNG image.');
}

/** Stores a student's message or, for the office, the teacher's. */
export async function postMessage(
  portal: Portal,
  tx: Tx,
  access: ThreadAccess,
  { clientId, text, imageUrl }: NewMessage,
): Promise<Message> {
  const thread = await lockThread(tx, access);
  const { id: threadId, studentId } = thread;
  const fromStudent = access.studentId !== null;
  if (clientId) {
    const fromSender = and(eq(messages.threadId, threadId), eq(messages.fromStudent, fromStudent));
    const [earlier] = await tx
      .select()
      .from(messages)
      .where(and(fromSender, eq(messages.clientId, clientId)));
    if (earlier) return earlier;
  }

  const seq = thread.lastSeq + 1;
  const sentAt = portal.clock.iso();
  const image = imageUrl ? await keepImage(tx, access.studentId, imageUrl) : null;
  const values = { threadId, seq, clientId, fromStudent, text, imageUrl: image, sentAt };
  const message = found(await tx.insert(messages).values(values).returning(), 'message');
  const preview = excerpt(text);
  const unread = thread.unread + (fromStudent ? 0 : 1);
  await tx
    .update(threads)
    .set({ lastSeq: seq, lastMessageAt: sentAt, preview, unread, waiting: fromStudent })
    .where(eq(threads.id, threadId));

  await portal.signals.send(tx, MESSAGE_POSTED, [`${studentId} ${message.id}`]);
  await tellStudents(portal, tx, [studentId], 'chat');
  if (!fromStudent) await notify(portal, tx, [replyNotice(thread, preview)]);
  return message;
}
