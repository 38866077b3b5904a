import { CURRENCY_CODES } from '../../money/currencies';
import { normalizeText } from '../../text';
import { compilePattern } from '../patterns';
import type { ColumnRole } from '../types';

interface HeaderRule {
  /** Most specific first. */
  patterns: RegExp[];
  exclusion?: RegExp;
}

const MAX_HEADER_LENGTH = 80;

const DATE = `date|datum|\\bdata\\b|dato|fecha|\\bdt\\b|(buchungs|transaktions|bokförings)(tag|dag)|bogført|bokført|päivä|
  tarih|tanggal|ngày|kuupäev|дата|ημερομηνία|日付|日期|取引日|利用日|年月日|时间|일자|일시|תאריך|تاريخ`;
const VALUE_DATE = 'value|valeur|valuta|valor|wert|rente|interest|arvo|waluty|due|billing|statement';
const BALANCE = `balance|\\bbal\\b|saldo|solde|\\bsold\\b|kontostand|egyenleg|zůstatek|zostatok|bakiye|остаток|баланс|залишок|
  υπόλοιπο|残高|余额|餘額|잔액|יתרה|رصيد`;
const FEE = '\\bfees?\\b|gebühr|frais|commission|comisión|comissão|tarifa|prowizja|poplatek|комисси';
const FOREIGN = `foreign|original|origine|\\blocal\\b|\\bintl\\b|converted|target|exchange|fremd|ursprüng|ursprung|
  étrang|extranjer|instructed|\\bfx\\b`;
const IDENTIFIER = `\\b(id|no|nr|num|ref|code|iban|bic|blz|mcc|zip)\\b|number|nummer|numero|száma?|identif|referen|symbol|číslo`;
const NON_AMOUNT = `${BALANCE}|${FOREIGN}|${IDENTIFIER}|\\b(rate|tax|vat|points?|quantity|limit|cashback|kurs|year|month)\\b|
  ^(check|cheque|account|card)$|fee amount|^(total )?(${FEE})`;
const NON_NAME = `${IDENTIFIER}|account|konto|rekening|compte|cuenta|rachun|address|adres|e ?mail|bank|\\bcard\\b|
  categor|city|country|state|type|user|message`;
const DEBIT = `debit|debet|withdraw|\\bout\\b|outflow|outgoing|expense|spent|charges?$|\\bdr\\b|\\bsoll\\b|ausgang|ausgabe|
  belastung|lastschrift|dépense|retrait|sortie|cargo|\\bdebe\\b|retiro|gasto|egreso|saída|despesa|uscit|addebit|\\bdare\\b|
  \\b(af|uit|ut|ud)\\b|uttag|hævet|obciąż|wydat|výdaj|terhelés|borç|расход|списан|дебет|χρέωση|出金|引出|支払|支出|출금|חובה|مدين`;
const CREDIT = `credit|kredit|deposit|(paid|money|cash|funds) in\\b|\\binn?$|^in [a-z]{3}$|^inn på|inflow|incoming|income|
  received|lodgement|\\bcr\\b|haben|eingang|einnahme|gutschrift|recette|dépôt|entrée|abono|haber|ingreso|entrada|receita|
  entrat|avere|\\bbij\\b|insättning|innskudd|indsat|uznani|wpływ|příjem|jóváírás|alacak|приход|доход|зачислен|поступлен|
  кредит|πίστωση|入金|預入|預り|收入|存入|입금|זכות|دائن`;
const DESCRIPTION = `descri|libellé|beschreibung|omschrijving|narrati|details|particulars|concepto|histórico|causale|
  beskriv|forklaring|\\bopis|popis|açıklama|keterangan|описание|опис|περιγραφή|摘要|内容|적요`;
const NOTE = `memo|\\bnot(es?|as?|iz|izen)\\b|comment|remarks|verwendungszweck|mededeling|communication|message|
  kommentar|közlemény|tytuł|viesti|melding|zpráva|poznámka|observa|назначение|комментарий|メモ|备注`;

function buildRule(patterns: string[], exclusion?: string): HeaderRule {
  return { patterns: patterns.map(compilePattern), exclusion: exclusion ? compilePattern(exclusion) : undefined };
}

const HEADER_RULES: Record<ColumnRole, HeaderRule> = {
  date: buildRule([
    'completed',
    '^trans(action|.)? ?date',
    `^(?!.*(${VALUE_DATE})).*(${DATE})`,
    `${DATE}|time|^day$|period|created|posted|buchung$`,
    'valuta|wertstellung',
  ]),
  amount: buildRule(
    [
      '^net(to)?( amount)?$|billing amount|billed|account currency|card currency|сумма платежа',
      `amount|\\bamt\\b|betrag|umsatz|montant|import[eo]|monto|bedrag|belopp|beløb|beløp|kwota|částka|objem|összeg|määrä|
      \\bsumm?a\\b|tutar|jumlah|сумма|сума|ποσό|金額|金额|금액|סכום|مبلغ|\\bvalor\\b|^value`,
      `^(money|sum|total|cost|price|cantidad|somme|summe)\\b|^(${CURRENCY_CODES.join('|')})$`,
    ],
    NON_AMOUNT,
  ),
  debit: buildRule([DEBIT], `${NON_AMOUNT}|${CREDIT}`),
  credit: buildRule([CREDIT], `${NON_AMOUNT}|${DEBIT}`),
  direction: buildRule(
    [
      `direction|\\bsign\\b|indicator|\\bsens\\b|^(d c|c d|s h|in out)$|(${DEBIT}).*(${CREDIT})|(${CREDIT}).*(${DEBIT})`,
      'typ|tipo',
    ],
    `status|cleared|reconciled|method|mode|card|account|payee|name|${NOTE}`,
  ),
  fee: buildRule([FEE], `${FOREIGN}|after|total|incl|currency`),
  balance: buildRule([`^(?!.*(opening|start|begin|before|avail)).*(${BALANCE})`, BALANCE]),
  payee: buildRule(
    [
      `payee|merchant|counter ?party|beneficia|recipient|partner|vendor|empfänger|empfaenger|begünstig|beguenstig|tegenpartij|
      contrepartie|\\btiers|destinat|estabelecimento|comercio|esercente|mottagare|mottaker|modtager|saaja|odbiorc|kontrahent|
      protiúčtu|target name|^to$|получатель|контрагент|交易对方|店名`,
      '^(name|naam|nom|nombre|nome|namn|navn|title|titre|titel)\\b',
      DESCRIPTION,
      'te(x|ks)t|rubrik|lançamento|movimiento|operazione|opération|transaction$|activity|\\bitem|label',
    ],
    NON_NAME,
  ),
  payer: buildRule(
    ['payer|sender|source name|^from$|zahlungspflichtig|auftraggeber|avsändare|maksaja|nadawca|плательщик'],
    NON_NAME,
  ),
  note: buildRule([NOTE, DESCRIPTION, 'reference$|te(x|ks)t|détail|subject|reason|purpose|vwz']),
  category: buildRule(
    ['^(category|kategorie|catégorie|categoria)( name)?$', '[ck]ategor|категор|分类|カテゴリ'],
    `sub|sous|${IDENTIFIER}`,
  ),
  currency: buildRule(
    ['currency|\\bccy\\b|währung|waehrung|devi[sz]|moneda|moeda|divisa|valuta|waluta|munt|měna|валюта'],
    `${FOREIGN}|${FEE}`,
  ),
  account: buildRule(['^(accounts?|account name|wallet|auftragskonto|kontoname|compte|cuenta|conta)$']),
  status: buildRule(['^(transaction )?(status|state|statut|état|estado|stato|situação|статус)$']),
};

const CARD_PATTERN = compilePattern(
  '\\bcard(member|holder)?\\b|kreditkarte|carte de crédit|(tarjeta|cartão) de crédito',
);

/** Reduces a header to the lower-case words that the other functions here expect as `label`. */
export function normalizeHeader(header: string): string {
  return normalizeText(header.slice(0, MAX_HEADER_LENGTH).replace(/[!-/:-@[-`{-~£€]/g, ' '));
}

export function isExcludedFromRole(label: string, role: ColumnRole): boolean {
  return HEADER_RULES[role].exclusion?.test(label) ?? false;
}

/** Returns 0 if `label` does not name `role`, and more the more specifically it does. */
export function scoreHeader(label: string, role: ColumnRole): number {
  const { patterns } = HEADER_RULES[role];
  const index = patterns.findIndex((pattern) => pattern.test(label));
  return index < 0 || isExcludedFromRole(label, role) ? 0 : patterns.length - index;
}

export function isCardLabel(label: string): boolean {
  return CARD_PATTERN.test(label);
}
