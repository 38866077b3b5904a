// Scores the phrase parser on labelled JSON Lines files and prints each mismatch. A record holds `text`, the expected
// fields, and optionally `referenceDate`, `locale` and `homeCurrency`. A record without `payee` is not an expense
// phrase: its amount is unsigned, and a null currency means unspecified.
import { readFileSync } from 'node:fs';

import { Decimal, getAbsoluteAmount } from '../src/domain/money/amounts';
import { parsePhraseRecord, type PhraseFields } from './phraseRecords';

type Field = keyof PhraseFields;
type LabelledRecord = Partial<PhraseFields> & { text: string };

const FIELDS: Field[] = ['amount', 'currency', 'payee', 'date'];
const DEFAULT_INPUT = { referenceDate: '2027-01-01', locale: 'en-US', homeCurrency: 'USD' };

function isFieldCorrect(field: Field, record: LabelledRecord, actual: string | null): boolean {
  const expected = record[field];
  const isExpensePhrase = record.payee !== undefined;
  if (expected === undefined || (field === 'currency' && expected === null && !isExpensePhrase)) return true;
  if (expected === null || actual === null) return expected === actual;
  if (field === 'amount') return new Decimal(expected).equals(isExpensePhrase ? actual : getAbsoluteAmount(actual));
  return expected.toLowerCase().replace(/^the /, '') === actual.toLowerCase().replace(/^the /, '');
}

function evaluateFile(path: string): void {
  const lines = readFileSync(path, 'utf8')
    .split('\n')
    .filter((line) => line.trim());
  let correctCount = 0;
  for (const line of lines) {
    const record: LabelledRecord = JSON.parse(line);
    const actual = parsePhraseRecord({ ...DEFAULT_INPUT, ...record });
    const incorrectFields = FIELDS.filter((field) => !isFieldCorrect(field, record, actual[field]));
    if (incorrectFields.length === 0) correctCount += 1;
    for (const field of incorrectFields) {
      console.log(`  ${JSON.stringify(record.text)}: ${field} is ${actual[field]}, expected ${record[field]}`);
    }
  }
  console.log(`${path}: ${correctCount} of ${lines.length} correct in every field`);
}

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error('Usage: npm run evaluate:phrases -- FILE...');
  process.exitCode = 1;
}
paths.forEach(evaluateFile);
