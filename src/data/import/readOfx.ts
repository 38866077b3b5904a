import { AppError } from '../../domain/errors';
import { assertRowCount } from '../../domain/statements/limits';
import type { EntrySource, RawEntry } from '../../domain/statements/types';
import { scanMarkup } from './scanMarkup';

interface Aggregate {
  name: string;
  lineNumber: number;
  fields: Map<string, string>;
}

const TRANSACTION =
  /^(STMTTRNP?|(BUY|SELL)(DEBT|MF|OPT|OTHER|STOCK)|INCOME|INVEXPENSE|MARGININTEREST|REINVEST|RETOFCAP|TRANSFER)$/;

function buildEntry({ name, lineNumber, fields }: Aggregate, statementFields: Map<string, string>): RawEntry {
  const entry: RawEntry = {
    lineNumber,
    text: [...fields.values()].join(' '),
    date: fields.get('DTPOSTED') ?? fields.get('DTUSER') ?? '',
    amount: fields.get('TRNAMT') ?? '',
    direction: fields.get('TRNTYPE'),
    payee: fields.get('NAME') ?? '',
    note: fields.get('MEMO'),
    currency: fields.get('CURSYM') ?? statementFields.get('CURDEF'),
    accountName: statementFields.get('ACCTID'),
  };
  if (name === 'STMTTRN') return entry;
  return { ...entry, skipReason: name === 'STMTTRNP' ? 'pending' : 'unsupportedType' };
}

/**
 * Reads OFX 1 (SGML), OFX 2 (XML) and QFX.
 *
 * @throws AppError `statements.truncatedFile` or `statements.tooManyRows`.
 */
export async function readOfx(text: string): Promise<EntrySource> {
  assertRowCount(text.match(/<STMTTRN>/gi)?.length ?? 0);
  if (!/<\/(\w+:)?(OFX|\w+MSGSRSV\d)\s*>/i.test(text)) throw new AppError('statements.truncatedFile');
  const source: EntrySource = { format: 'ofx', entries: [] };
  const statementFields = new Map<string, string>();
  let aggregate: Aggregate | undefined;

  function finishAggregate(): void {
    if (aggregate?.name === 'LEDGERBAL') {
      source.closingBalance = { amount: aggregate.fields.get('BALAMT') ?? '', date: aggregate.fields.get('DTASOF') };
    } else if (aggregate) {
      assertRowCount(source.entries.push(buildEntry(aggregate, statementFields)));
    }
    aggregate = undefined;
  }

  await scanMarkup(text, {
    onOpen(name, lineNumber) {
      if (name !== 'LEDGERBAL' && !TRANSACTION.test(name)) return;
      finishAggregate();
      aggregate = { name, lineNumber, fields: new Map() };
    },
    onValue(path, value) {
      // ORIGCURRENCY names the currency of the purchase; the amount is already converted.
      if (path.at(-1) === 'CURSYM' && path.includes('ORIGCURRENCY')) return;
      const name = path.at(-1) ?? '';
      // Banks spell the time and zone after YYYYMMDD in many ways.
      (aggregate?.fields ?? statementFields).set(
        name,
        name.startsWith('DT') ? value.replace(/^(\d{8}).*/, '$1') : value,
      );
    },
    onClose(name) {
      if (name === aggregate?.name) finishAggregate();
    },
  });
  return source;
}
