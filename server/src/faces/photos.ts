import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { and, eq, isNull, sql, type SQLWrapper } from 'drizzle-orm';
import type { EnrolledPhoto, PhotoProblem } from '@portal/contract/faces';
import { changeStudent } from '../academics';
import { tellStudents } from '../live';
import { takeTurn } from '../platform/database/queries';
import { conflict, PortalError } from '../platform/errors';
import type { Portal } from '../platform/portal';
import { keepFiles, releaseFiles, saveFile, uploadIdOf } from '../uploads';
import { lookAt } from './pool';
import { faceReferences } from './tables';

const STORED_SIDE = 800;
const MAX_PIXELS = 120_000_000;
const READABLE_FORMATS = ['jpeg', 'png', 'webp'];
/** Cheek to cheek, in a picture scaled to a frame's size. */
const MIN_FACE_WIDTH_PX = 80;

const ADVICE: Record<PhotoProblem, string> = {
  noFace: 'no face was found in it',
  multipleFaces: 'it shows more than one face',
  faceTooSmall: 'the face in it is too small',
};

type Findings = Pick<typeof faceReferences.$inferSelect, 'descriptor' | 'problem'>;

/** Upright, small enough for a phone, and without the camera's metadata. */
async function asPortrait(picture: Uint8Array): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const refusal = new PortalError(
    415,
    'unsupported_type',
    'The photo must be a whole JPEG, PNG or WebP of up to 120 megapixels.',
  );
  try {
    const image = sharp(picture, { autoOrient: true, limitInputPixels: MAX_PIXELS });
    if (!READABLE_FORMATS.includes((await image.metadata()).format)) throw refusal;
    return await image
      .resize(STORED_SIDE, STORED_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 88 })
      .toBuffer();
  } catch {
    throw refusal;
  }
}

async function examine(portal: Portal, portrait: Buffer, urgent: boolean): Promise<Findings> {
  const [seen] = await lookAt(portal, [portrait], { urgent });
  if (seen?.kind !== 'face') {
    return { descriptor: null, problem: seen?.kind === 'multipleFaces' ? seen.kind : 'noFace' };
  }
  if (seen.widthPx < MIN_FACE_WIDTH_PX) return { descriptor: null, problem: 'faceTooSmall' };
  return { descriptor: seen.descriptor, problem: null };
}

/** Makes a JPEG the student's photo. Without findings, their first face check examines it. */
export async function storePhoto(
  portal: Portal,
  studentId: string,
  portrait: Buffer,
  findings: Findings = { descriptor: null, problem: null },
): Promise<string> {
  const { url: photoUrl } = await saveFile(portal, {
    name: 'photo.jpg',
    content: Readable.from(portrait),
    ownerId: null,
    types: ['image/jpeg'],
  });
  await portal.transaction(async (tx) => {
    await takeTurn(tx, `photo ${studentId}`);
    const old = await tx
      .delete(faceReferences)
      .where(eq(faceReferences.studentId, studentId))
      .returning();
    await releaseFiles(
      tx,
      old.map((each) => each.photoUrl),
    );
    await keepFiles(tx, null, [photoUrl]);
    await tx.insert(faceReferences).values({ studentId, photoUrl, ...findings });
    await changeStudent(portal, tx, studentId, { photoUrl });
    await tellStudents(portal, tx, [studentId], 'profile', 'exams');
  });
  return photoUrl;
}

/** A photo with no usable face still goes on the ID card; the reply says what is wrong. */
export async function enrolPhoto(
  portal: Portal,
  studentId: string,
  picture: Uint8Array,
  { onlyIfUsable = false } = {},
): Promise<EnrolledPhoto> {
  const portrait = await asPortrait(picture);
  const findings = await examine(portal, portrait, false);
  const { problem } = findings;
  if (problem && onlyIfUsable) {
    throw new PortalError(422, 'photo_unusable', `Not stored: ${ADVICE[problem]}.`);
  }
  const photoUrl = await storePhoto(portal, studentId, portrait, findings);
  const message = problem
    ? `Stored, but the face check cannot use this photo: ${ADVICE[problem]}.`
    : 'Stored.';
  return { photoUrl, usable: problem === null, problem, message };
}

/** A condition for queries: the face check has a photo of this student to compare with. */
export const hasUsablePhoto = (studentId: SQLWrapper | string) =>
  sql<boolean>`exists (select 1 from ${faceReferences} as reference
    where reference.student_id = ${studentId} and reference.problem is null)`;

export async function isOwnPhoto({ db }: Portal, studentId: string, url: string) {
  const own = and(eq(faceReferences.studentId, studentId), eq(faceReferences.photoUrl, url));
  return (await db.$count(faceReferences, own)) > 0;
}

const noPhoto = () =>
  conflict('no_photo', 'The office has no usable photo of this student to compare with.');

export async function usableReference({ db }: Portal, studentId: string) {
  const [reference] = await db
    .select()
    .from(faceReferences)
    .where(and(eq(faceReferences.studentId, studentId), isNull(faceReferences.problem)));
  if (!reference) throw noPhoto();
  return reference;
}

export async function enrolledDescriptor(portal: Portal, studentId: string): Promise<number[]> {
  const { descriptor, photoUrl } = await usableReference(portal, studentId);
  if (descriptor) return descriptor;
  const portrait = await readFile(portal.files.pathOf(uploadIdOf(photoUrl)));
  const findings = await examine(portal, portrait, true);
  await portal.db
    .update(faceReferences)
    .set(findings)
    .where(and(eq(faceReferences.studentId, studentId), eq(faceReferences.photoUrl, photoUrl)));
  if (!findings.descriptor) throw noPhoto();
  return findings.descriptor;
}
