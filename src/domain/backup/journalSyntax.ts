// hledger's journal format has no quoting, so a character that has a meaning becomes its full-width form.
import { groupItems, sumItems } from '../collections';
import { fromMinorUnits } from '../money/amounts';

const FULL_WIDTH_OFFSET = 0xfee0;
const INDENT = '    ';
const ACCOUNT_WIDTH = 40;
const AMOUNT_WIDTH = 12;
const CONVERSION_ACCOUNT = 'equity:conversion';

export interface Posting {
  account: string;
  amountMinor: number;
  currency: string;
  note?: string | null;
}

export interface JournalEntry {
  date: string;
  description: string;
  note?: string;
  tags?: string[];
  postings: Posting[];
}

function escapeText(text: string, specialCharacters: RegExp): string {
  return text
    .replace(/[\s\u0000-\u001F\u007F-\u009F]+/g, ' ')
    .trim()
    .replace(specialCharacters, (character) => String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_OFFSET));
}

/** A colon starts a subaccount. */
export function escapeAccountName(name: string): string {
  return escapeText(name, /[:;]/g) || '?';
}

/** A leading `*`, `!` or `(` is a status or a code, `;` starts a comment, and `|` ends the payee. */
function escapeDescription(description: string): string {
  return escapeText(description, /^[*!(]|[;|]/g);
}

/** A colon makes a tag, and brackets set a posting's date. */
function escapeComment(comment: string): string {
  return escapeText(comment, /[:[\]]/g);
}

function formatPosting({ account, amountMinor, currency, note }: Posting): string {
  const amount = fromMinorUnits(amountMinor, currency).padStart(AMOUNT_WIDTH);
  return `${account.padEnd(ACCOUNT_WIDTH)}  ${amount} ${currency}${note ? `  ; ${escapeComment(note)}` : ''}`;
}

/** Balances each currency of an exchange against equity, which is exact where a price would be rounded. */
function listConversionPostings(postings: Posting[]): Posting[] {
  return [...groupItems(postings, ({ currency }) => currency)]
    .map(([currency, group]) => ({
      account: CONVERSION_ACCOUNT,
      amountMinor: -sumItems(group, ({ amountMinor }) => amountMinor),
      currency,
    }))
    .filter(({ amountMinor }) => amountMinor !== 0);
}

export function formatJournalEntry({ date, description, note, tags = [], postings }: JournalEntry): string {
  const lines = [
    `${date} ${escapeDescription(description)}`.trim(),
    ...(note ? [`; ${escapeComment(note)}`] : []),
    ...tags.map((tag) => `; tag:${escapeText(tag, /,/g)}`),
    ...[...postings, ...listConversionPostings(postings)].map(formatPosting),
  ];
  return `\n${lines.join(`\n${INDENT}`)}\n`;
}
