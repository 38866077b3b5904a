// Prints `{transactions, ambiguities}` for a statement file, as the import preview would first show them. Skipped rows
// and the details of each ambiguity go to stderr. A refused file exits 1 with the cause.
import { readFileSync, statSync } from 'node:fs';

import { parseStatement } from '../src/data/import/parseStatement';
import { AppError, getTechnicalMessage } from '../src/domain/errors';
import { assertFileSize } from '../src/domain/statements/limits';
import type { ParsedStatement } from '../src/domain/statements/types';
import { createI18n } from '../src/localization/createI18n';
import { getErrorMessage } from '../src/localization/getErrorMessage';

function describeEmptyStatement({ layout }: ParsedStatement): string {
  const { date, amount, debit, credit } = layout?.mapping ?? {};
  if (layout && date === undefined) return 'No date column was found.';
  if (layout && (amount ?? debit ?? credit) === undefined) return 'No amount column was found.';
  return 'Every row was skipped.';
}

async function printStatement(path: string | undefined): Promise<void> {
  if (!path) throw new Error('Usage: npm run -s parse:statement -- FILE');
  assertFileSize(statSync(path).size);
  const statement = await parseStatement(readFileSync(path));
  for (const { lineNumber, reason, text } of statement.skippedRows) {
    console.error(`Line ${lineNumber} skipped (${reason}): ${JSON.stringify(text)}`);
  }
  for (const { lineNumber, code, value, choices } of statement.ambiguities) {
    console.error(`Line ${lineNumber} is ambiguous (${code}): ${JSON.stringify(value)}; ${choices.join(' or ')}`);
  }
  if (statement.rows.length === 0) throw new Error(describeEmptyStatement(statement));
  const transactions = statement.rows.map(({ date, amount, payee }) => ({ date, amount, payee }));
  console.log(JSON.stringify({ transactions, ambiguities: statement.ambiguities.map(({ code }) => code) }));
}

printStatement(process.argv[2]).catch((error: unknown) => {
  console.error(error instanceof AppError ? getErrorMessage(createI18n('en').t, error) : getTechnicalMessage(error));
  process.exitCode = 1;
});
