import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

interface Rows<Row> {
  rows: Row[];
}

/** What both drivers' results have in common. */
interface RowsResult extends PgQueryResultHKT {
  type: Rows<this['row']>;
}

export type Db = PgDatabase<RowsResult>;

export type Tx = Db & {
  /** Runs once the transaction has committed, before its caller goes on. */
  afterCommit(action: () => void): void;
};

export interface Listener {
  onMessage(payload: string): void;
  /** Messages may have been missed. */
  onGap(): void;
}

export interface Database {
  db: Db;
  /** Applies those of the folder's migrations that the database lacks. */
  migrate(folder: string): Promise<void>;
  transaction<T>(work: (tx: Db) => Promise<T>): Promise<T>;
  /** Hears the other servers that share this database. The embedded one cannot be shared. */
  listen?(channel: string, listener: Listener): Promise<void>;
  close(): Promise<void>;
}
