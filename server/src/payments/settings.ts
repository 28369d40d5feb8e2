import { z } from 'zod';
import { readSettings, type Environment } from '../platform/config';
import { perPortal } from '../platform/portal';

export interface PaymeSettings {
  merchantId: string;
  key: string;
  checkoutUrl: string;
  /** The answer to a second transaction on one invoice, on which Payme's sources disagree. */
  busyCode: number;
}

export interface ClickSettings {
  serviceId: string;
  merchantId: string;
  merchantUserId: string;
  secret: string;
  checkoutUrl: string;
  apiUrl: string;
  /** The answer to a cancellation after payment, on which Click's sources disagree. */
  lateCancelCode: -4 | -9;
}

export interface ProviderSettings {
  payme?: PaymeSettings;
  click?: ClickSettings;
}

export const DEFAULT_BUSY_CODE = -31099;
export const DEFAULT_LATE_CANCEL_CODE = -9;

const required = z.string("is missing, though the provider's other credentials are set");
const address = (usual: string) =>
  z
    .url({ protocol: /^https?$/ })
    .transform((url) => url.replace(/\/+$/, ''))
    .default(usual);

const PAYME_CREDENTIALS = { PORTAL_PAYME_MERCHANT_ID: required, PORTAL_PAYME_KEY: required };
const CLICK_CREDENTIALS = {
  PORTAL_CLICK_SERVICE_ID: required,
  PORTAL_CLICK_MERCHANT_ID: required,
  PORTAL_CLICK_MERCHANT_USER_ID: required,
  PORTAL_CLICK_SECRET: required,
};
const anyGiven = (env: Environment, credentials: object) =>
  Object.keys(credentials).some((name) => env[name]);

function readPayme(env: Environment): PaymeSettings {
  const given = readSettings(env, {
    ...PAYME_CREDENTIALS,
    PORTAL_PAYME_CHECKOUT_URL: address('https://checkout.paycom.uz'),
    PORTAL_PAYME_BUSY_CODE: z.coerce.number().int().min(-31099).max(-31008).optional(),
  });
  return {
    merchantId: given.PORTAL_PAYME_MERCHANT_ID,
    key: given.PORTAL_PAYME_KEY,
    checkoutUrl: given.PORTAL_PAYME_CHECKOUT_URL,
    busyCode: given.PORTAL_PAYME_BUSY_CODE ?? DEFAULT_BUSY_CODE,
  };
}

function readClick(env: Environment): ClickSettings {
  const given = readSettings(env, {
    ...CLICK_CREDENTIALS,
    PORTAL_CLICK_CHECKOUT_URL: address('https://my.click.uz/services/pay'),
    PORTAL_CLICK_API_URL: address('https://api.click.uz/v2/merchant'),
    PORTAL_CLICK_LATE_CANCEL_CODE: z.coerce
      .number()
      .pipe(z.literal([-4, -9]))
      .optional(),
  });
  return {
    serviceId: given.PORTAL_CLICK_SERVICE_ID,
    merchantId: given.PORTAL_CLICK_MERCHANT_ID,
    merchantUserId: given.PORTAL_CLICK_MERCHANT_USER_ID,
    secret: given.PORTAL_CLICK_SECRET,
    checkoutUrl: given.PORTAL_CLICK_CHECKOUT_URL,
    apiUrl: given.PORTAL_CLICK_API_URL,
    lateCancelCode: given.PORTAL_CLICK_LATE_CANCEL_CODE ?? DEFAULT_LATE_CANCEL_CODE,
  };
}

/** The demo never reads real credentials: its sandbox fills this in with its own. */
export const providerSettingsOf = perPortal(({ config: { demo, env } }): ProviderSettings => {
  if (demo) return {};
  return {
    payme: anyGiven(env, PAYME_CREDENTIALS) ? readPayme(env) : undefined,
    click: anyGiven(env, CLICK_CREDENTIALS) ? readClick(env) : undefined,
  };
});
