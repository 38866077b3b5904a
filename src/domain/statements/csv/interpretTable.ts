import { countMatches } from '../../collections';
import { interpretEntries } from '../interpretEntries';
import { assertRowCount, MAX_ROW_COUNT } from '../limits';
import type { SignHint } from '../signRules';
import type { ColumnMapping, ParsedStatement, Resolution, StatementOptions, TableSource } from '../types';
import { isCardRepaymentText } from '../vocabulary';
import { type ColumnProfile, profileColumns } from './columnProfiles';
import { detectMapping } from './detectMapping';
import { isCardLabel, normalizeHeader, scoreHeader } from './headerVocabulary';
import { hasReconciledSigns } from './reconciliation';
import { buildTableEntries } from './tableEntries';
import { findTableStructure, type TableStructure } from './tableStructure';

const COLUMN_SAMPLE_COUNT = 3;
const EMBEDDED_DATE = /\b\d{1,2}[-/.]\d{1,2}[-/.]\d{4}\b/g;

function getSignHint(table: TableStructure, columns: ColumnProfile[], mapping: ColumnMapping): SignHint {
  const filledHeaders = table.headers.filter((_, index) => columns[index]?.kind !== 'empty');
  const captions = [...filledHeaders, ...table.titleRows.flatMap(({ cells }) => cells)];
  const [amount, balance, payee] = [mapping.amount, mapping.balance, mapping.payee].map(
    (index) => columns[index ?? -1],
  );
  // A card's balance may be the amount owed, which rises with each purchase and so proves nothing.
  if (captions.map(normalizeHeader).some(isCardLabel) || payee?.values.some(isCardRepaymentText)) return 'card';
  if (hasReconciledSigns({ amount, balance })) return 'defined';
  return scoreHeader(amount?.label ?? '', 'amount') > 0 ? 'labelled' : 'unlabelled';
}

function listContextValues({ titleRows }: TableStructure, columns: ColumnProfile[]): string[] {
  const titleValues = titleRows.flatMap(({ cells }) => cells).flatMap((cell) => cell.match(EMBEDDED_DATE) ?? cell);
  const dateValues = columns.filter(({ kind }) => kind === 'date').flatMap(({ values }) => values);
  // A bank code has the form of a date with hyphens and a two-digit year.
  return [...titleValues, ...dateValues].filter((value) => !/^\d\d-\d\d-\d\d$/.test(value));
}

export async function interpretTable(
  { rows, delimiter }: TableSource,
  options: StatementOptions,
): Promise<ParsedStatement> {
  const table = findTableStructure(rows);
  const profiles = await profileColumns(table);
  const signature = profiles.map(({ label, kind }) => (table.headers.length > 0 ? label : kind)).join('|');
  const { value: mapping, ambiguity }: Resolution<ColumnMapping> =
    options.layout?.signature === signature
      ? { value: options.layout.mapping }
      : detectMapping(profiles, table.sampleRows, options);
  if (table.bodyRows.length > MAX_ROW_COUNT) {
    assertRowCount(countMatches(table.bodyRows, ({ cells }) => /\d/.test(cells[mapping.date ?? 0] ?? '')));
  }

  const statement = await interpretEntries(
    {
      entries: await buildTableEntries(table, mapping, delimiter),
      signHint: getSignHint(table, profiles, mapping),
      contextValues: listContextValues(table, profiles),
    },
    options,
  );
  const columns = profiles.map(({ index, values }) => ({
    index,
    header: table.headers[index] ?? '',
    samples: values.slice(0, COLUMN_SAMPLE_COUNT),
  }));
  return {
    ...statement,
    format: 'csv',
    ambiguities: ambiguity ? [ambiguity, ...statement.ambiguities] : statement.ambiguities,
    layout: { columns, mapping, signature },
  };
}
