import { z } from 'zod';
import { idCardSchema, idHolderSchema } from '@portal/contract/studentId';
import type { Feature } from '../platform/http/types';
import { sendCard } from './card';
import { verifyCode } from './verify';

const MAX_CODE_LENGTH = 5000;

export const studentIdFeature: Feature = ({ student, office }, portal) => {
  student.get(
    '/student-id',
    {
      schema: {
        summary: 'The ID card, with the key from which the phone makes its QR codes',
        response: { 200: idCardSchema },
      },
    },
    (request, reply) => sendCard(portal, request, reply),
  );

  office.post(
    '/student-id/verify',
    {
      schema: {
        summary: "Check the text of an ID card's QR code, and name its student",
        body: z.object({ code: z.string().trim().max(MAX_CODE_LENGTH) }),
        response: { 200: idHolderSchema.extend({ photoUrl: z.string() }) },
      },
    },
    ({ body }) => verifyCode(portal, body.code),
  );
};
