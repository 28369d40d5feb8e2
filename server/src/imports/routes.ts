import { z } from 'zod';
import { idParamsSchema, idSchema } from '@portal/contract/common';
import {
  importProgressSchema,
  importReportSchema,
  type ImportProgress,
} from '@portal/contract/imports';
import { notFound } from '../platform/errors';
import { receiveFile } from '../platform/http/multipart';
import type { Feature } from '../platform/http/types';
import { importOptionsSchema } from './importer';
import { importFile } from './run';

const MAX_IMPORT_BYTES = 100 * 1024 * 1024;

export const importsFeature: Feature = ({ office }, portal) => {
  const running = new Map<string, ImportProgress>();

  office.post(
    '/imports/:kind',
    {
      schema: {
        summary: 'Import the file in the multipart field "file", all or nothing',
        consumes: ['multipart/form-data'],
        params: z.object({ kind: z.string() }),
        querystring: importOptionsSchema.extend({ progressId: idSchema.optional() }),
        response: { 200: importReportSchema },
      },
    },
    async (request) => {
      const { progressId = request.id, ...options } = request.query;
      const bytes = await receiveFile(request, MAX_IMPORT_BYTES, (part) => part.toBuffer());
      try {
        return await importFile(portal, request.params.kind, bytes, options, (stage, done, total) =>
          running.set(progressId, { stage, done, total }),
        );
      } finally {
        running.delete(progressId);
      }
    },
  );

  office.get(
    '/import-progress/:id',
    {
      schema: {
        summary: 'How far the import that was sent with this progressId has come',
        params: idParamsSchema,
        response: { 200: importProgressSchema },
      },
    },
    async ({ params }) => {
      const progress = running.get(params.id);
      if (!progress) throw notFound('running import');
      return progress;
    },
  );
};
