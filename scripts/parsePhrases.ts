// Reads JSON Lines `{text, referenceDate, locale, homeCurrency}` on stdin and prints `{amount, currency, payee, date}`
// for each line. A refused line prints nulls, and its cause goes to stderr.
import { createInterface } from 'node:readline';

import { getTechnicalMessage } from '../src/domain/errors';
import { parsePhraseRecord, type PhraseFields } from './phraseRecords';

const REFUSED_FIELDS: PhraseFields = { amount: null, currency: null, payee: null, date: null };

function parseLine(line: string, lineNumber: number): PhraseFields {
  try {
    return parsePhraseRecord(JSON.parse(line.trim()));
  } catch (error) {
    console.error(`Line ${lineNumber}: ${getTechnicalMessage(error)}`);
    return REFUSED_FIELDS;
  }
}

let lineCount = 0;
createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (line) => {
  lineCount += 1;
  console.log(JSON.stringify(parseLine(line, lineCount)));
});
