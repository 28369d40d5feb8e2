import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseSoum, printSoum, toSoum, toTiyin } from '../src/money';
import { MAX_AMOUNT_UZS } from '../src/payments';

const SEEDED = { seed: 7, numRuns: 2000 };
const soum = fc.bigInt(0n, 10n ** 13n - 1n);

test('any amount reads back exactly as it was printed', () => {
  fc.assert(
    fc.property(fc.bigInt(0n, 10n ** 15n - 1n).map(Number), (tiyin) => {
      expect(parseSoum(printSoum(tiyin))).toBe(tiyin);
    }),
    SEEDED,
  );
});

test('decimals are read as integer arithmetic would read them', () => {
  const zeros = fc.constantFrom('', '0', '0000');
  fc.assert(
    fc.property(soum, fc.bigInt(0n, 99n), zeros, (whole, tiyin, padding) => {
      const text = `${whole}.${String(tiyin).padStart(2, '0')}${padding}`;
      expect(BigInt(parseSoum(text))).toBe(whole * 100n + tiyin);
    }),
    SEEDED,
  );
});

test('an invoice amount is the same in every spelling', () => {
  fc.assert(
    fc.property(fc.bigInt(1n, BigInt(MAX_AMOUNT_UZS)).map(Number), (amount) => {
      for (const ending of ['', '.0', '.00']) {
        expect(parseSoum(`${amount}${ending}`)).toBe(toTiyin(amount));
      }
      expect(toSoum(toTiyin(amount))).toBe(amount);
    }),
    SEEDED,
  );
});

test('a fraction of a tiyin is refused, not rounded', () => {
  fc.assert(
    fc.property(soum, fc.integer({ min: 1, max: 9 }), (whole, digit) => {
      expect(parseSoum(`${whole}.00${digit}`)).toBeUndefined();
    }),
    SEEDED,
  );
});

test.each(['', ' 1', '1 500', '1,5', '-1', '+1', '1e3', '0x10', '.5', '1.', 'NaN', '9'.repeat(14)])(
  '"%s" is not an amount',
  (text) => expect(parseSoum(text)).toBeUndefined(),
);
