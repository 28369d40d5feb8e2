import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import { WEB_APP_FOLDER } from '../paths';
import type { Portal } from '../portal';
import type { Api } from './types';

const HASHED_FILE = /^(_expo\/static|assets)\//;

/** Serves the web build under /app/. Any path without a file's ending is a route of the app. */
export function serveWebApp(api: Api, { log }: Portal): void {
  if (!existsSync(join(WEB_APP_FOLDER, 'index.html'))) {
    log.warn('the web app is not built; run npm run build');
  }
  const hidden = { schema: { hide: true } };
  api.get('/', hidden, (_request, reply) => reply.redirect('/app/'));
  api.get('/app', hidden, (_request, reply) => reply.redirect('/app/'));
  api.get<{ Params: { '*': string } }>('/app/*', hidden, (request, reply) => {
    const path = request.params['*'];
    return reply
      .header('cache-control', HASHED_FILE.test(path) ? 'max-age=31536000, immutable' : 'no-cache')
      .header('x-frame-options', 'DENY')
      .sendFile(extname(path) ? path : 'index.html', WEB_APP_FOLDER);
  });
}
