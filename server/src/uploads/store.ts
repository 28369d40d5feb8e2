import { extname } from 'node:path';
import type { Readable } from 'node:stream';
import { and, eq, isNull, lt, sql } from 'drizzle-orm';
import { fileTypeFromFile } from 'file-type';
import { DAY, toIso } from '@portal/contract/time';
import type { StoredFile } from '@portal/contract/uploads';
import { tidy } from '../imports';
import { newId } from '../platform/database/columns';
import { isAnyOf } from '../platform/database/queries';
import type { Db, Tx } from '../platform/database/types';
import { PortalError } from '../platform/errors';
import type { Portal } from '../platform/portal';
import { uploads, type Upload } from './tables';

const URL_PREFIX = '/uploads/';
const MAX_NAME_LENGTH = 150;
const ABANDONED_AFTER = 7 * DAY;
/** Stands for every claim that names no holder. */
const SOME_RECORD = 'record';
const BIDI_CONTROLS = /\p{Bidi_Control}/gu;

const isLoose = sql`${uploads.holders} = '{}'`;
const holdersBut = (holder: string) => sql`array_remove(${uploads.holders}, ${holder}::text)`;

export const urlOf = (id: string) => `${URL_PREFIX}${id}`;
export const uploadIdOf = (url: string) => url.replace(URL_PREFIX, '');

const asStoredFile = ({ id, name, mime, sizeBytes }: Upload): StoredFile => ({
  name,
  url: urlOf(id),
  mime,
  sizeBytes,
});

/** Keeps any alphabet, and makes the ending tell the truth about the content. */
function safeName(given: string, ending: string): string {
  const name = tidy(given.replace(BIDI_CONTROLS, '').replace(/[/\\]/g, '_'));
  const givenEnding = extname(name);
  const fits = givenEnding.toLowerCase().replace('jpeg', 'jpg') === `.${ending}`;
  const stem = [...(fits ? name.slice(0, -givenEnding.length) : name)].slice(0, MAX_NAME_LENGTH);
  return `${stem.join('') || 'file'}${fits ? givenEnding : `.${ending}`}`;
}

export interface NewFile {
  name: string;
  content: Readable;
  ownerId: string | null;
  /** The types allowed. The content decides the type, whatever the name or header says. */
  types: readonly string[];
}

/** Streams a file to the disk. It is deleted in a week unless `keepFiles` claims it. */
export async function saveFile(portal: Portal, file: NewFile): Promise<StoredFile> {
  const id = newId();
  const { ownerId } = file;
  const createdAt = portal.clock.iso();
  // The record comes first, so that the clean-up also finds what a crash leaves half written.
  const draft = { id, ownerId, name: '', mime: '', sizeBytes: 0, holders: [], createdAt };
  await portal.db.insert(uploads).values(draft);
  try {
    const sizeBytes = await portal.files.write(id, file.content);
    const type = await fileTypeFromFile(portal.files.pathOf(id));
    if (!type || !file.types.includes(type.mime)) {
      const message = `This kind of file is not accepted. Allowed: ${file.types.join(', ')}.`;
      throw new PortalError(415, 'unsupported_type', message);
    }
    const facts = { name: safeName(file.name, type.ext), mime: type.mime, sizeBytes };
    await portal.db.update(uploads).set(facts).where(eq(uploads.id, id));
    return asStoredFile({ ...draft, ...facts });
  } catch (error) {
    await portal.files.remove(id);
    await portal.db.delete(uploads).where(eq(uploads.id, id));
    throw error;
  }
}

/**
 * Claims files for a record, in the order given. Each must be the owner's (null: the office's).
 * A record that may share a file with others and later release it names itself as `holder`.
 */
export async function keepFiles(
  tx: Tx,
  ownerId: string | null,
  urls: readonly string[],
  holder = SOME_RECORD,
) {
  const ids = [...new Set(urls)].map(uploadIdOf);
  const owned = ownerId === null ? isNull(uploads.ownerId) : eq(uploads.ownerId, ownerId);
  const rows = await tx
    .update(uploads)
    .set({ holders: sql`array_append(${holdersBut(holder)}, ${holder}::text)` })
    .where(and(isAnyOf(uploads.id, ids), owned))
    .returning();
  return ids.map((id) => {
    const upload = rows.find((row) => row.id === id);
    if (upload) return asStoredFile(upload);
    throw new PortalError(422, 'unknown_file', 'A file is not among your uploads. Send it again.');
  });
}

/** Gives up a claim. The clean-up takes the files that nobody else holds. */
export async function releaseFiles(tx: Tx, urls: readonly string[], holder = SOME_RECORD) {
  await tx
    .update(uploads)
    .set({ holders: holdersBut(holder) })
    .where(isAnyOf(uploads.id, urls.map(uploadIdOf)));
}

export async function looseBytesOf(db: Db, ownerId: string): Promise<number> {
  const [loose] = await db
    .select({ bytes: sql`coalesce(sum(${uploads.sizeBytes}), 0)`.mapWith(Number) })
    .from(uploads)
    .where(and(eq(uploads.ownerId, ownerId), isLoose));
  return loose?.bytes ?? 0;
}

export async function removeAbandonedFiles({ db, clock, files }: Portal): Promise<void> {
  const removed = await db
    .delete(uploads)
    .where(and(isLoose, lt(uploads.createdAt, toIso(clock.now() - ABANDONED_AFTER))))
    .returning({ id: uploads.id });
  for (const { id } of removed) await files.remove(id);
}
