import type { Client } from '@portal/contract/payments';

export interface CheckoutBrowser {
  client: Client;
  /** On a phone it resolves when the student is back; in a browser, at once. */
  open(url: string): Promise<unknown>;
}
