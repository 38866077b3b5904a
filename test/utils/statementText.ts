import { parseStatement } from '../../src/data/import/parseStatement';
import type { StatementOptions } from '../../src/domain/statements/types';

export function parseLines(lines: string[], options?: StatementOptions) {
  return parseStatement(Buffer.from(lines.join('\n')), options);
}

/** Returns each row as `date amount payee`, then each ambiguity as `?code`. */
export async function summarizeLines(lines: string[], options?: StatementOptions) {
  const { rows, ambiguities } = await parseLines(lines, options);
  return [
    ...rows.map(({ date, amount, payee }) => `${date} ${amount} ${payee}`),
    ...ambiguities.map(({ code }) => `?${code}`),
  ];
}
