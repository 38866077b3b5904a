import fc from 'fast-check';

import { CAMT_SAMPLE, CSV_SAMPLE, OFX_SAMPLE, QIF_SAMPLE } from '../../../../test/utils/statementSamples';
import { isValidDate } from '../../../domain/dates/calendar';
import { AppError } from '../../../domain/errors';
import { MAX_FILE_BYTES, MAX_ROW_COUNT } from '../../../domain/statements/limits';
import { parseStatement } from '../parseStatement';

const ROW = '2027-02-05,Tram,-1.00\n';
const FUZZ_PARAMETERS = { seed: 8, numRuns: 300 };

it.each([
  ['emptyFile', ' \n', {}],
  ['pdfFile', '%PDF-1.7', {}],
  ['spreadsheetFile', 'PK\x03\x04', {}],
  ['unknownFormat', 'Dear customer,\nthank you.', {}],
  ['noTransactions', 'Date,Payee,Amount\n', {}],
  ['unclosedQuote', `${ROW}2027-02-06,"Kiosk,-2.00\n${ROW}`, { lineNumber: 2 }],
  ['rowTooLong', '"'.repeat(500_000), { lineNumber: 1 }],
  ['tooManyColumns', '1\t'.repeat(201), { limit: 200 }],
  ['tooManyRows', ROW.repeat(MAX_ROW_COUNT + 1), { limit: 100_000 }],
  ['fileTooLarge', ' '.repeat(MAX_FILE_BYTES + 1), { limit: 20 }],
])('refuses a file with %s', async (reason, text, details) => {
  await expect(parseStatement(Buffer.from(text))).rejects.toMatchObject({ code: `statements.${reason}`, details });
});

it('loses no row at the boundaries between chunks', async () => {
  const { rows } = await parseStatement(Buffer.from('2027-02-05,"Salt\n""Rye""","-1.00"\n'.repeat(10_000)));

  expect([rows.length, rows.at(-1).lineNumber]).toEqual([10_000, 19_999]);
});

async function hasValidOutcome(bytes) {
  try {
    const { rows } = await parseStatement(bytes);
    return rows.every(({ date, amount }) => isValidDate(date) && /^-?(0|[1-9]\d*)(\.\d+)?$/.test(amount));
  } catch (error) {
    if (error instanceof AppError) return true;
    throw error;
  }
}

it('gives valid rows or an AppError for random bytes', async () => {
  await fc.assert(fc.asyncProperty(fc.uint8Array({ size: 'large' }), hasValidOutcome), FUZZ_PARAMETERS);
});

it.each(Object.entries({ CSV_SAMPLE, OFX_SAMPLE, QIF_SAMPLE, CAMT_SAMPLE }))(
  'gives valid rows or an AppError for mutations of %s',
  async (_, sample) => {
    const insertion = fc.oneof(fc.constantFrom(...'"\n,;.<>/^-( 09\'&'), fc.string({ unit: 'grapheme', maxLength: 4 }));
    const mutatedBytes = fc
      .array(fc.tuple(fc.nat(sample.length), fc.nat(6), insertion))
      .map((edits) =>
        edits.reduce(
          (text, [index, length, value]) => text.slice(0, index) + value + text.slice(index + length),
          sample,
        ),
      )
      .map((text) => Buffer.from(text));

    await fc.assert(fc.asyncProperty(mutatedBytes, hasValidOutcome), FUZZ_PARAMETERS);
  },
);
