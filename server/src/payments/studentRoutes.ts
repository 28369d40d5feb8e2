import { and, eq, isNotNull, ne, or, sql } from 'drizzle-orm';
import { idParamsSchema } from '@portal/contract/common';
import { toSoum } from '@portal/contract/money';
import {
  checkoutSchema,
  invoiceDetailSchema,
  invoiceListSchema,
  payRequestSchema,
} from '@portal/contract/payments';
import { studentById } from '../academics';
import { conflict, found, notFound } from '../platform/errors';
import { publicUrl } from '../platform/http/publicUrl';
import type { Api } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { lockInvoice, markPending, requirePayable, showInvoice } from './invoices';
import { startedWith } from './ledger';
import { merchantOf, offeredProviders } from './providers';
import { returnPath } from './returnPage';
import { invoices, payments } from './tables';

export function studentRoutes(student: Api, portal: Portal): void {
  const { db } = portal;
  const isOwn = eq(invoices.studentId, sql.placeholder('studentId'));
  const listQuery = db
    .select()
    .from(invoices)
    .where(and(isOwn, ne(invoices.state, 'void')))
    .orderBy(invoices.dueDate, invoices.createdAt, invoices.id)
    .prepare('student_invoices');
  const goesBack = and(
    isNotNull(payments.paidAt),
    or(eq(payments.state, 'refunded'), eq(payments.surplus, true)),
  );
  const detailQuery = db
    .select({ invoice: invoices, refund: payments })
    .from(invoices)
    .leftJoin(payments, and(eq(payments.invoiceId, invoices.id), goesBack))
    .where(and(isOwn, eq(invoices.id, sql.placeholder('id'))))
    .orderBy(payments.id)
    .prepare('student_invoice');

  student.get(
    '/invoices',
    {
      schema: {
        summary: "The student's invoices by due date, void ones left out",
        response: { 200: invoiceListSchema },
      },
    },
    async ({ studentId }) => ({
      invoices: (await listQuery.execute({ studentId })).map(showInvoice),
    }),
  );

  student.get(
    '/invoices/:id',
    {
      schema: {
        summary: 'An invoice, with its refunds and the providers on offer',
        params: idParamsSchema,
        response: { 200: invoiceDetailSchema },
      },
    },
    async ({ studentId, params: { id } }) => {
      const rows = await detailQuery.execute({ studentId, id });
      const refunds = rows
        .flatMap(({ refund }) => refund ?? [])
        .map((payment) => ({
          id: String(payment.id),
          provider: payment.provider,
          amountUzs: toSoum(payment.amountTiyin),
          returnedAt: payment.cancelledAt,
        }));
      const { invoice } = found(rows, 'invoice');
      return { ...showInvoice(invoice), refunds, providers: offeredProviders(portal) };
    },
  );

  student.post(
    '/invoices/:id/pay',
    {
      schema: {
        summary: "Open a provider's checkout; the invoice is pending until the provider reports",
        params: idParamsSchema,
        body: payRequestSchema,
        response: { 200: checkoutSchema },
      },
    },
    (request) =>
      portal.transaction(async (tx) => {
        const { provider, client } = request.body;
        const invoice = await lockInvoice(tx, request.params.id);
        if (invoice.studentId !== request.studentId) throw notFound('invoice');
        requirePayable(invoice);
        const merchant = merchantOf(portal, provider);
        if (!merchant) throw conflict('provider_unavailable', 'This provider is not set up.');

        await tx.update(payments).set({ abandoned: true }).where(startedWith(provider, invoice.id));
        await markPending(portal, tx, invoice, provider);
        const { locale } = await studentById(tx, request.studentId);
        const returnUrl = publicUrl(portal, request, returnPath(client, locale, invoice.id));
        const link = merchant.checkoutUrl({ invoice, locale, returnUrl });
        // The demo's checkout lies on this server, so its link is only a path.
        return { checkoutUrl: link.startsWith('/') ? publicUrl(portal, request, link) : link };
      }),
  );
}
