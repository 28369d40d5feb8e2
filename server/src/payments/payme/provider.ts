import type { Checkout, PaymentProvider } from '../provider';
import { providerSettingsOf, type PaymeSettings } from '../settings';
import { servePayme } from './callbacks';
import { ACCOUNT_FIELD } from './faults';

export function encodePaymeLink(values: Record<string, string | number>): string {
  const pairs = Object.entries(values).map(([key, value]) => `${key}=${value}`);
  return Buffer.from(pairs.join(';')).toString('base64');
}

function checkoutUrl(settings: PaymeSettings, { invoice, locale, returnUrl }: Checkout): string {
  const link = encodePaymeLink({
    m: settings.merchantId,
    [`ac.${ACCOUNT_FIELD}`]: invoice.id,
    a: invoice.amountTiyin,
    l: locale,
    c: returnUrl.replaceAll(';', '%3B'),
  });
  return `${settings.checkoutUrl}/${link}`;
}

export const payme: PaymentProvider = {
  serveCallbacks: servePayme,
  merchant(portal) {
    const settings = providerSettingsOf(portal).payme;
    return settings && { checkoutUrl: (checkout) => checkoutUrl(settings, checkout) };
  },
};
