import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

export const randomSecret = (): string => randomBytes(32).toString('base64url');

export const digest = (text: string): string =>
  createHash('sha256').update(text).digest('base64url');

export const sameSecret = (given: string, expected: string): boolean =>
  timingSafeEqual(Buffer.from(digest(given)), Buffer.from(digest(expected)));

/** The purpose keeps a signature made for one use from passing for another. */
export type Signer = (purpose: string, text: string) => string;

export const createSigner =
  (secret: string): Signer =>
  (purpose, text) =>
    createHmac('sha256', secret).update(`${purpose}\n${text}`).digest('base64url');
