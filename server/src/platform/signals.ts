import { sql } from 'drizzle-orm';
import { newId } from './database/columns';
import { chunks } from './database/queries';
import type { Database, Tx } from './database/types';

const CHANNEL = 'portal';
// A NOTIFY holds 8,000 bytes, and a key is an id or two.
const KEYS_PER_MESSAGE = 100;

/** The keys that changed, or 'all' when this server may have missed some. */
export type Changed = readonly string[] | 'all';

interface Message {
  origin: string;
  signal: string;
  keys: Changed;
}

/**
 * Tells every server on the database, once a transaction commits, that some keys have changed.
 * This server hears before the transaction's caller replies, so its next read is never stale.
 */
export class Signals {
  private readonly origin = newId();
  private readonly handlers = new Map<string, ((keys: Changed) => void)[]>();

  constructor(private readonly database: Database) {}

  async start(): Promise<void> {
    await this.database.listen?.(CHANNEL, {
      onMessage: (payload) => {
        const { origin, signal, keys } = JSON.parse(payload) as Message;
        if (origin !== this.origin) this.deliver(signal, keys);
      },
      onGap: () => this.handlers.forEach((_, signal) => this.deliver(signal, 'all')),
    });
  }

  on(signal: string, handler: (keys: Changed) => void): void {
    this.handlers.set(signal, [...(this.handlers.get(signal) ?? []), handler]);
  }

  async send(tx: Tx, signal: string, changed: Changed): Promise<void> {
    if (changed.length === 0) return;
    tx.afterCommit(() => this.deliver(signal, changed));
    if (!this.database.listen) return;
    const parts = changed === 'all' ? [changed] : chunks(changed, KEYS_PER_MESSAGE);
    const messages = parts.map((keys) => JSON.stringify({ origin: this.origin, signal, keys }));
    await tx.execute(
      sql`select pg_notify(${CHANNEL}, message) from unnest(${sql.param(messages)}::text[]) as message`,
    );
  }

  private deliver(signal: string, keys: Changed): void {
    this.handlers.get(signal)?.forEach((handler) => handler(keys));
  }
}
