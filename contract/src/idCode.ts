import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { IdCard } from './studentId';
import { MINUTE } from './time';

export const CODE_LIFETIME = MINUTE;
const PROOF_BYTES = 12;
const CODE = /^ID1\.(\w+-\w+)\.(\d{1,9})\.[\da-f]+$/;

/** The text of the QR code at an instant of university time. */
export function idCodeAt({ serial, key }: Pick<IdCard, 'serial' | 'key'>, instant: number): string {
  const claim = `ID1.${serial}.${Math.floor(instant / CODE_LIFETIME)}`;
  const proof = hmac(sha256, utf8ToBytes(key), utf8ToBytes(claim));
  return `${claim}.${bytesToHex(proof.subarray(0, PROOF_BYTES))}`;
}

/** What a code claims, unchecked. */
export function claimOf(code: string): { serial: string; shownFrom: number } | undefined {
  const [, serial, step] = CODE.exec(code) ?? [];
  return serial ? { serial, shownFrom: Number(step) * CODE_LIFETIME } : undefined;
}
