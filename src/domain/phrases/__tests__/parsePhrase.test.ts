import fc from 'fast-check';

import { isValidDate } from '../../dates/calendar';
import { fromMinorUnits, MAX_MINOR_UNITS, roundAmount } from '../../money/amounts';
import { CURRENCY_CODES } from '../../money/currencies';
import { MAX_PHRASE_LENGTH } from '../parsePhrase';
import { parseText, REFERENCE_DATE } from './parseText';

const FUZZ_OPTIONS = { seed: 20260311, numRuns: 2000 };
const FRAGMENTS =
  `£ $ € kr USD + - / . , : ' % x k p 0 1 12 31 99 2026 1.5 1,000 99999999999999999999999 th pm at to from
  on the a and point half twenty five hundred million May Friday last next week years ago each refund Kiosk en de hace
  mil chez d'un sept am vor hundert dez dia 😀`.split(/\s+/);

describe('parsePhrase', () => {
  it('returns only the defaults for a blank phrase', () => {
    expect(parseText('  ')).toEqual({ currency: 'GBP', date: REFERENCE_DATE, isRefund: false });
  });

  it('accepts a phrase of the maximum length', () => {
    expect(parseText('£6 at Kiosk'.padEnd(MAX_PHRASE_LENGTH)).amount).toBe('-6.00');
  });

  it('refuses a longer phrase with the limit', () => {
    expect(() => parseText('a'.repeat(MAX_PHRASE_LENGTH + 1))).toThrow(
      expect.objectContaining({ code: 'capture.phraseTooLong', details: { limit: 500 } }),
    );
  });

  it('reads any valid amount in any currency exactly', () => {
    const property = fc.property(
      fc.integer({ min: 1, max: MAX_MINOR_UNITS }),
      fc.constantFrom(...CURRENCY_CODES),
      (minorUnits, currency) => {
        const amount = fromMinorUnits(minorUnits, currency);

        expect(parseText(`${amount} ${currency} at Kiosk`)).toMatchObject({ amount: `-${amount}`, currency });
      },
    );

    fc.assert(property, FUZZ_OPTIONS);
  });

  it('returns valid fields for any text', () => {
    const fragment = fc.oneof(
      { arbitrary: fc.constantFrom(...FRAGMENTS), weight: 9 },
      fc.string({ unit: 'binary', maxLength: 3 }),
    );
    const texts = fc
      .array(fc.tuple(fragment, fc.constantFrom(' ', ' ', '')), { maxLength: 16 })
      .map((parts) => parts.flat().join(''));
    const property = fc.property(
      texts,
      fc.constantFrom('en-GB', 'en-US', 'es', 'fr', 'de', 'pt', 'ja-JP'),
      (text, locale) => {
        const { amount, currency, date, payee } = parseText(text, { locale });

        expect(isValidDate(date)).toBe(true);
        expect(CURRENCY_CODES).toContain(currency);
        expect(amount).toBe(amount && roundAmount(amount, currency));
        expect(text.replace(/\s+/g, ' ')).toContain(payee ?? '');
      },
    );

    fc.assert(property, FUZZ_OPTIONS);
  });
});
