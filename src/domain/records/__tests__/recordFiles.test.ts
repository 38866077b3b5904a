import { buildTransactionRecord } from '../../../../test/utils/records';
import { isSafePath } from '../paths';
import { parseRecordFile, serializeRecord } from '../recordFiles';

const RECORD = buildTransactionRecord();

it('writes two-space indentation, a fixed key order and a final newline', () => {
  const text = serializeRecord('category', { extra: 1, color: '#000000', name: 'Pets', id: 'pets' });

  expect(text).toBe('{\n  "id": "pets",\n  "name": "Pets",\n  "color": "#000000",\n  "extra": 1\n}\n');
});

it.each([
  ['a byte-order mark', `\uFEFF${JSON.stringify(RECORD)}`],
  ['CRLF line ends', JSON.stringify(RECORD, null, 4).replaceAll('\n', '\r\n')],
  ['null for optional fields', JSON.stringify({ note: null, categoryId: null, ...RECORD })],
  ['no homeAmount', JSON.stringify({ ...RECORD, homeAmount: undefined })],
])('reads a file with %s', (_, text) => {
  expect(parseRecordFile('transaction', text).record).toEqual(RECORD);
});

it.each(['', '{', '[]', 'null'])('reports %j as invalid JSON', (text) => {
  expect(parseRecordFile('transaction', text).problem).toEqual({ reason: 'invalidJson' });
});

it.each([
  [{ date: undefined }, { reason: 'missingField', field: 'date' }],
  [{ amount: '1,50' }, { reason: 'invalidField', field: 'amount', value: '"1,50"' }],
  [{ id: '../x' }, { reason: 'invalidField', field: 'id' }],
  [{ receiptPath: '../.git/config' }, { reason: 'invalidField', field: 'receiptPath' }],
  [{ kind: 'transfer' }, { reason: 'missingField', field: 'transfer' }],
  [{ splits: [{ amount: '-39.99' }] }, { reason: 'invalidField', field: 'splits' }],
  [{ splits: [{ amount: 'many' }] }, { reason: 'invalidField', field: 'splits.0.amount' }],
  [{ splits: [null] }, { reason: 'invalidField', field: 'splits.0' }],
])('reports the cause of %j', (fields, expectedProblem) => {
  expect(parseRecordFile('transaction', JSON.stringify({ ...RECORD, ...fields })).problem).toMatchObject(
    expectedProblem,
  );
});

it.each(['../x', '/x', 'a//b', '.git/config', 'a/.GIT/hooks', 'a\\b', 'é'.repeat(200)])(
  'treats the path %s as unsafe',
  (path) => {
    expect(isSafePath(path)).toBe(false);
  },
);
