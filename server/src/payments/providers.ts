import { PROVIDERS, type Channel, type Provider } from '@portal/contract/payments';
import type { Portal } from '../platform/portal';
import { click } from './click/provider';
import { payme } from './payme/provider';
import type { Merchant, PaymentProvider } from './provider';

export const PAYMENT_PROVIDERS: Record<Provider, PaymentProvider> = { payme, click };

export const merchantOf = (portal: Portal, channel: Channel): Merchant | undefined =>
  channel === 'bank' ? undefined : PAYMENT_PROVIDERS[channel].merchant(portal);

export const offeredProviders = (portal: Portal): Provider[] =>
  PROVIDERS.filter((provider) => merchantOf(portal, provider));
