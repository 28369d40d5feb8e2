import { z } from 'zod';
import { idSchema, localeSchema, type Locale } from '@portal/contract/common';
import { APP_SCHEME, clientSchema, type Client } from '@portal/contract/payments';
import type { Api } from '../platform/http/types';
import { html, sendPage } from './page';

const WORDS = {
  uz: { title: 'Toʻlov holati ilovada', back: 'Ilovaga qaytish' },
  ru: { title: 'Статус платежа — в приложении', back: 'Вернуться в приложение' },
  en: { title: 'The app shows how the payment went', back: 'Back to the app' },
};

// The web app opened the checkout in a window of its own, and is still behind it.
const LEAVE = {
  phone: html`<script>
    location.replace(document.querySelector('a').href);
  </script>`,
  web: html`<script>
    close();
  </script>`,
};

/** It has no query, since Payme's link could not carry an equals sign. */
export const returnPath = (client: Client, locale: Locale, invoiceId: string): string =>
  `/payments/return/${client}/${locale}/${invoiceId}`;

/** Providers send the payer here whatever happened, so it proves, reads and changes nothing. */
export function serveReturnPage(open: Api): void {
  open.get(
    '/payments/return/:client/:locale/:id',
    {
      schema: {
        summary: 'The page that leads from a checkout back to the app',
        params: z.object({ client: clientSchema, locale: localeSchema, id: idSchema }),
      },
    },
    ({ params: { client, locale, id } }, reply) => {
      const { title, back } = WORDS[locale];
      const app = client === 'web' ? '/app/' : `${APP_SCHEME}://`;
      const link = `${app}invoice/${encodeURIComponent(id)}`;
      const content = html`<a class="main" href="${link}">${back}</a>${LEAVE[client]}`;
      return sendPage(reply, locale, title, content);
    },
  );
}
