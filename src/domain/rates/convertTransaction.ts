import { getAccountCurrencies } from '../accounts/getAccountCurrencies';
import { computeRate, convertAmount, Decimal, roundAmount } from '../money/amounts';
import type { Transaction } from '../records/schemas';
import { CHARGED_RATE_SOURCE, USER_RATE_SOURCE } from '../records/userFields';
import type { Services } from '../services';
import type { RateCache } from './rateCache';

export interface ConversionContext {
  homeCurrency: string;
  findAccountCurrency(accountId: string): string | undefined;
  findRate: RateCache['findRate'];
}

type HomeConversion = Pick<Transaction, 'homeAmount' | 'rate' | 'rateDate' | 'rateSource' | 'isRateProvisional'>;
type AccountConversion = Pick<Transaction, 'accountAmount' | 'isAccountAmountEstimated' | 'isRateProvisional'>;

const NO_RATE = { rate: undefined, rateDate: undefined, rateSource: undefined, isRateProvisional: undefined };
const NO_ACCOUNT_AMOUNT = { accountAmount: undefined, isAccountAmountEstimated: undefined };

export function getConversionContext({ ledger, rates }: Pick<Services, 'ledger' | 'rates'>): ConversionContext {
  const currenciesById = getAccountCurrencies(ledger);
  return {
    homeCurrency: ledger.getSettings().homeCurrency,
    findAccountCurrency: (accountId) => currenciesById.get(accountId),
    findRate: rates.findRate,
  };
}

/** Returns the amount in the account's currency if the user gave it. */
export function getChargedAmount({ accountAmount, isAccountAmountEstimated }: Transaction): string | undefined {
  return isAccountAmountEstimated ? undefined : accountAmount;
}

function convertToHome(transaction: Transaction, context: ConversionContext): HomeConversion {
  const { amount, currency, date, rate, rateDate, rateSource, isRateProvisional, homeAmount } = transaction;
  const { homeCurrency } = context;
  if (currency === homeCurrency || new Decimal(amount).isZero()) return { ...NO_RATE, homeAmount: amount };

  const chargedAmount = getChargedAmount(transaction);
  if (chargedAmount !== undefined && context.findAccountCurrency(transaction.accountId) === homeCurrency) {
    return {
      ...NO_RATE,
      homeAmount: chargedAmount,
      rate: computeRate(chargedAmount, amount),
      rateSource: CHARGED_RATE_SOURCE,
    };
  }

  const isInHomeCurrency = (transaction.homeCurrency ?? homeCurrency) === homeCurrency;
  if (isInHomeCurrency && rateSource === USER_RATE_SOURCE && rate) {
    return { ...NO_RATE, homeAmount: convertAmount(amount, rate, homeCurrency), rate, rateSource };
  }

  const reference = context.findRate(currency, homeCurrency, date);
  const isConverted = isInHomeCurrency && homeAmount !== null;
  // A conversion is replaced once, from provisional to final, and never again.
  if (isConverted && !(isRateProvisional && reference?.isFinal)) {
    return { homeAmount, rate, rateDate, rateSource, isRateProvisional };
  }
  if (!reference) return { ...NO_RATE, homeAmount: null };
  return {
    homeAmount: convertAmount(amount, reference.value, homeCurrency),
    rate: reference.value,
    rateDate: reference.date,
    rateSource: reference.source,
    isRateProvisional: reference.isFinal ? undefined : true,
  };
}

function convertToAccount(
  transaction: Transaction,
  context: ConversionContext,
  home: HomeConversion,
): AccountConversion {
  const { amount, currency, date, accountAmount, isRateProvisional } = transaction;
  const accountCurrency = context.findAccountCurrency(transaction.accountId);
  if (accountCurrency === currency) return NO_ACCOUNT_AMOUNT;
  if (accountCurrency === undefined || getChargedAmount(transaction) !== undefined) return {};

  if (accountCurrency === context.homeCurrency) {
    if (home.homeAmount === null) return {};
    return { accountAmount: roundAmount(home.homeAmount, accountCurrency), isAccountAmountEstimated: true };
  }

  const reference = context.findRate(currency, accountCurrency, date);
  if (accountAmount !== undefined && !(isRateProvisional && reference?.isFinal)) return { isRateProvisional };
  if (!reference) return {};
  return {
    accountAmount: roundAmount(convertAmount(amount, reference.value, accountCurrency), accountCurrency),
    isAccountAmountEstimated: true,
    isRateProvisional: reference.isFinal ? undefined : true,
  };
}

/**
 * Fills the home and account amounts from the cached rates, and leaves pending what they cannot convert. It keeps a
 * final conversion, so converting again changes nothing; call `clearConversion` first if its inputs changed.
 */
export function convertTransaction(transaction: Transaction, context: ConversionContext): Transaction {
  const home = convertToHome(transaction, context);
  const account = convertToAccount(transaction, context, home);
  const isRateProvisional = home.isRateProvisional || account.isRateProvisional || undefined;
  return { ...transaction, ...home, ...account, homeCurrency: context.homeCurrency, isRateProvisional };
}

/** Removes every automatic conversion field. The user's own rate and charged amount stay. */
export function clearConversion(transaction: Transaction): Transaction {
  const { rate, rateSource, isAccountAmountEstimated } = transaction;
  return {
    ...transaction,
    ...NO_RATE,
    ...(rateSource === USER_RATE_SOURCE && { rate, rateSource }),
    ...(isAccountAmountEstimated && NO_ACCOUNT_AMOUNT),
    homeAmount: null,
  };
}

/** Converts `edited`. While the date and the currency are those of `original`, its reference rate still applies. */
export function reconvertTransaction(
  edited: Transaction,
  original: Transaction,
  context: ConversionContext,
): Transaction {
  const { rate, rateDate, rateSource, isRateProvisional, homeAmount, homeCurrency } = original;
  const isOverridden = [rateSource, edited.rateSource].includes(USER_RATE_SOURCE) || rateSource === CHARGED_RATE_SOURCE;
  const isSameRate = edited.date === original.date && edited.currency === original.currency && !isOverridden;
  const isSameAmount = new Decimal(edited.amount).equals(original.amount);
  const transaction = clearConversion(edited);
  if (!isSameRate) return convertTransaction(transaction, context);

  const scaledAmount = rate ? convertAmount(edited.amount, rate, context.homeCurrency) : null;
  const home = {
    rate,
    rateDate,
    rateSource,
    isRateProvisional,
    homeCurrency,
    homeAmount: isSameAmount ? homeAmount : scaledAmount,
  };
  const isSameEstimate =
    isSameAmount &&
    edited.accountId === original.accountId &&
    original.isAccountAmountEstimated &&
    !transaction.accountAmount;
  const account = isSameEstimate ? { accountAmount: original.accountAmount, isAccountAmountEstimated: true } : {};
  return convertTransaction({ ...transaction, ...home, ...account }, context);
}
