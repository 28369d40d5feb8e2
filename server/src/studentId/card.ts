import type { FastifyReply, FastifyRequest } from 'fastify';
import { idHolderSchema, type IdCard } from '@portal/contract/studentId';
import { studentById } from '../academics';
import type { Portal } from '../platform/portal';
import { digest } from '../platform/secrets';
import { uploadIdOf } from '../uploads';

const PHOTO_SIZE = { width: 270, height: 360 };

export const keyOf = (portal: Portal, serial: string) => portal.sign('student id', serial);

async function smallPhoto({ files }: Portal, photoUrl: string): Promise<string> {
  const { default: sharp } = await import('sharp');
  const jpeg = await sharp(files.pathOf(uploadIdOf(photoUrl)))
    .resize(PHOTO_SIZE)
    .jpeg()
    .toBuffer();
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}

/** Every open app asks for its card again and again, so an unchanged one costs no resizing. */
export async function sendCard(portal: Portal, request: FastifyRequest, reply: FastifyReply) {
  const { photoUrl, ...student } = await studentById(portal.db, request.studentId);
  const serial = `${request.studentId}-${request.sessionId}`;
  const text = { ...idHolderSchema.parse(student), serial, key: keyOf(portal, serial) };
  const etag = `W/"${digest(JSON.stringify([text, photoUrl]))}"`;
  if (request.headers['if-none-match'] === etag) return reply.status(304).send();
  const card: IdCard = { ...text, photo: photoUrl ? await smallPhoto(portal, photoUrl) : null };
  return reply
    .header('etag', etag)
    .type('application/json; charset=utf-8')
    .send(Buffer.from(JSON.stringify(card)));
}
