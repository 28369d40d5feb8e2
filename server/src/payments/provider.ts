import type { Locale } from '@portal/contract/common';
import type { Api } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import type { InvoiceRecord, Payment } from './tables';

export interface Checkout {
  invoice: InvoiceRecord;
  returnUrl: string;
  locale: Locale;
}

/** What we can ask of a provider that has credentials. */
export interface Merchant {
  checkoutUrl(checkout: Checkout): string;
  /** Sends the money back, or throws. Absent where only the provider's cabinet can. */
  reverse?(payment: Payment): Promise<void>;
}

export interface PaymentProvider {
  /** Undefined without credentials. */
  merchant(portal: Portal): Merchant | undefined;
  /** Adds the routes that the provider calls, to a scope of their own. */
  serveCallbacks(scope: Api, portal: Portal): void;
}
