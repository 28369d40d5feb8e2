import { MINUTE, SECOND } from '@portal/contract/time';
import { offerImport } from '../imports';
import type { Api, Feature } from '../platform/http/types';
import { closeStaleCheckouts } from './invoices';
import { invoicesImport } from './invoicesImport';
import { officeInvoiceRoutes } from './officeInvoiceRoutes';
import { officePaymentRoutes } from './officePaymentRoutes';
import { PAYMENT_PROVIDERS } from './providers';
import { receiptRoutes } from './receipts/routes';
import { serveReturnPage } from './returnPage';
import { reverseDuePayments } from './reversals';
import { providerSettingsOf } from './settings';
import { studentRoutes } from './studentRoutes';

export { ACTION, clickAuthorization, signClickCall } from './click/signatures';
export { invoicePaid, invoiceRefunded, invoiceVoided } from './events';
export { raiseInvoice } from './invoices';
export { html, sendPage } from './page';
export { PAYME_PATH, paymeAuthorization } from './payme/callbacks';
export {
  DEFAULT_BUSY_CODE,
  DEFAULT_LATE_CANCEL_CODE,
  providerSettingsOf,
  type ClickSettings,
  type PaymeSettings,
} from './settings';
export { invoices, type InvoiceRecord } from './tables';
export { formatMoney } from './wording';

export const paymentsFeature: Feature = (routes, portal) => {
  // Read now, so that a bad setting stops the server from starting.
  providerSettingsOf(portal);
  for (const provider of Object.values(PAYMENT_PROVIDERS)) {
    void routes.open.register(async (scope: Api) => provider.serveCallbacks(scope, portal));
  }
  serveReturnPage(routes.open);
  studentRoutes(routes.student, portal);
  receiptRoutes(routes, portal);
  officeInvoiceRoutes(routes.office, portal);
  officePaymentRoutes(routes.office, portal);
  offerImport(portal, invoicesImport);
  portal.jobs.every(10 * SECOND, 'reverse payments', () => reverseDuePayments(portal));
  portal.jobs.every(10 * MINUTE, 'close stale checkouts', () => closeStaleCheckouts(portal));
};
