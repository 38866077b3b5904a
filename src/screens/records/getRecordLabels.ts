import type { TileProps } from '../../components';
import { findDefaultCategoryKey } from '../../domain/categories/defaultCategories';
import { hasDefaultAccountName } from '../../domain/ledger/initializeLedger';
import type { RecordByKind, RecordKind, Transaction } from '../../domain/records/schemas';
import { ACCOUNT_TILES } from '../accounts/accountOptions';
import { getBillTile } from '../bills/getBillTile';
import { getTransactionLabels, toLabeledFields } from '../transactions/getTransactionLabels';
import type { RecordDisplay } from './useRecordDisplay';

export interface RecordLabels {
  title: string;
  /** A transaction's date, or the name of any other kind of record. */
  detail: string;
  tile: TileProps;
}

function labelTransaction(transaction: Transaction, { t, formatter, lookups }: RecordDisplay): RecordLabels {
  const { title, tile } = getTransactionLabels(toLabeledFields(transaction), lookups, t);
  return { title, tile, detail: formatter.formatDate(transaction.date, 'short') };
}

const LABELERS: { [Kind in RecordKind]: (record: RecordByKind[Kind], display: RecordDisplay) => RecordLabels } = {
  transaction: labelTransaction,
  account: (account, { t }) => ({
    title: hasDefaultAccountName(account) ? t('accounts.types.cash') : account.name,
    detail: t('transactions.fields.account'),
    tile: ACCOUNT_TILES[account.type],
  }),
  category(category, { t }) {
    const defaultKey = findDefaultCategoryKey(category);
    return {
      title: defaultKey ? t(`categories.defaults.${defaultKey}`) : category.name,
      detail: t('transactions.fields.category'),
      tile: { icon: category.icon, color: category.color },
    };
  },
  budget({ categoryId }, { t, lookups }) {
    const { name, icon, color } = lookups.getCategoryLabel(categoryId);
    return { title: name, detail: t('sync.records.budget'), tile: { icon, color } };
  },
  bill: (bill, { t, lookups }) => ({
    title: bill.payee,
    detail: t('bills.detailTitle'),
    tile: getBillTile(bill, lookups),
  }),
  settings: (_settings, { t }) => ({
    title: t('sync.records.ledgerSettings'),
    detail: t('settings.title'),
    tile: { icon: 'settings' },
  }),
};

/** Labels any version of a record, also one that the ledger no longer holds. */
export function getRecordLabels<Kind extends RecordKind>(
  kind: Kind,
  record: RecordByKind[Kind],
  display: RecordDisplay,
): RecordLabels {
  return LABELERS[kind](record, display);
}
