import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { newPasswordSchema } from '@portal/contract/accounts';
import { nameSchema, OK, okSchema } from '@portal/contract/common';
import {
  changeStudent,
  groups,
  selectStudents,
  studentByNo,
  studentNoParamsSchema,
  students,
} from '../academics';
import { nameKey } from '../imports';
import { isAnyOf, writeRows } from '../platform/database/queries';
import type { Api } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { issuePassword } from './passwords';
import { endSessions } from './sessions';
import { credentials, sessions } from './tables';

const handoutSchema = z.object({
  studentNo: z.string(),
  fullName: z.string(),
  group: z.string(),
  password: z.string(),
});

async function reissueUnused(portal: Portal, group: string | undefined) {
  const unused = eq(credentials.used, false);
  const waiting = await selectStudents(
    portal.db,
    and(
      sql`${students.id} in (select ${credentials.studentId} from ${credentials} where ${unused})`,
      group ? eq(groups.key, nameKey(group)) : undefined,
    ),
  ).orderBy(groups.key, students.key);
  const issued = await Promise.all(
    waiting.map(async (student) => ({ ...student, ...(await issuePassword()) })),
  );
  return portal.transaction(async (tx) => {
    // Someone may have signed in while the hashes were made.
    const ids = issued.map(({ id }) => id);
    const locked = await tx
      .select({ id: credentials.studentId })
      .from(credentials)
      .where(and(unused, isAnyOf(credentials.studentId, ids)))
      .for('update');
    const stillUnused = new Set(locked.map(({ id }) => id));
    const replaced = issued.filter(({ id }) => stillUnused.has(id));
    const rows = replaced.map(({ id, passwordHash }) => ({ studentId: id, passwordHash }));
    await writeRows(tx, credentials, rows, {
      onConflict: { key: ['studentId'], update: ['passwordHash'] },
    });
    return replaced.map((student) => ({ ...student, password: student.generated ?? '' }));
  });
}

export function officeRoutes(office: Api, portal: Portal): void {
  office.post(
    '/students/:studentNo/password',
    {
      schema: {
        summary: 'Reset a password, to the one given or a random one, and sign the student out',
        params: studentNoParamsSchema,
        body: z.object({ password: newPasswordSchema.optional() }).nullish(),
        response: { 200: handoutSchema },
      },
    },
    async ({ params, body }) => {
      const student = await studentByNo(portal.db, params.studentNo);
      const { passwordHash, generated } = await issuePassword(body?.password);
      await portal.transaction(async (tx) => {
        await tx
          .update(credentials)
          .set({ passwordHash, used: false })
          .where(eq(credentials.studentId, student.id));
        await endSessions(portal, tx, eq(sessions.studentId, student.id));
      });
      return { ...student, password: body?.password ?? generated ?? '' };
    },
  );

  office.put(
    '/students/:studentNo/suspension',
    {
      schema: {
        summary: 'Suspend a student, which signs them out, or reinstate them',
        params: studentNoParamsSchema,
        body: z.object({ suspended: z.boolean() }),
        response: { 200: okSchema },
      },
    },
    ({ params, body }) =>
      portal.transaction(async (tx) => {
        const { id } = await studentByNo(tx, params.studentNo);
        // Waits for a sign-in under way, so that its session is ended too.
        await tx.select().from(credentials).where(eq(credentials.studentId, id)).for('update');
        await changeStudent(portal, tx, id, body);
        if (body.suspended) await endSessions(portal, tx, eq(sessions.studentId, id));
        return OK;
      }),
  );

  office.post(
    '/passwords/reissue',
    {
      schema: {
        summary: 'Replace every password that has never been used, in one group or in all',
        querystring: z.object({ group: nameSchema.optional() }),
        response: { 200: z.object({ passwords: z.array(handoutSchema) }) },
      },
    },
    async ({ query }) => ({ passwords: await reissueUnused(portal, query.group) }),
  );
}
