import { restoreAccount } from './account';
import { clock } from './clock';
import { restorePreferences } from './preferences';

let booting: Promise<unknown> | undefined;

/** Loads what the phone has stored. It waits for no request. */
export const boot = () =>
  (booting ??= Promise.all([restorePreferences(), clock.restore().then(restoreAccount)]));
