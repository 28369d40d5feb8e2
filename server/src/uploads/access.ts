import { eq } from 'drizzle-orm';
import { HOUR } from '@portal/contract/time';
import { found, notFound } from '../platform/errors';
import { perPortal, type Portal } from '../platform/portal';
import { sameSecret } from '../platform/secrets';
import { urlOf } from './store';
import { uploads, type Upload } from './tables';

/** Long enough to watch a recorded lecture, with breaks. */
const LINK_LIFETIME = 6 * HOUR;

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

const signLink = (portal: Portal, id: string, until: number) =>
  portal.sign('file link', `${id} ${until}`);

/** An address that needs no token, for players and viewers that cannot send one. */
export function linkTo(portal: Portal, id: string): string {
  const until = portal.clock.now() + LINK_LIFETIME;
  return `/files/${id}?until=${until}&signature=${signLink(portal, id, until)}`;
}

export function linkedUpload(portal: Portal, id: string, until: number, signature: string) {
  const valid = until > portal.clock.now() && sameSecret(signature, signLink(portal, id, until));
  if (!valid) throw notFound('file');
  return uploadById(portal, id);
}
