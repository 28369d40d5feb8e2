import { restoreAccount } from './account';
import { clock } from './clock';
import { handleKinds } from './outbox';
import { OUTBOX_KINDS } from './outboxKinds';
import { restorePreferences } from './preferences';

// Here and not in a component, since the background task sends the outbox and draws nothing.
handleKinds(OUTBOX_KINDS);

let booting: Promise<unknown> | undefined;

/** Loads what the phone has stored. It waits for no request. */
export const boot = () =>
  (booting ??= Promise.all([restorePreferences(), clock.restore().then(restoreAccount)]));
