import { eq } from 'drizzle-orm';
import { found, notFound } from '../platform/errors';
import { perPortal, type Portal } from '../platform/portal';
import { urlOf } from './store';
import { uploads, type Upload } from './tables';

type SharingRule = (studentId: string, url: string) => Promise<boolean>;
const sharingRulesOf = perPortal((): SharingRule[] => []);

/** Lets a feature open some of the office's files to a student, such as a subject's materials. */
export function shareFiles(portal: Portal, rule: SharingRule): void {
  sharingRulesOf(portal).push(rule);
}

export const uploadById = async ({ db }: Portal, id: string): Promise<Upload> =>
  found(await db.select().from(uploads).where(eq(uploads.id, id)), 'file');

export async function readableUpload(portal: Portal, studentId: string, id: string) {
  const upload = await uploadById(portal, id);
  if (upload.ownerId === studentId) return upload;
  for (const allows of upload.ownerId === null ? sharingRulesOf(portal) : []) {
    if (await allows(studentId, urlOf(id))) return upload;
  }
  throw notFound('file');
}
