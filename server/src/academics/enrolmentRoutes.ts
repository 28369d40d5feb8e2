import { eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { daySchema, idParamsSchema, idSchema, OK, okSchema } from '@portal/contract/common';
import { takeImportTurn } from '../imports';
import type { Db, Tx } from '../platform/database/types';
import { found, invalid } from '../platform/errors';
import type { Api } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { announceEnrolments } from './changes';
import { enrolmentDates } from './enrolmentDates';
import { studentNoParamsSchema } from './routes';
import { studentByNo } from './students';
import { enrolments, groups, subjects } from './tables';

const enrolmentSchema = z.object({
  id: idSchema,
  group: z.string(),
  subgroup: z.string().nullable(),
  subject: z.string().nullable(),
  semester: z.number().nullable(),
  from: daySchema.nullable(),
  to: daySchema.nullable(),
});
const datesSchema = z.strictObject({ from: daySchema.nullish(), to: daySchema.nullish() });

async function listEnrolments({ clock }: Portal, db: Db, where: SQL) {
  const dates = enrolmentDates(clock);
  const rows = await db
    .select({ enrolments, group: groups.name, subject: subjects.name, semester: subjects.semester })
    .from(enrolments)
    .innerJoin(groups, eq(groups.id, enrolments.groupId))
    .leftJoin(subjects, eq(subjects.id, enrolments.subjectId))
    .where(where)
    .orderBy(sql`${enrolments.startsAt} nulls first`, enrolments.endsAt, enrolments.id);
  return rows.map(({ enrolments: stored, ...names }) => ({
    ...stored,
    ...names,
    from: stored.startsAt && dates.firstDay(stored.startsAt),
    to: stored.endsAt && dates.lastDay(stored.endsAt),
  }));
}
type Listed = Awaited<ReturnType<typeof listEnrolments>>[number];

/** Memberships follow each other with no gap, so the earlier one's end moves with this start. */
async function moveGroupChange(portal: Portal, tx: Tx, joined: Listed, startsAt: string) {
  const all = await listEnrolments(portal, tx, eq(enrolments.studentId, joined.studentId));
  const memberships = all.filter(({ subjectId }) => subjectId === null);
  const left = memberships[memberships.findIndex(({ id }) => id === joined.id) - 1];
  if (!left) throw invalid("This is the student's first group, which has no first day.");
  if (left.from && startsAt < enrolmentDates(portal.clock).startsAt(left.from)) {
    throw invalid(`The student joined the group before this one on ${left.from}.`);
  }
  // Two changes on one day: the group in between then never was the student's.
  const boundary = left.startsAt && left.startsAt > startsAt ? left.startsAt : startsAt;
  await tx.update(enrolments).set({ endsAt: boundary }).where(eq(enrolments.id, left.id));
  return boundary;
}

async function changeDates(
  portal: Portal,
  tx: Tx,
  stored: Listed,
  days: z.infer<typeof datesSchema>,
) {
  const dates = enrolmentDates(portal.clock);
  const { from, to } = days;
  let startsAt = from === undefined ? stored.startsAt : from && dates.startsAt(from);
  const endsAt = to === undefined ? stored.endsAt : to && dates.endsAt(to);
  if (stored.subjectId === null) {
    if (!from || to !== undefined) {
      throw invalid('A membership takes only "from"; it ends when the student changes group.');
    }
    startsAt = await moveGroupChange(portal, tx, stored, dates.startsAt(from));
  }
  if (startsAt && endsAt && endsAt < startsAt) {
    throw invalid('The enrolment would end before it starts.');
  }
  await tx.update(enrolments).set({ startsAt, endsAt }).where(eq(enrolments.id, stored.id));
}

export function enrolmentRoutes(office: Api, portal: Portal): void {
  const byId = async (tx: Tx, id: string) =>
    found(await listEnrolments(portal, tx, eq(enrolments.id, id)), 'enrolment');

  const edit = <Reply>(id: string, work: (tx: Tx, stored: Listed) => Promise<Reply>) =>
    portal.transaction(async (tx) => {
      await takeImportTurn(tx);
      const stored = await byId(tx, id);
      await announceEnrolments(portal, tx, [stored.studentId]);
      return work(tx, stored);
    });

  office.get(
    '/students/:studentNo/enrolments',
    {
      schema: {
        summary: "A student's groups (with no subject) and subjects taken outside them",
        params: studentNoParamsSchema,
        response: { 200: z.object({ enrolments: z.array(enrolmentSchema) }) },
      },
    },
    async ({ params }) => {
      const { id } = await studentByNo(portal.db, params.studentNo);
      return { enrolments: await listEnrolments(portal, portal.db, eq(enrolments.studentId, id)) };
    },
  );

  office.patch(
    '/enrolments/:id',
    {
      schema: {
        summary: 'Set the first or last day of an enrolment, or the day of a change of group',
        params: idParamsSchema,
        body: datesSchema,
        response: { 200: enrolmentSchema },
      },
    },
    ({ params, body }) =>
      edit(params.id, async (tx, stored) => {
        await changeDates(portal, tx, stored, body);
        return byId(tx, stored.id);
      }),
  );

  office.delete(
    '/enrolments/:id',
    {
      schema: {
        summary: 'Remove an enrolment in a subject that was entered by mistake',
        params: idParamsSchema,
        response: { 200: okSchema },
      },
    },
    ({ params }) =>
      edit(params.id, async (tx, { id, subjectId }) => {
        if (subjectId === null) throw invalid('A membership of a group cannot be removed.');
        await tx.delete(enrolments).where(eq(enrolments.id, id));
        return OK;
      }),
  );
}
