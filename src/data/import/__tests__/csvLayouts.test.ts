import { parseLines, summarizeLines } from '../../../../test/utils/statementText';
import { parseStatement } from '../parseStatement';

const EXPECTED_ROWS = ['2027-02-05 -12.40 Corner Bakery', '2027-02-19 1500.00 Harbour Works'];

const LAYOUTS = {
  'a posting date before the transaction date': [
    'Post Date,Transaction Date,Description,Amount',
    '2027-02-08,2027-02-05,Corner Bakery,-12.40',
    '2027-02-22,2027-02-19,Harbour Works,1500.00',
  ],
  'a title, empty rows and a footer': [
    'Account;Everyday',
    'Printed;20.02.2027;1.587,60',
    '',
    'Datum;Empfänger;Betrag',
    '05.02.27;Corner Bakery;-12,40',
    ';;',
    '19.02.27;Harbour Works;1.500,00',
    'Summe;;1.487,60',
  ],
  'a summary table and an opening balance row': [
    'Description,,Summary Amt.',
    'Total credits,,"1,500.00"',
    'Date,Description,Amount,Running Bal.',
    '02/01/2027,Beginning balance as of 02/01/2027,,100.00',
    '02/05/2027,Corner Bakery,-12.40,87.60',
    '02/19/2027,Harbour Works,"1,500.00","1,587.60"',
  ],
  'credit before debit': [
    'Date,Details,Paid in,Paid out',
    '5 Feb 2027,Corner Bakery,,£12.40',
    '19 Feb 2027,Harbour Works,"£1,500.00",',
  ],
  'zeros in the unused side': [
    'Date,Narration,Value Dt,Withdrawal Amt.,Deposit Amt.',
    '05/02/27,Corner Bakery,06/02/27,12.40,0.00',
    '19/02/27,Harbour Works,20/02/27,0.00,1500.00',
  ],
  'negative credits': [
    'Status,Date,Description,Debit,Credit',
    'Cleared,02/05/2027,Corner Bakery,12.40,',
    'Cleared,02/19/2027,Harbour Works,,-1500.00',
  ],
  'Italian headers': [
    'Data Operazione;Data Valuta;Entrate;Uscite;Descrizione',
    '05/02/2027;06/02/2027;;12,40;Corner Bakery',
    '19/02/2027;20/02/2027;1.500,00;;Harbour Works',
  ],
  'Spanish headers with the value date first': [
    'Fecha valor;Fecha;Concepto;Importe;Disponible',
    '06/02/2027;05/02/2027;Corner Bakery;-12,40;87,60',
    '20/02/2027;19/02/2027;Harbour Works;1.500,00;1.587,60',
  ],
  'a direction column': [
    'Datum,Naam / Omschrijving,Code,Af Bij,Bedrag (EUR)',
    '20270205,Corner Bakery,BA,Af,"12,40"',
    '20270219,Harbour Works,OV,Bij,"1500,00"',
  ],
  'abbreviated directions': [
    'Period\tAccounts\tCategory\tNote\tEUR\tIncome/Expense\tAmount\tCurrency',
    '02/05/2027 08:10:00\tCash\tFood\tCorner Bakery\t12.40\tExp.\t12.40\tEUR',
    '02/19/2027 09:00:00\tBank\tPay\tHarbour Works\t1500.00\tIncome\t1500.00\tEUR',
  ],
  'a marker on credits only': [
    'Date,Description,Amount',
    '2027-02-05,Corner Bakery,12.40',
    '2027-02-19,Harbour Works,1500.00 CR',
  ],
  'a fee outside the amount': [
    'Date,Name,Amount,Fee',
    '2027-02-05,Corner Bakery,-12.00,0.40',
    '2027-02-19,Harbour Works,1502.00,2.00',
  ],
  'a fee that the balance shows to be included': [
    'Date,Name,Amount,Fee,Balance',
    '2027-02-05,Corner Bakery,-12.40,0.40,87.60',
    '2027-02-19,Harbour Works,1500.00,2.00,1587.60',
  ],
  'a total beside its fee': [
    'ID,Datetime,From,To,Amount (total),Amount (tip),Amount (fee)',
    '1,2027-02-05T08:10:00,Me,Corner Bakery,- $12.40,,- $0.40',
    '2,2027-02-19T09:00:00,Harbour Works,Me,"+ $1,500.00",,',
  ],
  'a foreign amount first': [
    'Date,Merchant,Original amount,Amount',
    '2027-02-05,Corner Bakery,-15.00,-12.40',
    '2027-02-19,Harbour Works,1800.00,1500.00',
  ],
  'no header and the balance first': [
    '4410023,2027-02-05,87.60,-12.40,Corner Bakery',
    '4410023,2027-02-19,1587.60,1500.00,Harbour Works',
  ],
  'no header and unsigned sides': [
    '2027-02-05,Corner Bakery,,12.40,87.60',
    '2027-02-19,Harbour Works,1500.00,,1587.60',
  ],
  'headers in an unknown language': [
    'Dyddiad|Talai|Swm',
    '2027-02-05|Corner Bakery|-12.40',
    '2027-02-19|Harbour Works|1500.00',
  ],
  'spaces before quotes': [
    '"Date", "Payee", "Amount"',
    '"2027-02-05", "Corner Bakery", "-12.40"',
    '"2027-02-19", "Harbour Works", "1,500.00"',
  ],
  'spreadsheet serial dates': [
    'sep=;',
    'DATE;PAYEE;AMOUNT',
    '46423;Corner Bakery;(12.40)',
    '46437;Harbour Works;1500.00',
  ],
  'a second section with reordered columns': [
    'Date,Payee,Amount',
    '2027-02-05,Corner Bakery,-12.40',
    'Date,Reference,Amount,Payee',
    '2027-02-19,77,1500.00,Harbour Works',
  ],
  'payer and payee columns': [
    'Date,Payer,Payee,Amount',
    '2027-02-05,Me,Corner Bakery,-12.40',
    '2027-02-19,Harbour Works,Me,1500.00',
  ],
};

it.each(Object.entries(LAYOUTS))('reads a file with %s', async (_, lines) => {
  expect(await summarizeLines(lines)).toEqual(EXPECTED_ROWS);
});

const ACCENTED_TEXT = 'Date,Payee,Amount\n2027-02-05,Café Lumière,-12.40\n';

it.each([
  ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${ACCENTED_TEXT}`)],
  ['UTF-16', Buffer.from(`\uFEFF${ACCENTED_TEXT}`, 'utf16le')],
  ['Windows-1252', Buffer.from(ACCENTED_TEXT, 'latin1')],
  ['carriage returns as line ends', Buffer.from(ACCENTED_TEXT.replace(/\n/g, '\r'))],
  [
    'its first accent far from the start',
    Buffer.from(ACCENTED_TEXT.replace('\n', '\n2027-02-01,Kiosk,-1.00\n'.repeat(2000))),
  ],
])('decodes a file with %s', async (_, bytes) => {
  expect((await parseStatement(bytes)).rows.at(-1).payee).toBe('Café Lumière');
});

it('carries the optional fields', async () => {
  const { rows } = await parseLines([
    'Account,Date,Payee,Category,Memo,Amount,Currency',
    'Cash,2027-02-05,Kiosk,Food,Lunch,-4.00,eur',
  ]);

  expect(rows).toMatchObject([{ accountName: 'Cash', categoryName: 'Food', note: 'Lunch', currency: 'EUR' }]);
});

it('counts the lines inside a quoted cell', async () => {
  const { rows } = await parseLines([
    'Date,Payee,Amount',
    '2027-02-05,"Corner',
    'Bakery",-1.00',
    '',
    '2027-02-06,Kiosk,-2.00',
  ]);

  expect(rows.map(({ lineNumber }) => lineNumber)).toEqual([2, 5]);
});

it('keeps identical rows', async () => {
  expect((await parseLines(['2027-05-01,Tram,-3.10', '2027-05-01,Tram,-3.10'])).rows).toHaveLength(2);
});

it('takes the closing balance from the newest row', async () => {
  const statement = await parseLines([
    'Date,Payee,Amount,Balance',
    '2027-02-05,Tram,-3.00,90.00',
    '2027-02-05,Kiosk,-7.00,93.00',
  ]);

  expect(statement.closingBalance).toEqual({ amount: '90.00', date: '2027-02-05' });
});

it.each([
  ['pending', '2027-02-07,Kiosk,-3.00,Pending'],
  ['declined', '2027-02-07,Kiosk,-3.00,DECLINED'],
  ['balance', '2027-02-07,Closing balance,90.00,Booked'],
  ['invalidDate', '2027-02-30,Kiosk,-3.00,Booked'],
  ['missingDate', ',Kiosk,-3.00,Booked'],
  ['invalidAmount', '2027-02-07,Kiosk,#REF!,Booked'],
  ['missingAmount', '2027-02-07,Kiosk,,Booked'],
  ['misalignedColumns', '2027-02-07,Kiosk,-3,50,Booked'],
  ['notTransaction', 'End of statement'],
])('lists a skipped row as %s', async (reason, text) => {
  const statement = await parseLines([
    'Date,Payee,Amount,Status',
    '2027-02-05,Tram,-1.00,Booked',
    '2027-02-06,Ferry,-2.00,Booked',
    text,
  ]);

  expect(statement.skippedRows).toEqual([{ lineNumber: 4, text, reason }]);
});

describe('a remembered mapping', () => {
  const lines = ['Date,Payee,Memo,Amount', '2027-02-05,Kiosk,Lunch,-4.00'];
  const mapping = { date: 0, payee: 2, amount: 3 };

  it('replaces the detected one', async () => {
    const { signature } = (await parseLines(lines)).layout;

    expect(await summarizeLines(lines, { layout: { mapping, signature } })).toEqual(['2027-02-05 -4.00 Lunch']);
  });

  it('is ignored for a file with other columns', async () => {
    expect(await summarizeLines(lines, { layout: { mapping, signature: 'other' } })).toEqual([
      '2027-02-05 -4.00 Kiosk',
    ]);
  });
});
