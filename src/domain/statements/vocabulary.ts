// Words that occur in the cells of a statement. Header words are in csv/headerVocabulary.ts.
import { normalizeText } from '../text';
import { compileExactPattern, compilePattern } from './patterns';
import type { Direction } from './types';

const OUTFLOW_WORDS = `debit|debits|debet|debito|dbit|dr|db|out|outflow|outgoing|expenses?|exp|withdrawal|purchase|sale|
  spend|sent|charge|af|uit|soll|ausgang|ausgaben?|belastung|lastschrift|dépense|sortie|cargo|gastos?|egreso|retiro|debe|
  despesa|saída|uscita|addebito|dare|spesa|uttag|utgift|obciążenie|wydatek|výdaj|terhelés|borç|gider|расход|списание|支出|出金`;
const INFLOW_WORDS = `credit|credits|kredit|credito|crdt|cr|in|inflow|incoming|income|deposit|refund|received|bij|haben|
  eingang|einnahmen?|gutschrift|revenu|recette|entrée|abono|ingresos?|depósito|haber|receita|entrada|entrata|accredito|
  avere|insättning|inkomst|uznanie|przychód|příjem|jóváírás|alacak|gelir|доход|пополнение|收入|収入|入金`;
// One word may precede, as in "Direct debit" and "Transfer-In".
const OUTFLOW = compilePattern(`^[-ds]$|^([a-z]+[-_\\s])?(${OUTFLOW_WORDS})\\.?$`);
const INFLOW = compilePattern(`^[+chk]$|^([a-z]+[-_\\s])?(${INFLOW_WORDS})\\.?$`);

const PENDING = compileExactPattern(`pending|pdng|authori[sz](ed|ation)|processing|on hold|scheduled|reserved|offen|
  (umsatz )?vorgemerkt|ausstehend|en attente|en cours|pendiente|pendente|in sospeso|in attesa|non contabilizzato|
  in behandeling|reserverat|reservert|reserveret|venter|oczekująca|blokada|в обработке`);
const DECLINED = compileExactPattern(`declined|denied|failed|failure|rejected|cancell?ed|reverted|void(ed)?|expired|
  abgelehnt|storniert|fehlgeschlagen|refusée?|annulée?|échouée?|rechazad[oa]|cancelad[oa]|recusad[oa]|revertid[oa]|
  rifiutat[oa]|annullat[oa]|geweigerd|geannuleerd|mislukt|odrzucon[ao]|anulowan[ao]|отклонен.?|отменен.?`);

const BALANCE_LABEL = compilePattern(`^(opening|closing|beginning|ending|previous|final) balance|
  ^(balance )?(brought|carried) forward|^balance [bc]/?f|^(alter|neuer) (kontostand|saldo)|^(anfangs|end|begin|eind)saldo|
  ^saldo (anterior|inicial|final|do dia|iniziale|finale)|^(ancien|nouveau) solde|^solde (initial|final|au\\b)|
  ^(balance|saldo|solde|kontostand|s a l d o):?$`);
const CARD_REPAYMENT = compilePattern(
  'payment.{0,20}thank|payment received|pagamento recebido|zahlung erhalten|paiement reçu',
);
const INCOME = compilePattern(
  'salary|payroll|paycheck|wages|deposit|income|gehalt|\\blohn|salaire|salario|salaris|nómina|stipendio',
);

export function readDirection(text: string): Direction | undefined {
  const normalizedText = normalizeText(text);
  if (OUTFLOW.test(normalizedText)) return 'outflow';
  return INFLOW.test(normalizedText) ? 'inflow' : undefined;
}

/** Returns the state of a transaction that has not moved money, or undefined for any other `text`. */
export function readUnsettledStatus(text: string): 'pending' | 'declined' | undefined {
  const normalizedText = normalizeText(text);
  if (PENDING.test(normalizedText)) return 'pending';
  return DECLINED.test(normalizedText) ? 'declined' : undefined;
}

export function isBalanceLabel(text: string): boolean {
  return BALANCE_LABEL.test(normalizeText(text));
}

export function isCardRepaymentText(text: string): boolean {
  return CARD_REPAYMENT.test(normalizeText(text));
}

export function isIncomeText(text: string): boolean {
  return INCOME.test(normalizeText(text));
}
