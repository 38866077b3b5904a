// Scores the statement parser, with no options, on a directory whose `expected.json` maps each file name to
// `{ambiguities: string[], transactions: {date, amount}[]}`. Exits 1 if any file is misread silently.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

import { parseStatement } from '../src/data/import/parseStatement';
import { AppError, getTechnicalMessage } from '../src/domain/errors';
import { Decimal } from '../src/domain/money/amounts';

const labelSchema = z.object({
  ambiguities: z.array(z.string()),
  transactions: z.array(z.object({ date: z.string(), amount: z.string() })),
});

type Label = z.infer<typeof labelSchema>;

const OUTCOMES = ['correct', 'correctAndAsks', 'incorrectAndAsks', 'refused', 'misread'] as const;

interface Evaluation {
  outcome: (typeof OUTCOMES)[number];
  codes: string[];
}

function serializeTransactions(transactions: Label['transactions']): string {
  return transactions.map(({ date, amount }) => `${date} ${new Decimal(amount).toFixed()}`).join();
}

async function evaluateFile(path: string, label: Label): Promise<Evaluation> {
  try {
    const { rows, ambiguities, skippedRows } = await parseStatement(readFileSync(path));
    const isCorrect = serializeTransactions(rows) === serializeTransactions(label.transactions);
    if (ambiguities.length > 0) {
      return { outcome: isCorrect ? 'correctAndAsks' : 'incorrectAndAsks', codes: ambiguities.map(({ code }) => code) };
    }
    if (isCorrect) return { outcome: 'correct', codes: [] };
    return {
      outcome: rows.length === 0 ? 'refused' : 'misread',
      codes: [...new Set(skippedRows.map(({ reason }) => reason))],
    };
  } catch (error) {
    if (error instanceof AppError) return { outcome: 'refused', codes: [error.code] };
    throw error;
  }
}

async function evaluateDirectory(directory: string | undefined): Promise<void> {
  if (!directory) throw new Error('Usage: npx tsx scripts/evaluateStatements.ts DIRECTORY');
  const labels = z
    .record(z.string(), labelSchema)
    .parse(JSON.parse(readFileSync(join(directory, 'expected.json'), 'utf8')));
  const outcomesByGroup: Record<'unambiguous' | 'ambiguous', string[]> = { unambiguous: [], ambiguous: [] };
  for (const [fileName, label] of Object.entries(labels)) {
    const { outcome, codes } = await evaluateFile(join(directory, fileName), label);
    const group = label.ambiguities.length > 0 ? 'ambiguous' : 'unambiguous';
    outcomesByGroup[group].push(outcome);
    if (outcome !== 'correct') console.log(`${fileName} (${group}): ${outcome} ${codes.join(', ')}`);
    if (outcome === 'misread') process.exitCode = 1;
  }
  for (const [group, outcomes] of Object.entries(outcomesByGroup)) {
    const counts = OUTCOMES.map((name) => `${name} ${outcomes.filter((outcome) => outcome === name).length}`);
    console.log(`${outcomes.length} ${group} files: ${counts.join(', ')}`);
  }
}

evaluateDirectory(process.argv[2]).catch((error: unknown) => {
  console.error(getTechnicalMessage(error));
  process.exitCode = 1;
});
