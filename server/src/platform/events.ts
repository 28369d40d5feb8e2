import type { Tx } from './database/types';

export interface DomainEvent<Payload> {
  readonly name: string;
  /** Never set; it carries the payload's type. */
  readonly payload?: Payload;
}

type Handler<Payload> = (tx: Tx, payload: Payload) => Promise<void>;

export const defineEvent = <Payload>(name: string): DomainEvent<Payload> => ({ name });

/** Lets a feature cause effects in one that it may not import, within the same transaction. */
export class Events {
  private readonly handlers = new Map<DomainEvent<unknown>, Handler<never>[]>();

  on<Payload>(event: DomainEvent<Payload>, handler: Handler<Payload>): void {
    this.handlers.set(event, [...(this.handlers.get(event) ?? []), handler]);
  }

  async emit<Payload>(tx: Tx, event: DomainEvent<Payload>, payload: Payload): Promise<void> {
    for (const handler of this.handlers.get(event) ?? []) await handler(tx, payload as never);
  }
}
