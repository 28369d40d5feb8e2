import { openAuthSessionAsync } from 'expo-web-browser';
import { APP_SCHEME } from '@portal/contract/payments';
import type { CheckoutBrowser } from '@/types/payments';

export const checkoutBrowser: CheckoutBrowser = {
  client: 'phone',
  // Unlike a plain browser sheet, a session closes itself when the page leads back to the app.
  // Unless it is ephemeral, iOS first asks whether to "sign in".
  open: (url) =>
    openAuthSessionAsync(url, `${APP_SCHEME}://invoice`, { preferEphemeralSession: true }),
};
