import { defineEvent } from '../platform/events';

interface AboutInvoice {
  invoiceId: string;
}

export const invoicePaid = defineEvent<AboutInvoice>('invoice paid');
export const invoiceRefunded = defineEvent<AboutInvoice>('invoice refunded');
export const invoiceVoided = defineEvent<AboutInvoice>('invoice voided');
