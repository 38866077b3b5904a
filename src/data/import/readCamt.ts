import { AppError } from '../../domain/errors';
import { assertRowCount } from '../../domain/statements/limits';
import type { EntrySource, RawEntry } from '../../domain/statements/types';
import { scanMarkup } from './scanMarkup';

/** The values below an `Ntry` or `Bal` element, keyed by their path relative to it. */
type Fields = Map<string, string[]>;

const DETAILS = 'NTRYDTLS/TXDTLS';
const UNBOOKED_STATUS = /^(PDNG|INFO|FUTR)$/i;
const ACCOUNT_PATH = /\/ACCT\/ID\/(IBAN|OTHR\/ID)$/;

/** Returns the values at the first of `paths` that has any. */
function getValues(fields: Fields, ...paths: string[]): string[] {
  return paths.map((path) => fields.get(path)).find(Boolean) ?? [];
}

function getValue(fields: Fields, ...paths: string[]): string {
  return getValues(fields, ...paths)[0] ?? '';
}

/** Returns an empty string if the credit or debit indicator is missing. */
function getSignedAmount(fields: Fields): string {
  const magnitude = getValue(fields, 'AMT').replace(/^-/, '');
  const indicator = getValue(fields, 'CDTDBTIND').toUpperCase();
  if (indicator === 'DBIT') return `-${magnitude}`;
  return indicator === 'CRDT' ? magnitude : '';
}

/** A batch stays one entry, as the bank booked it, and names all its counterparties. */
function buildEntry(fields: Fields, lineNumber: number, accountName: string | undefined): RawEntry {
  const amount = getSignedAmount(fields);
  const party = `${DETAILS}/RLTDPTIES/${amount.startsWith('-') ? 'CDTR' : 'DBTR'}`;
  const date = getValue(fields, 'BOOKGDT/DT', 'BOOKGDT/DTTM', 'VALDT/DT', 'VALDT/DTTM').replace(
    /^(\d{4}-\d\d-\d\d).*/,
    '$1',
  );
  const payee = [...new Set(getValues(fields, `${party}/NM`, `${party}/PTY/NM`, 'ADDTLNTRYINF'))].join(', ');
  const note = getValues(fields, `${DETAILS}/RMTINF/USTRD`, `${DETAILS}/ADDTLTXINF`, 'ADDTLNTRYINF').join(' ');
  return {
    lineNumber,
    text: [date, amount, payee || note].join(' '),
    date,
    amount,
    payee,
    note,
    currency: getValue(fields, 'AMT/CCY'),
    accountName,
    skipReason: UNBOOKED_STATUS.test(getValue(fields, 'STS', 'STS/CD')) ? 'pending' : undefined,
  };
}

/** @throws AppError `statements.truncatedFile` or `statements.tooManyRows`. */
export async function readCamt(text: string): Promise<EntrySource> {
  assertRowCount(text.match(/<(\w+:)?Ntry>/gi)?.length ?? 0);
  if (!/<\/(\w+:)?BkToCstmr/i.test(text)) throw new AppError('statements.truncatedFile');
  const source: EntrySource = { format: 'camt053', entries: [] };
  let accountName: string | undefined;
  let element: { name: string; lineNumber: number; fields: Fields } | undefined;

  await scanMarkup(text, {
    onOpen(name, lineNumber) {
      if (name === 'NTRY' || name === 'BAL') element ??= { name, lineNumber, fields: new Map() };
    },
    onValue(path, value) {
      if (element) {
        const relativePath = path.slice(path.indexOf(element.name) + 1).join('/');
        const values = element.fields.get(relativePath) ?? [];
        values.push(value);
        element.fields.set(relativePath, values);
      } else if (ACCOUNT_PATH.test(path.join('/'))) {
        accountName = value;
      }
    },
    onClose(name) {
      if (name !== element?.name) return;
      const { fields, lineNumber } = element;
      element = undefined;
      if (name === 'NTRY') {
        assertRowCount(source.entries.push(buildEntry(fields, lineNumber, accountName)));
      } else if (getValue(fields, 'TP/CDORPRTRY/CD') === 'CLBD') {
        source.closingBalance = { amount: getSignedAmount(fields), date: getValue(fields, 'DT/DT', 'DT/DTTM') };
      }
    },
  });
  return source;
}
