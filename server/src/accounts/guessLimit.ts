import { MINUTE } from '@portal/contract/time';
import { perPortal, type Portal } from '../platform/portal';
import { Tally } from '../platform/tally';

const WINDOW = 15 * MINUTE;
const PER_LOGIN_AT_ONE_ADDRESS = 10;
const PER_LOGIN_ANYWHERE = 100;
/** An address with this many failures gets fewer tries at each login, but is never shut out. */
const SUSPECT_ADDRESS = 500;
const PER_LOGIN_AT_SUSPECT_ADDRESS = 2;

const failuresOf = perPortal((portal) => new Tally(portal.clock, WINDOW));

/** Runs a password check within the limits. It counts as failed until it passes. */
export async function limitGuesses(
  portal: Portal,
  login: string,
  address: string,
  check: () => Promise<boolean>,
): Promise<boolean> {
  const failures = failuresOf(portal);
  const [pair, anywhere, campus] = [`${address} ${login}`, `login ${login}`, `address ${address}`];
  const suspect = failures.count(campus) >= SUSPECT_ADDRESS;
  failures.check(pair, suspect ? PER_LOGIN_AT_SUSPECT_ADDRESS : PER_LOGIN_AT_ONE_ADDRESS);
  failures.check(anywhere, PER_LOGIN_ANYWHERE);

  const keys = [pair, anywhere, campus];
  keys.forEach((key) => failures.add(key));
  let wrong = false;
  try {
    wrong = !(await check());
    return !wrong;
  } finally {
    if (!wrong) keys.forEach((key) => failures.add(key, -1));
  }
}
