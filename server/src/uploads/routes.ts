import contentDisposition from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { idParamsSchema } from '@portal/contract/common';
import { HOUR } from '@portal/contract/time';
import {
  fileLinkSchema,
  MAX_FILE_BYTES,
  storedFileSchema,
  UPLOAD_TYPES,
} from '@portal/contract/uploads';
import { notFound, PortalError } from '../platform/errors';
import { receiveFile } from '../platform/http/multipart';
import type { Feature } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { linkQuerySchema, signedLinks } from '../platform/signedLinks';
import { readableUpload, uploadById } from './access';
import { looseBytesOf, removeAbandonedFiles, saveFile } from './store';
import type { Upload } from './tables';

const MAX_OFFICE_FILE_BYTES = 2048 * 1024 * 1024;
const MAX_LOOSE_BYTES = 50 * MAX_FILE_BYTES;
/** Long enough to watch a recorded lecture, with breaks. */
const LINK_LIFETIME = 6 * HOUR;
export const VIDEO_TYPES = ['video/mp4', 'video/x-m4v', 'video/quicktime', 'video/webm'];
export const AUDIO_TYPES = [
  'audio/mpeg',
  'audio/mp4',
  'audio/x-m4a',
  'audio/aac',
  'audio/flac',
  'audio/wav',
  'audio/ogg',
  'audio/ogg; codecs=opus',
];

const sendUpload = ({ files }: Portal, reply: FastifyReply, upload: Upload) =>
  reply
    .type(upload.mime)
    .header('content-disposition', contentDisposition(upload.name, { type: 'inline' }))
    .header('cache-control', 'private, no-cache')
    .sendFile(files.relativePathOf(upload.id), files.root, { contentType: false });

export const uploadsFeature: Feature = ({ open, student, office }, portal) => {
  const links = signedLinks(portal, 'file link', LINK_LIFETIME);
  const uploadSchema = {
    summary: 'Store the file in the multipart field "file"',
    consumes: ['multipart/form-data'],
    // React Native percent-encodes a part's file name, so the app sends the name here.
    querystring: z.object({ name: z.string().max(1000).optional() }),
    response: { 200: storedFileSchema },
  };
  const readSchema = { summary: 'A stored file, whole or by byte range', params: idParamsSchema };
  const receive = (
    request: FastifyRequest<{ Querystring: { name?: string } }>,
    maxBytes: number,
    types: readonly string[],
  ) =>
    receiveFile(request, maxBytes, ({ filename, file }) =>
      saveFile(portal, {
        name: request.query.name ?? filename ?? '',
        content: file,
        ownerId: request.studentId || null,
        types,
      }),
    );

  student.post('/uploads', { schema: uploadSchema }, async (request) => {
    if ((await looseBytesOf(portal.db, request.studentId)) > MAX_LOOSE_BYTES) {
      throw new PortalError(
        429,
        'too_many_uploads',
        'Too many uploads were never sent with anything.',
      );
    }
    return receive(request, MAX_FILE_BYTES, UPLOAD_TYPES);
  });
  office.post('/uploads', { schema: uploadSchema }, (request) =>
    receive(request, MAX_OFFICE_FILE_BYTES, [...UPLOAD_TYPES, ...VIDEO_TYPES, ...AUDIO_TYPES]),
  );

  student.get('/uploads/:id', { schema: readSchema }, async ({ studentId, params }, reply) =>
    sendUpload(portal, reply, await readableUpload(portal, studentId, params.id)),
  );
  office.get('/uploads/:id', { schema: readSchema }, async ({ params }, reply) =>
    sendUpload(portal, reply, await uploadById(portal, params.id)),
  );

  student.get(
    '/uploads/:id/link',
    {
      schema: {
        summary: 'A short-lived address of the file that needs no token',
        params: idParamsSchema,
        response: { 200: fileLinkSchema },
      },
    },
    async ({ studentId, params }) => {
      const { id } = await readableUpload(portal, studentId, params.id);
      return { url: `/files/${id}?${links.queryFor(id)}` };
    },
  );
  open.get(
    '/files/:id',
    { schema: { ...readSchema, querystring: linkQuerySchema } },
    async ({ params: { id }, query }, reply) => {
      if (!links.admits(id, query)) throw notFound('file');
      return sendUpload(portal, reply, await uploadById(portal, id));
    },
  );

  portal.jobs.every(HOUR, 'remove abandoned files', () => removeAbandonedFiles(portal));
};
