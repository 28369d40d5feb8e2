import {
  invoiceDetailSchema,
  invoiceListSchema,
  type InvoiceDetail,
  type InvoiceList,
} from '@portal/contract/payments';
import type { Read } from '../copies';

export const invoicesRead: Read<InvoiceList> = {
  path: '/invoices',
  schema: invoiceListSchema,
  topic: 'invoices',
};

export const invoiceRead = (id: string): Read<InvoiceDetail> => ({
  path: `/invoices/${encodeURIComponent(id)}`,
  schema: invoiceDetailSchema,
  topic: 'invoices',
});
