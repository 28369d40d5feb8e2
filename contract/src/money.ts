/** Money is counted in whole tiyin. People, invoices and Click count in soum, of 100 tiyin. */

const TIYIN_PER_SOUM = 100;
// 13 digits of soum keep every amount in tiyin an exact JavaScript integer.
const DECIMAL_SOUM = /^(\d{1,13})(?:\.(\d{1,2})0*)?$/;

export const toTiyin = (soum: number): number => soum * TIYIN_PER_SOUM;
export const toSoum = (tiyin: number): number => tiyin / TIYIN_PER_SOUM;

/** Reads soum such as "38400" or "38400.50" as tiyin, with no floating point on the way. */
export function parseSoum(text: string): number | undefined {
  const [, whole, fraction = ''] = DECIMAL_SOUM.exec(text) ?? [];
  return whole === undefined ? undefined : Number(whole + fraction.padEnd(2, '0'));
}

/** Tiyin as soum with two decimals: "38400.50". */
export function printSoum(tiyin: number): string {
  const digits = String(tiyin).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}
