import { and, eq, gt } from 'drizzle-orm';
import { z } from 'zod';
import { daySchema, idParamsSchema, idSchema, nameSchema } from '@portal/contract/common';
import { toTiyin } from '@portal/contract/money';
import { amountUzsSchema, invoiceKindSchema, invoiceStateSchema } from '@portal/contract/payments';
import { studentByNo, students } from '../academics';
import { nameKey } from '../imports';
import { takeTurn } from '../platform/database/queries';
import type { Tx } from '../platform/database/types';
import { conflict } from '../platform/errors';
import { once } from '../platform/http/once';
import type { Api } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { lockInvoice, raiseInvoice, voidInvoice } from './invoices';
import { announce } from './notices';
import {
  listInvoices,
  officeInvoice,
  officeInvoiceDetailSchema,
  officeInvoiceSchema,
  PAGE_SIZE,
} from './officeViews';
import { invoices } from './tables';

const newInvoiceSchema = z.object({
  studentNo: nameSchema,
  kind: invoiceKindSchema,
  amountUzs: amountUzsSchema,
  dueDate: daySchema,
  description: nameSchema.optional(),
  reference: nameSchema.optional(),
});

/** Returns the invoice's id. A reference that is known already bills nothing more. */
async function bill(portal: Portal, tx: Tx, given: z.infer<typeof newInvoiceSchema>) {
  const { studentNo, amountUzs, kind, dueDate, description, reference } = given;
  const { id: studentId } = await studentByNo(tx, studentNo);
  const terms = { studentId, kind, dueDate, amountTiyin: toTiyin(amountUzs) };
  const referenceKey = reference && nameKey(reference);
  if (referenceKey) {
    await takeTurn(tx, `invoice ${referenceKey}`);
    const [known] = await tx.select().from(invoices).where(eq(invoices.referenceKey, referenceKey));
    if (known) {
      const fields = Object.keys(terms) as (keyof typeof terms)[];
      if (fields.every((field) => known[field] === terms[field])) return known.id;
      throw conflict('reference_taken', 'Another invoice has this reference.');
    }
  }
  const invoice = await raiseInvoice(portal, tx, {
    ...terms,
    description,
    reference,
    referenceKey,
  });
  await announce(portal, tx, 'issued', [invoice]);
  return invoice.id;
}

export function officeInvoiceRoutes(office: Api, portal: Portal): void {
  const response = { 200: officeInvoiceDetailSchema };

  office.post(
    '/invoices',
    { schema: { summary: 'Bill a student', body: newInvoiceSchema, response } },
    (request) =>
      once(portal, request, async (tx) => officeInvoice(tx, await bill(portal, tx, request.body))),
  );

  office.get(
    '/invoices',
    {
      schema: {
        summary: `Invoices by id, ${PAGE_SIZE} at a time; "after" takes the last id`,
        querystring: z
          .object({
            studentNo: nameSchema,
            reference: nameSchema,
            state: invoiceStateSchema,
            after: idSchema,
          })
          .partial(),
        response: { 200: z.object({ invoices: z.array(officeInvoiceSchema) }) },
      },
    },
    async ({ query: { studentNo, reference, state, after } }) => {
      const where = and(
        studentNo ? eq(students.key, nameKey(studentNo)) : undefined,
        reference ? eq(invoices.referenceKey, nameKey(reference)) : undefined,
        state && eq(invoices.state, state),
        after ? gt(invoices.id, after) : undefined,
      );
      return { invoices: await listInvoices(portal.db, where) };
    },
  );

  office.get(
    '/invoices/:id',
    { schema: { summary: 'An invoice and its payments', params: idParamsSchema, response } },
    ({ params }) => officeInvoice(portal.db, params.id),
  );

  office.post(
    '/invoices/:id/void',
    { schema: { summary: 'Cancel an invoice that is not paid', params: idParamsSchema, response } },
    ({ params }) =>
      portal.transaction(async (tx) => {
        await voidInvoice(portal, tx, await lockInvoice(tx, params.id));
        return officeInvoice(tx, params.id);
      }),
  );
}
