import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';
import type { Locale } from '@portal/contract/common';

class Markup {
  constructor(readonly text: string) {}
}

/** Markup in which every value is text, unless it is markup itself. */
export const html = (parts: TemplateStringsArray, ...values: (string | Markup)[]): Markup =>
  new Markup(
    String.raw(
      { raw: parts },
      ...values.map((value) => (value instanceof Markup ? value.text : escapeHtml(value))),
    ),
  );

const STYLE = html`<style>
  body {
    font: 16px/1.5 system-ui;
  }
  main {
    max-width: 24rem;
    margin: 3rem auto;
    padding: 0 1rem;
    overflow-wrap: anywhere;
  }
  a,
  button {
    display: block;
    box-sizing: border-box;
    width: 100%;
    margin-top: 0.75rem;
    padding: 0.75rem;
    border: 1px solid;
    border-radius: 12px;
    background: none;
    color: inherit;
    font: inherit;
    text-align: center;
    text-decoration: none;
    cursor: pointer;
  }
  .main {
    border-color: #912338;
    background: #912338;
    color: white;
  }
</style>`;

/** A small page for the browser in which a checkout runs. */
export function sendPage(reply: FastifyReply, locale: Locale, title: string, content: Markup) {
  const page = html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').header('x-frame-options', 'DENY').send(page.text);
}
