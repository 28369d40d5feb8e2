import { getRandomBytes } from 'expo-crypto';

/** `randomUUID` is missing from browsers on plain HTTP. */
export const newId = (): string =>
  Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
