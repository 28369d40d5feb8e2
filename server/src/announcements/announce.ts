import { z } from 'zod';
import { localeSchema, nameSchema } from '@portal/contract/common';
import { excerpt, inEveryLanguage, notify, translated } from '../notifications';
import { newId } from '../platform/database/columns';
import { writeRows } from '../platform/database/queries';
import type { Tx } from '../platform/database/types';
import type { Portal } from '../platform/portal';
import { audienceSchema, studentsIn } from './audience';
import { announcements, recipients } from './tables';

const oneOrEachLanguage = (text: z.ZodString) => z.union([text, z.record(localeSchema, text)]);
export const newAnnouncementSchema = z.strictObject({
  to: audienceSchema,
  title: oneOrEachLanguage(nameSchema),
  body: oneOrEachLanguage(z.string().trim().min(1).max(20_000)),
});

export async function announce(
  portal: Portal,
  tx: Tx,
  given: z.infer<typeof newAnnouncementSchema>,
) {
  const id = newId();
  const createdAt = portal.clock.iso();
  const title = translated(given.title);
  const body = translated(given.body);
  const studentIds = await studentsIn(tx, given.to, createdAt);
  await tx.insert(announcements).values({ id, title, body, createdAt });
  await writeRows(
    tx,
    recipients,
    studentIds.map((studentId) => ({ announcementId: id, studentId })),
  );
  const text = inEveryLanguage((locale) => ({ title: title[locale], body: excerpt(body[locale]) }));
  const targetRoute = `/announcement/${id}`;
  await notify(portal, tx, [{ studentIds, type: 'announcement', text, targetRoute }]);
  return { id, recipients: studentIds.length };
}
