import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import { idParamsSchema } from '@portal/contract/common';
import { MINUTE } from '@portal/contract/time';
import { fileLinkSchema } from '@portal/contract/uploads';
import { studentById } from '../../academics';
import { notFound } from '../../platform/errors';
import type { Routes } from '../../platform/http/types';
import type { Portal } from '../../platform/portal';
import { linkQuerySchema, signedLinks } from '../../platform/signedLinks';
import { creditOf, type Attempt } from '../ledger';
import { receiptOf, type Receipt } from './content';

const LINK_LIFETIME = 15 * MINUTE;
const RECEIPTS_KEPT = 200;

export function receiptRoutes({ open, student, office }: Routes, portal: Portal): void {
  const { db, clock, config } = portal;
  const name = config.env.PORTAL_UNIVERSITY_NAME;
  const issuer = { name, utcOffset: clock.utcOffset, demo: config.demo };
  // Keyed by all that a receipt says, so a copy is never out of date.
  const drawn = new LRUCache<string, Buffer, Receipt>({
    max: RECEIPTS_KEPT,
    fetchMethod: async (_key, _stale, { context }) => (await import('./pdf')).drawReceipt(context),
  });
  const links = signedLinks(portal, 'receipt link', LINK_LIFETIME);

  async function send(reply: FastifyReply, paid: Attempt) {
    const payer = await studentById(db, paid.invoice.studentId);
    const receipt = receiptOf(paid, payer, payer.locale, issuer);
    const pdf = await drawn.forceFetch(JSON.stringify(receipt), { context: receipt });
    const disposition = contentDisposition(`receipt-${paid.payment.id}.pdf`, { type: 'inline' });
    return reply.type('application/pdf').header('content-disposition', disposition).send(pdf);
  }

  async function ownCredit(studentId: string, invoiceId: string) {
    const paid = await creditOf(db, invoiceId);
    if (paid.invoice.studentId !== studentId) throw notFound('receipt');
    return paid;
  }

  const schema = { summary: "A paid invoice's receipt, as a PDF", params: idParamsSchema };
  student.get('/invoices/:id/receipt', { schema }, async ({ studentId, params }, reply) =>
    send(reply, await ownCredit(studentId, params.id)),
  );
  office.get('/invoices/:id/receipt', { schema }, async ({ params }, reply) =>
    send(reply, await creditOf(db, params.id)),
  );

  student.get(
    '/invoices/:id/receipt/link',
    {
      schema: {
        summary: 'A short-lived address of the receipt that needs no token',
        params: idParamsSchema,
        response: { 200: fileLinkSchema },
      },
    },
    async ({ studentId, params }) => {
      const { id } = (await ownCredit(studentId, params.id)).invoice;
      return { url: `/receipts/${id}?${links.queryFor(id)}` };
    },
  );
  open.get(
    '/receipts/:id',
    { schema: { ...schema, querystring: linkQuerySchema } },
    async ({ params: { id }, query }, reply) => {
      if (!links.admits(id, query)) throw notFound('receipt');
      return send(reply, await creditOf(db, id));
    },
  );
}
