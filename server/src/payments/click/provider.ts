import { z } from 'zod';
import { printSoum } from '@portal/contract/money';
import { SECOND } from '@portal/contract/time';
import type { Checkout, PaymentProvider } from '../provider';
import { providerSettingsOf, type ClickSettings } from '../settings';
import type { Payment } from '../tables';
import { serveClick } from './callbacks';
import { clickAuthorization } from './signatures';

const PATIENCE = 15 * SECOND;
const replySchema = z.object({ error_code: z.number(), error_note: z.string().nullish() });

function checkoutUrl(settings: ClickSettings, { invoice, returnUrl }: Checkout): string {
  const query = new URLSearchParams({
    service_id: settings.serviceId,
    merchant_id: settings.merchantId,
    merchant_user_id: settings.merchantUserId,
    amount: printSoum(invoice.amountTiyin),
    transaction_param: invoice.id,
    return_url: returnUrl,
  });
  return `${settings.checkoutUrl}?${query}`;
}

async function reverse(settings: ClickSettings, { documentNo }: Payment, now: number) {
  const response = await fetch(
    `${settings.apiUrl}/payment/reversal/${settings.serviceId}/${documentNo}`,
    {
      method: 'DELETE',
      headers: {
        accept: 'application/json',
        auth: clickAuthorization(settings, Math.floor(now / SECOND)),
      },
      redirect: 'error',
      signal: AbortSignal.timeout(PATIENCE),
    },
  );
  const { data } = replySchema.safeParse(await response.json().catch(() => undefined));
  if (!data) throw new Error(`Click answered HTTP ${response.status} with no result`);
  if (data.error_code !== 0) throw new Error(`Click: ${data.error_code} ${data.error_note ?? ''}`);
}

export const click: PaymentProvider = {
  serveCallbacks: serveClick,
  merchant(portal) {
    const settings = providerSettingsOf(portal).click;
    return (
      settings && {
        checkoutUrl: (checkout) => checkoutUrl(settings, checkout),
        reverse: (payment) => reverse(settings, payment, portal.clock.now()),
      }
    );
  },
};
