import {
  loginSchema,
  passwordChangeSchema,
  profileChangeSchema,
  refreshSchema,
  signedInSchema,
  studentSchema,
  tokensSchema,
} from '@portal/contract/accounts';
import { OK, okSchema } from '@portal/contract/common';
import { changeStudent, studentById } from '../academics';
import type { Routes } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { changePassword, confirmPassword, signIn } from './credentials';
import { endSessions, holdsRefreshToken, refreshSession } from './sessions';

export function studentRoutes({ open, student }: Routes, portal: Portal): void {
  open.post(
    '/auth/login',
    { schema: { summary: 'Sign in', body: loginSchema, response: { 200: signedInSchema } } },
    ({ body, ip }) => signIn(portal, body, ip),
  );

  open.post(
    '/auth/refresh',
    {
      schema: {
        summary: 'Renew both tokens',
        body: refreshSchema,
        response: { 200: tokensSchema },
      },
    },
    ({ body }) => refreshSession(portal, body.refreshToken),
  );

  open.post(
    '/auth/logout',
    { schema: { summary: 'End a session', body: refreshSchema, response: { 200: okSchema } } },
    async ({ body }) => {
      await portal.transaction((tx) =>
        endSessions(portal, tx, holdsRefreshToken(body.refreshToken)),
      );
      return OK;
    },
  );

  student.post(
    '/auth/password',
    {
      schema: {
        summary: 'Change the password and sign out other devices',
        body: passwordChangeSchema,
        response: { 200: okSchema },
      },
    },
    async (request) => {
      await changePassword(portal, request, request.body);
      return OK;
    },
  );

  student.post(
    '/auth/confirm',
    {
      schema: {
        summary: 'Check the password, to open the app lock',
        body: loginSchema.pick({ password: true }),
        response: { 200: okSchema },
      },
    },
    async ({ studentId, body, ip }) => {
      await confirmPassword(portal, studentId, body.password, ip);
      return OK;
    },
  );

  student.get(
    '/me',
    { schema: { summary: 'The signed-in student', response: { 200: studentSchema } } },
    ({ studentId }) => studentById(portal.db, studentId),
  );

  student.patch(
    '/me',
    {
      schema: {
        summary: 'Choose the language',
        body: profileChangeSchema,
        response: { 200: studentSchema },
      },
    },
    ({ studentId, body }) =>
      portal.transaction(async (tx) => {
        await changeStudent(portal, tx, studentId, { chosenLocale: body.locale });
        return studentById(tx, studentId);
      }),
  );
}
