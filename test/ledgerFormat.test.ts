import fs from 'node:fs';

import { LEDGER_README } from '../src/domain/ledger/readme';
import { ID_NAMESPACE } from '../src/domain/records/ids';
import { getRecordKind, getRecordPath } from '../src/domain/records/paths';
import { parseRecordFile, serializeRecord } from '../src/domain/records/recordFiles';
import { RECORD_SCHEMAS } from '../src/domain/records/schemas';

const REFERENCE = fs.readFileSync('docs/ledger-format.md', 'utf8');
const EXAMPLES = [...REFERENCE.matchAll(/```json (\S+)\n(.*?)```/gs)].map(([, path, text]) => [path, text]);

it('has an example of every kind of record', () => {
  expect(EXAMPLES.map(([path]) => getRecordKind(path)).sort()).toEqual(Object.keys(RECORD_SCHEMAS).sort());
});

it.each(EXAMPLES)('shows %s exactly as the app writes it', (path, text) => {
  const kind = getRecordKind(path);

  const { record } = parseRecordFile(kind, text);

  expect([getRecordPath(kind, record), serializeRecord(kind, record)]).toEqual([path, text]);
});

it('states the namespace of derived ids', () => {
  expect(REFERENCE).toContain(ID_NAMESPACE);
});

it("has a valid transaction in the ledger's own README", () => {
  const [, text] = /```json\n(.*?)```/s.exec(LEDGER_README);

  expect(parseRecordFile('transaction', text).record).toMatchObject({ payee: 'Corner Shop' });
});
