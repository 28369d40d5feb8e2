import { hash, verify } from '@node-rs/argon2';
import { customAlphabet } from 'nanoid';
import pLimit from 'p-limit';
import { PortalError } from '../platform/errors';

/** Argon2id is the library's default; these costs are OWASP's minimum for chosen passwords. */
const CHOSEN_COST = { memoryCost: 19_456, timeCost: 2 };
/** A generated password has 59 random bits, so it is safe at a cost that lets 25,000 hash quickly. */
const GENERATED_COST = { memoryCost: 2048, timeCost: 1 };
const MAX_WAITING_CHECKS = 2000;

// Hashing shares Node's four worker threads with file access, and bulk work with sign-ins.
const hashing = pLimit(3);
const bulk = pLimit(3);

// No letters that are read as one another.
const randomPart = customAlphabet('abcdefghjkmnpqrstuvwxyz23456789', 4);

// The same password can arrive composed or decomposed, depending on the keyboard.
const hashAt = (password: string, cost: typeof CHOSEN_COST) =>
  hashing(() => hash(password.normalize('NFC'), cost));

export const hashPassword = (password: string) => hashAt(password, CHOSEN_COST);

export interface IssuedPassword {
  passwordHash: string;
  /** Set when the password was generated, and so must be handed out. */
  generated?: string;
}

/** Hashes the office's password for an account, or generates one. It gives way to sign-ins. */
export function issuePassword(given?: string | null): Promise<IssuedPassword> {
  return bulk(async () => {
    if (given) return { passwordHash: await hashPassword(given) };
    const generated = [randomPart(), randomPart(), randomPart()].join('-');
    return { passwordHash: await hashAt(generated, GENERATED_COST), generated };
  });
}

/** A failure takes a full hash's time, so that it does not reveal which logins exist. */
export async function checkPassword(stored: string | undefined, password: string) {
  if (hashing.pendingCount > MAX_WAITING_CHECKS) {
    throw new PortalError(503, 'busy', 'Many people are signing in. Try again shortly.');
  }
  if (stored && (await hashing(() => verify(stored, password.normalize('NFC'))))) return true;
  if (!stored?.includes(`m=${CHOSEN_COST.memoryCost},`)) await hashPassword(password);
  return false;
}
