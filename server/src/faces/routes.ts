import {
  enrolledPhotoSchema,
  faceFramesSchema,
  facePromptSchema,
  faceVerdictSchema,
} from '@portal/contract/faces';
import { HOUR } from '@portal/contract/time';
import { MAX_FILE_BYTES } from '@portal/contract/uploads';
import { studentByNo, studentNoParamsSchema } from '../academics';
import { receiveFile } from '../platform/http/multipart';
import type { Feature } from '../platform/http/types';
import { Tally } from '../platform/tally';
import { shareFiles } from '../uploads';
import { askForFace, checkFace, PRACTICE } from './check';
import { enrolPhoto, isOwnPhoto } from './photos';
import { spendPrompt } from './prompts';
import { faceSettingsOf } from './settings';

const PRACTICE_CHECKS_PER_HOUR = 30;

export const facesFeature: Feature = ({ student, office }, portal) => {
  // Read now, so that a bad setting stops the start and not an exam.
  faceSettingsOf(portal);
  shareFiles(portal, (studentId, url) => isOwnPhoto(portal, studentId, url));
  const practised = new Tally(portal.clock, HOUR);

  office.post(
    '/students/:studentNo/photo',
    {
      schema: {
        summary: 'Set the photo for the ID card and the face check (multipart field "file")',
        consumes: ['multipart/form-data'],
        params: studentNoParamsSchema,
        response: { 200: enrolledPhotoSchema },
      },
    },
    async (request) => {
      const picture = await receiveFile(request, MAX_FILE_BYTES, (part) => part.toBuffer());
      const { id } = await studentByNo(portal.db, request.params.studentNo);
      return enrolPhoto(portal, id, picture);
    },
  );

  student.post(
    '/face-practice/prompt',
    {
      schema: { summary: 'The poses for a practice check', response: { 200: facePromptSchema } },
    },
    ({ studentId }) => {
      practised.check(studentId, PRACTICE_CHECKS_PER_HOUR);
      return askForFace(portal, { studentId, purpose: PRACTICE });
    },
  );

  student.post(
    '/face-practice/check',
    {
      schema: {
        summary: 'Judge a practice check, of which nothing is kept',
        body: faceFramesSchema,
        response: { 200: faceVerdictSchema },
      },
    },
    async ({ studentId, body }) => {
      const asked = { studentId, purpose: PRACTICE };
      const verdict = await checkFace(portal, asked, body);
      await spendPrompt(portal.db, asked, body.promptId);
      practised.add(studentId);
      return verdict;
    },
  );
};
