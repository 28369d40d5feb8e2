import type { Command } from 'commander';
import { Agent, fetch, type FormData } from 'undici';
import { findOfficeKey } from '../platform/officeKey';
import { DEFAULT_PORT, defaultDataDir } from './folders';

export interface ServerOptions {
  url: string;
  data?: string;
}

/** A refusal by the server, with the whole of its reply. */
export class Refusal extends Error {
  constructor(readonly reply: { message: string } & Record<string, unknown>) {
    super(reply.message);
  }
}

export const withServerOptions = (command: Command): Command =>
  command
    .option('--url <address>', 'the running server', `http://127.0.0.1:${DEFAULT_PORT}`)
    .option('--data <folder>', "the server's data folder, to read the office key from");

/** Talks to a running server as the office. */
export async function connectAsOffice({ url, data }: ServerOptions) {
  // A large import may rightly take longer than the default five minutes.
  const dispatcher = new Agent({ headersTimeout: 0, bodyTimeout: 0 });
  let key = '';

  async function call<Reply>(method: string, path: string, body?: FormData): Promise<Reply> {
    const headers = { authorization: `Bearer ${key}` };
    const address = `${url.replace(/\/+$/, '')}${path}`;
    const response = await fetch(address, { method, body, headers, dispatcher }).catch(() => {
      throw new Error(`No server answers at ${url}. Start it with "portal serve", or give --url.`);
    });
    const reply = await response.json().catch(() => {
      throw new Error(`${url} answered ${response.status}, but not as the portal does.`);
    });
    if (!response.ok) throw new Refusal(reply as Refusal['reply']);
    return reply as Reply;
  }

  const { demo } = await call<{ demo: boolean }>('GET', '/health');
  key = findOfficeKey(process.env, data ?? defaultDataDir(demo)) ?? '';
  if (!key) throw new Error('No office key. Set PORTAL_OFFICE_KEY, or give --data.');
  return call;
}
