import {
  type Account,
  type Bill,
  type Budget,
  type Category,
  type LedgerSettings,
  RECORD_SCHEMAS,
  type RecordByKind,
  type RecordKind,
} from '../../domain/records/schemas';
import { HUES } from '../../theme';
import { getRecordLabels } from './getRecordLabels';
import { listTransactionFields } from './listTransactionFields';
import { buildField, formatAmount, type RecordField } from './recordField';
import type { RecordDisplay } from './useRecordDisplay';

function buildFlagField(key: string, label: string, isSet: boolean | undefined, { t }: RecordDisplay): RecordField {
  return buildField(key, label, !!isSet, () => t(isSet ? 'sync.records.yes' : 'sync.records.no'));
}

function listAccountFields(account: Account, display: RecordDisplay): RecordField[] {
  const { t, formatter } = display;
  const { currency } = account;
  return [
    buildField('name', t('accounts.fields.name'), getRecordLabels('account', account, display).title),
    buildField('type', t('accounts.fields.type'), account.type, (type) => t(`accounts.types.${type}`)),
    buildField('currency', t('money.currency'), currency),
    buildField('openingBalance', t('accounts.fields.openingBalance'), account.openingBalance, (amount) =>
      formatAmount(display, { amount, currency }),
    ),
    buildField('openingDate', t('accounts.fields.openingDate'), account.openingDate, (date) =>
      formatter.formatDate(date, 'medium'),
    ),
    buildFlagField('archived', t('sync.records.archived'), account.archived, display),
  ];
}

function listCategoryFields(category: Category, display: RecordDisplay): RecordField[] {
  const { t } = display;
  const iconNames: Record<string, string> = t('categories.icons', { returnObjects: true });
  const hueName = (Object.keys(HUES) as (keyof typeof HUES)[]).find((name) => HUES[name] === category.color);
  return [
    buildField('name', t('categories.fields.name'), getRecordLabels('category', category, display).title),
    buildField('kind', t('categories.fields.kind'), t(`categories.kinds.${category.kind ?? 'expense'}`)),
    buildField('color', t('categories.fields.color'), hueName ? t(`categories.colors.${hueName}`) : category.color),
    buildField('icon', t('categories.fields.icon'), category.icon, (icon) => iconNames[icon] ?? icon),
    buildFlagField('archived', t('sync.records.archived'), category.archived, display),
  ];
}

function listBudgetFields(budget: Budget, display: RecordDisplay): RecordField[] {
  const { t, formatter, lookups } = display;
  const limit = { amount: budget.monthlyLimit, currency: budget.currency ?? lookups.homeCurrency };
  const formatMonth = (month: string): string => formatter.formatMonth(month, lookups.monthStartDay);
  return [
    buildField(
      'category',
      t('transactions.fields.category'),
      budget.categoryId,
      (id) => lookups.getCategoryLabel(id).name,
    ),
    buildField('limit', t('budgets.fields.limit'), limit, (money) => formatAmount(display, money)),
    buildField('startMonth', t('sync.records.startMonth'), budget.startMonth, formatMonth),
    buildField('endMonth', t('sync.records.endMonth'), budget.endMonth, formatMonth),
    buildFlagField('rollover', t('budgets.fields.rollover'), budget.isRolloverEnabled, display),
  ];
}

function listBillFields(bill: Bill, display: RecordDisplay): RecordField[] {
  const { t, formatter, lookups } = display;
  const { amount, currency } = bill;
  const formatDate = (date: string): string => formatter.formatDate(date, 'medium');
  return [
    buildField('amount', t('money.amount'), { amount, currency }, (money) => formatAmount(display, money)),
    buildField('payee', t('transactions.fields.payee'), bill.payee),
    buildField('dueDate', t('bills.fields.dueDate'), bill.dueDate, formatDate),
    buildField('repeat', t('bills.fields.repeat'), t(`bills.repeats.${bill.repeat}`)),
    buildField('anchorDate', t('sync.records.anchorDate'), bill.anchorDate, formatDate),
    buildField('reminder', t('bills.fields.reminder'), bill.remindDaysBefore, (count) =>
      count === 0 ? t('bills.reminders.sameDay') : t('bills.reminders.daysBefore', { count }),
    ),
    buildField('account', t('transactions.fields.account'), bill.accountId, lookups.getAccountName),
    buildField(
      'category',
      t('transactions.fields.category'),
      bill.categoryId,
      (id) => lookups.getCategoryLabel(id).name,
    ),
    ...(bill.repeat === 'none' ? [buildFlagField('isPaid', t('bills.status.paid'), bill.isPaid, display)] : []),
  ];
}

function listSettingsFields({ homeCurrency, monthStartDay = 1 }: LedgerSettings, { t }: RecordDisplay): RecordField[] {
  return [
    buildField('homeCurrency', t('onboarding.currency.title'), homeCurrency),
    buildField('monthStartDay', t('budgets.monthStart.title'), t('budgets.monthStart.day', { day: monthStartDay })),
  ];
}

const FIELD_LISTERS: { [Kind in RecordKind]: (record: RecordByKind[Kind], display: RecordDisplay) => RecordField[] } = {
  transaction: listTransactionFields,
  account: listAccountFields,
  category: listCategoryFields,
  budget: listBudgetFields,
  bill: listBillFields,
  settings: listSettingsFields,
};

/** Lists the fields that a person chose. One that another program added comes last, under its name in the file. */
export function listRecordFields<Kind extends RecordKind>(
  kind: Kind,
  record: RecordByKind[Kind],
  display: RecordDisplay,
): RecordField[] {
  const unknownFields = Object.entries<unknown>(record)
    .filter(([name]) => !Object.hasOwn(RECORD_SCHEMAS[kind].shape, name))
    .map(([name, value]) => buildField(`unknown.${name}`, name, value, JSON.stringify));
  return [...FIELD_LISTERS[kind](record, display), ...unknownFields];
}
