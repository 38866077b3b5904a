import { CAMT_SAMPLE, OFX_SAMPLE, QIF_SAMPLE } from '../../../../test/utils/statementSamples';
import { parseLines, summarizeLines } from '../../../../test/utils/statementText';

it.each([
  ['OFX', OFX_SAMPLE],
  ['QIF', QIF_SAMPLE],
  ['CAMT.053', CAMT_SAMPLE],
  ['CAMT.053 with a namespace prefix', CAMT_SAMPLE.replace(/<(\/?)(?=\w)/g, '<$1ns2:')],
])('reads %s', async (_, text) => {
  expect(await summarizeLines([text])).toEqual(['2027-02-05 -12.40 Salt & Rye', '2027-02-19 1500.00 Harbour Works']);
});

describe.each([
  ['OFX', OFX_SAMPLE],
  ['CAMT.053', CAMT_SAMPLE],
])('%s', (_, text) => {
  it('carries the optional fields', async () => {
    expect((await parseLines([text])).rows[0]).toMatchObject({
      lineNumber: 5,
      note: 'Lunch',
      currency: 'GBP',
      accountName: '4410023',
    });
  });

  it('gives the closing balance', async () => {
    expect((await parseLines([text])).closingBalance).toEqual({ amount: '1587.60', date: '2027-02-20' });
  });

  it('is refused when truncated', async () => {
    await expect(parseLines([text.slice(0, -200)])).rejects.toMatchObject({ code: 'statements.truncatedFile' });
  });
});

it('skips a pending CAMT entry', async () => {
  expect((await parseLines([CAMT_SAMPLE.replace('BOOK', 'PDNG')])).skippedRows).toMatchObject([
    { lineNumber: 5, reason: 'pending' },
  ]);
});

it('lists a securities trade as unsupported', async () => {
  const text = OFX_SAMPLE.replace('</BANKTRANLIST>', '<BUYSTOCK><TOTAL>-90.00</BUYSTOCK></BANKTRANLIST>');

  expect((await parseLines([text])).skippedRows).toMatchObject([{ reason: 'unsupportedType' }]);
});

describe('QIF', () => {
  it('keeps splits that sum to the total', async () => {
    expect((await parseLines([QIF_SAMPLE])).rows[0].splits).toEqual([
      { amount: '-10.00', categoryName: 'Food' },
      { amount: '-2.40', categoryName: 'Gifts', note: 'Card' },
    ]);
  });

  it('keeps only the total when the splits differ from it', async () => {
    expect((await parseLines([QIF_SAMPLE.replace('-10.00', '-9.00')])).rows[0]).toMatchObject({
      amount: '-12.40',
      splits: undefined,
    });
  });

  it('does not take the other account of a transfer for a category', async () => {
    expect((await parseLines([QIF_SAMPLE])).rows[1]).toMatchObject({
      accountName: 'Everyday',
      categoryName: undefined,
    });
  });
});
