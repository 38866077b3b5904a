import { groupItems } from '../../collections';
import { negateAmount } from '../../money/amounts';
import type { PickedFile } from '../../platform/documents';
import type { Account } from '../../records/schemas';
import type { Services } from '../../services';
import { normalizeText } from '../../text';
import { interpretStatement } from '../interpretStatement';
import { assertFileSize } from '../limits';
import type { ReadingChoices } from '../services';
import type { Ambiguity, AmbiguityCode, ParsedStatement, StatementRow, StatementSource } from '../types';

/** A file with more names than this names the other party's account, not the user's. */
const MAX_ACCOUNT_NAME_COUNT = 30;

type ReadingServices = Pick<Services, 'ledger' | 'statements'>;

/** The rows of one account and currency in the file. */
export interface StatementSection {
  /** Its account name and currency, as far as the file's rows differ in them. Empty for the only section. */
  label: string;
  rows: StatementRow[];
  /** Undefined until the user chooses, and null if the section is left out. */
  accountId: string | null | undefined;
}

/** A file as it is read with the user's choices so far. */
export interface StatementReading {
  fileName: string;
  source: StatementSource;
  /** The choices that the user made for this file. */
  ownChoices: ReadingChoices;
  /** `ownChoices` on top of those remembered for the account. */
  choices: ReadingChoices;
  statement: ParsedStatement;
  /** The open questions, and the answered ones so that an answer can be changed. */
  questions: Ambiguity[];
  /** At least one. */
  sections: StatementSection[];
}

export function getFileSignature({ format, layout }: ParsedStatement): string {
  return layout?.signature ?? format;
}

function listAccountIds(sections: readonly StatementSection[]): string[] {
  return [...new Set(sections.flatMap(({ accountId }) => accountId ?? []))];
}

/** An edited mapping overrides the answer to such a question. */
function isColumnQuestion(code: AmbiguityCode): boolean {
  return code === 'amountColumn' || code === 'debitColumn';
}

function mergeChoices(earlier: ReadingChoices, later: ReadingChoices): ReadingChoices {
  return { ...earlier, ...later, answers: { ...earlier.answers, ...later.answers } };
}

function reverseSign(row: StatementRow): StatementRow {
  const splits = row.splits?.map((split) => ({ ...split, amount: negateAmount(split.amount) }));
  return { ...row, amount: negateAmount(row.amount), splits };
}

function groupBySection(rows: StatementRow[]): [label: string, rows: StatementRow[]][] {
  const nameCount = new Set(rows.map(({ accountName }) => accountName).filter(Boolean)).size;
  const hasSeveralNames = nameCount > 1 && nameCount <= MAX_ACCOUNT_NAME_COUNT;
  const hasSeveralCurrencies = new Set(rows.map(({ currency }) => currency).filter(Boolean)).size > 1;
  if (!hasSeveralNames && !hasSeveralCurrencies) return [['', rows]];
  const groups = groupItems(rows, ({ accountName, currency }) =>
    [hasSeveralNames && accountName, hasSeveralCurrencies && currency].filter(Boolean).join(' · '),
  );
  return [...groups];
}

function findNamedAccountId(accounts: readonly Account[], row: StatementRow | undefined): string | undefined {
  const accountName = row?.accountName && normalizeText(row.accountName);
  return accounts.find(
    ({ archived, currency, name }) =>
      !archived && normalizeText(name) === accountName && (row?.currency ?? currency) === currency,
  )?.id;
}

async function interpretReading(
  { ledger }: ReadingServices,
  reading: Omit<StatementReading, 'statement'>,
): Promise<StatementReading> {
  const { answers = {}, layout, isSignReversed } = reading.choices;
  const accounts = ledger.listRecords('account');
  const [firstAccountId] = listAccountIds(reading.sections);
  const currency = accounts.find(({ id }) => id === firstAccountId)?.currency;
  const statement = await interpretStatement(reading.source, { answers, layout, currency });

  const answeredQuestions = reading.questions.filter(
    ({ code }) => answers[code] !== undefined && !(layout && isColumnQuestion(code)),
  );
  const questionsByCode = new Map(
    [...answeredQuestions, ...statement.ambiguities].map((question) => [question.code, question]),
  );
  const questions = [...questionsByCode.values()].sort((left, right) => (left.code < right.code ? -1 : 1));
  const sections = groupBySection(isSignReversed ? statement.rows.map(reverseSign) : statement.rows).map(
    ([label, rows]) => {
      const previousSection = reading.sections.find((section) => section.label === label);
      return {
        label,
        rows,
        accountId: previousSection ? previousSection.accountId : findNamedAccountId(accounts, rows[0]),
      };
    },
  );
  return { ...reading, statement, questions, sections };
}

/** Adds the choices of the account's last import of such a file, where the user has made none for this one. */
async function applyProfile(services: ReadingServices, reading: StatementReading): Promise<StatementReading> {
  const [accountId] = listAccountIds(reading.sections);
  if (!accountId) return reading;
  const profile = await services.statements.findProfile(accountId);
  const remembered = profile?.fileSignature === getFileSignature(reading.statement) ? profile.choices : {};
  return interpretReading(services, { ...reading, choices: mergeChoices(remembered, reading.ownChoices) });
}

/** @throws AppError with a `statements` code. */
export async function readStatement(services: ReadingServices, file: PickedFile): Promise<StatementReading> {
  assertFileSize(file.byteCount);
  const source = await services.statements.readSource(await file.readBytes());
  const emptyReading = { fileName: file.name, source, ownChoices: {}, choices: {}, questions: [], sections: [] };
  return applyProfile(services, await interpretReading(services, emptyReading));
}

export function chooseAccount(
  services: ReadingServices,
  reading: StatementReading,
  { label, accountId }: Pick<StatementSection, 'accountId' | 'label'>,
): Promise<StatementReading> {
  const sections = reading.sections.map((section) => (section.label === label ? { ...section, accountId } : section));
  return applyProfile(services, { ...reading, sections });
}

/** `changes.answers` adds to the earlier answers. */
export function changeChoices(
  services: ReadingServices,
  reading: StatementReading,
  changes: ReadingChoices,
): Promise<StatementReading> {
  const ownChoices = mergeChoices(reading.ownChoices, changes);
  return interpretReading(services, { ...reading, ownChoices, choices: mergeChoices(reading.choices, changes) });
}

export async function rememberChoices({ statements }: ReadingServices, reading: StatementReading): Promise<void> {
  const profile = { fileSignature: getFileSignature(reading.statement), choices: reading.choices };
  for (const accountId of listAccountIds(reading.sections)) await statements.saveProfile(accountId, profile);
}
