import { parseLines, summarizeLines } from '../../../../test/utils/statementText';

const HEADER = 'Date;Payee;Amount';

describe('date order', () => {
  const lines = [HEADER, '05/02/2027;Tram;-1.00'];

  it('is settled for the whole file by one date', async () => {
    expect(await summarizeLines([...lines, '19/02/2027;Tram;-1.00'])).toEqual([
      '2027-02-05 -1.00 Tram',
      '2027-02-19 -1.00 Tram',
    ]);
  });

  it('is settled by a date in the title', async () => {
    expect(await summarizeLines(['Statement to 05/31/2027', ...lines])).toEqual(['2027-05-02 -1.00 Tram']);
  });

  it('is asked, with an example, when no day exceeds 12', async () => {
    expect((await parseLines(lines)).ambiguities).toEqual([
      { code: 'dateOrder', choices: ['dayFirst', 'monthFirst'], lineNumber: 2, value: '05/02/2027' },
    ]);
  });

  it('is asked when dates contradict each other', async () => {
    expect(await summarizeLines([...lines, '19/02/2027;Tram;-1.00', '02/20/2027;Tram;-1.00'])).toContain('?dateOrder');
  });

  it('is asked when a two-digit year may come first', async () => {
    expect(await summarizeLines([HEADER, '27-02-05;Tram;-1.00', '27-02-19;Tram;-1.00'])).toEqual([
      '2027-02-05 -1.00 Tram',
      '2027-02-19 -1.00 Tram',
      '?dateOrder',
    ]);
  });

  it('follows the answer', async () => {
    expect(await summarizeLines(lines, { answers: { dateOrder: 'monthFirst' } })).toEqual(['2027-05-02 -1.00 Tram']);
  });

  it('ignores a remembered answer that the file disproves', async () => {
    expect(await summarizeLines([HEADER, '19/02/2027;Tram;-1.00'], { answers: { dateOrder: 'monthFirst' } })).toEqual([
      '2027-02-19 -1.00 Tram',
    ]);
  });
});

describe('decimal mark', () => {
  const lines = [HEADER, '2027-02-05;Rent;-7.000'];

  it('is settled for the whole file by one amount', async () => {
    expect(await summarizeLines([...lines, '2027-02-06;Tram;-12,40'], { currency: 'EUR' })).toEqual([
      '2027-02-05 -7000 Rent',
      '2027-02-06 -12.40 Tram',
    ]);
  });

  it('is settled by a currency with no decimals', async () => {
    expect(await summarizeLines(lines, { currency: 'CLP' })).toEqual(['2027-02-05 -7000 Rent']);
  });

  it('is asked when every amount has three digits after its mark', async () => {
    expect(await summarizeLines(lines, { currency: 'KWD' })).toEqual(['2027-02-05 -7.000 Rent', '?decimalMark']);
  });

  it('follows the answer', async () => {
    expect(await summarizeLines(lines, { answers: { decimalMark: '.' } })).toEqual(['2027-02-05 -7.000 Rent']);
  });
});

describe('sign', () => {
  const lines = [HEADER, '2027-02-05;Tram;1.00', '2027-02-06;Kiosk;2.00', '2027-02-07;Ferry;3.00'];

  it('is asked when most amounts are positive', async () => {
    expect(await summarizeLines(lines)).toContain('?sign');
  });

  it('is asked for a single unlabelled positive amount', async () => {
    expect(await summarizeLines(['2027-02-05;Tram;1.00'])).toContain('?sign');
  });

  it('follows the answer', async () => {
    expect(await summarizeLines(lines, { answers: { sign: 'positiveIsInflow' } })).toEqual([
      '2027-02-05 1.00 Tram',
      '2027-02-06 2.00 Kiosk',
      '2027-02-07 3.00 Ferry',
    ]);
  });

  it('is inverted when a card repayment is negative', async () => {
    expect(await summarizeLines([HEADER, '2027-02-05;Tram;1.00', '2027-02-08;Payment, thank you;-6.00'])).toEqual([
      '2027-02-05 -1.00 Tram',
      '2027-02-08 6.00 Payment, thank you',
    ]);
  });

  it('reads a negative among positive debits as a refund', async () => {
    const rows = await summarizeLines([
      'Date;Payee;Debit;Credit',
      '2027-02-05;Tram;1.00;',
      '2027-02-06;Kiosk;2.00;',
      '2027-02-07;Kiosk;-2.00;',
    ]);

    expect(rows.at(-1)).toBe('2027-02-07 2.00 Kiosk');
  });
});

it.each([
  [
    'unknownDirection',
    'inflow',
    [
      'Date;Type;Payee;Amount',
      '2027-02-05;Transfer;Tram;5.00',
      '2027-02-06;Expense;Kiosk;2.00',
      '2027-02-07;Income;Ferry;3.00',
    ],
  ],
  ['amountColumn', 3, ['2027-02-05;Tram;4.00;5.00', '2027-02-06;Kiosk;-2.00;-2.50']],
  ['debitColumn', 3, ['2027-02-05;Tram;5.00;', '2027-02-06;Kiosk;;2.00']],
])('asks for %s and follows the answer', async (code, answer, lines) => {
  expect(await summarizeLines(lines)).toContain(`?${code}`);

  const { rows, ambiguities } = await parseLines(lines, { answers: { [code]: answer } });
  expect([rows[0].amount, ambiguities]).toEqual(['5.00', []]);
});
