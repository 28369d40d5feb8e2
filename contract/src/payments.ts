import { z } from 'zod';
import { daySchema, idSchema, instantSchema } from './common';
import { MINUTE } from './time';

export const MAX_AMOUNT_UZS = 10_000_000_000;
/** After this long without the provider's word, the app stops asking and offers "Check again". */
export const CHECK_AGAIN_AFTER = 15 * MINUTE;
/** The scheme by which a browser hands back to the app on a phone. */
export const APP_SCHEME = 'studentportal';

export const PROVIDERS = ['payme', 'click'] as const;
export const providerSchema = z.enum(PROVIDERS);
export type Provider = z.infer<typeof providerSchema>;
export const PROVIDER_NAMES: Record<Provider, string> = { payme: 'Payme', click: 'Click' };

/** How money came: through a provider, or by a bank transfer that the office recorded. */
export const channelSchema = z.enum([...PROVIDERS, 'bank']);
export type Channel = z.infer<typeof channelSchema>;

export const amountUzsSchema = z.number().int().min(1).max(MAX_AMOUNT_UZS);
export const invoiceKindSchema = z.enum(['tuition', 'retake']);
export type InvoiceKind = z.infer<typeof invoiceKindSchema>;
export const invoiceStateSchema = z.enum(['unpaid', 'pending', 'paid', 'failed', 'void']);
export type InvoiceState = z.infer<typeof invoiceStateSchema>;

export const isPayable = ({ state }: { state: InvoiceState }): boolean =>
  state !== 'paid' && state !== 'void';

export const invoiceSchema = z.object({
  id: idSchema,
  kind: invoiceKindSchema,
  description: z.string().nullable(),
  amountUzs: z.number(),
  dueDate: daySchema,
  state: invoiceStateSchema,
  provider: channelSchema.nullable(),
  pendingSince: instantSchema.nullable(),
  paidAt: instantSchema.nullable(),
  receiptUrl: z.string().nullable(),
});
export type Invoice = z.infer<typeof invoiceSchema>;

export const invoiceListSchema = z.object({ invoices: z.array(invoiceSchema) });
export type InvoiceList = z.infer<typeof invoiceListSchema>;

/** Money that was taken and has gone back, or is to. */
export const refundSchema = z.object({
  id: idSchema,
  provider: channelSchema,
  amountUzs: z.number(),
  returnedAt: instantSchema.nullable(),
});
export type Refund = z.infer<typeof refundSchema>;

export const invoiceDetailSchema = invoiceSchema.extend({
  /** The providers that the university has set up. */
  providers: z.array(providerSchema),
  refunds: z.array(refundSchema),
});
export type InvoiceDetail = z.infer<typeof invoiceDetailSchema>;

export const clientSchema = z.enum(['phone', 'web']);
export type Client = z.infer<typeof clientSchema>;

export const payRequestSchema = z.object({
  provider: providerSchema,
  /** Which build of the app the checkout returns to. */
  client: clientSchema.default('phone'),
});
export const checkoutSchema = z.object({ checkoutUrl: z.string() });
