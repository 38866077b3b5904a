import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeInLeft } from 'react-native-reanimated';

import { ListRow, SwipeRow } from '../../components';
import { deleteTransaction } from '../../domain/transactions/editTransactions';
import type { TransactionListItem } from '../../domain/transactions/queries';
import { useAction } from '../../hooks/useAction';
import { useCommitToast } from '../../hooks/useCommitToast';
import { useFormatter } from '../../hooks/useFormatter';
import type { Lookups } from '../../hooks/useLookups';
import { useServices } from '../../hooks/useServices';
import { getTransactionLabels } from '../transactions/getTransactionLabels';

/** A row this new was just filed, and slides in. */
const JUST_FILED_MS = 2_000;

export interface RowAmount {
  minorUnits: number;
  currency: string;
  sign: 'always' | 'never';
  /** Shown under the amount. */
  note?: string;
  isNoteWarning?: boolean;
}

interface TransactionRowProps extends RowAmount {
  transaction: TransactionListItem;
  lookups: Lookups;
  hasConflict?: boolean;
}

export const TransactionRow = memo(function TransactionRow(props: TransactionRowProps): ReactElement {
  const { transaction, lookups, hasConflict, minorUnits, currency, sign, note, isNoteWarning } = props;
  const { id } = transaction;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { formatDate, formatMoney } = useFormatter();
  const showCommitToast = useCommitToast();
  const deletion = useAction(async () =>
    showCommitToast(t('transactions.deleted'), await deleteTransaction(services, id)),
  );
  const { title, details, tile } = getTransactionLabels(transaction, lookups, t);
  const ageInMs = services.clock.getNow().getTime() - Date.parse(transaction.createdAt);

  const row = (
    <SwipeRow
      itemId={id}
      actions={[
        {
          label: t('common.actions.edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('EditTransaction', { id }),
        },
        { label: t('common.actions.delete'), icon: 'trash-outline', tone: 'negative', onPress: deletion.run },
      ]}
    >
      <ListRow
        tile={tile}
        title={title}
        subtitle={[formatDate(transaction.date), ...details].join(' · ')}
        value={formatMoney(minorUnits, currency, { sign })}
        valueColor={sign === 'always' && minorUnits > 0 ? 'positive' : undefined}
        subvalue={hasConflict ? undefined : note}
        subvalueColor={isNoteWarning ? 'warning' : undefined}
        badge={hasConflict ? { label: t('ledger.conflict'), tone: 'negative' } : undefined}
        onPress={() => navigation.navigate('TransactionDetail', { id })}
      />
    </SwipeRow>
  );
  return ageInMs > 0 && ageInMs < JUST_FILED_MS ? <Animated.View entering={FadeInLeft}>{row}</Animated.View> : row;
});
