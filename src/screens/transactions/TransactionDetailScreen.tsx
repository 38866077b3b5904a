import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ConfirmSheet,
  Header,
  IconButton,
  LargeAmount,
  Row,
  Screen,
  Stack,
  Text,
  Tile,
} from '../../components';
import { buildDraft } from '../../domain/drafts/manageDrafts';
import type { Transaction } from '../../domain/records/schemas';
import { deleteTransaction } from '../../domain/transactions/editTransactions';
import { toFormValues } from '../../domain/transactions/transactionForm';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useCommitToast } from '../../hooks/useCommitToast';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatter } from '../../hooks/useFormatter';
import { useLookups } from '../../hooks/useLookups';
import { useRecord } from '../../hooks/useRecord';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routeParams';
import { ConversionCard } from '../rates/ConversionCard';
import { TransactionReceiptCard } from '../receipts/TransactionReceiptCard';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { RecordConflictBanner } from '../sync/RecordConflictBanner';
import { getTransactionLabels, toLabeledFields } from './getTransactionLabels';
import { FieldsCard, OriginCard, SplitsCard } from './TransactionDetailCards';

function TransactionHeadline({ transaction }: { transaction: Transaction }): ReactElement {
  const { t } = useTranslation();
  const { currency, transfer } = transaction;
  const fields = toLabeledFields(transaction);
  const { amountMinor, type } = fields;
  const { title, tile } = getTransactionLabels(fields, useLookups(), t);

  return (
    <Stack align="center" gap="xs" paddingVertical="sm">
      <Tile {...tile} size={56} />
      <LargeAmount size="hero" minorUnits={amountMinor} currency={currency} sign={transfer ? 'never' : 'always'} />
      <Text variant="section" align="center" selectable>
        {title}
      </Text>
      <Text variant="secondary">{t(`transactions.types.${type}`)}</Text>
    </Stack>
  );
}

export function TransactionDetailScreen({ navigation, route }: ScreenProps<'TransactionDetail'>): ReactElement {
  const { id } = route.params;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const services = useServices();
  const { decimalMark, today } = useFormatter();
  const { findAccount } = useLookups();
  const showCommitToast = useCommitToast();
  const deleteSheet = useDisclosure();
  const transaction = useRecord('transaction', id);
  if (!transaction) return <MissingRecordScreen />;

  async function confirmDeletion(): Promise<void> {
    const commit = await deleteTransaction(services, id);
    closeScreen();
    showCommitToast(t('transactions.deleted'), commit);
  }

  function duplicateTransaction(original: Transaction): void {
    const edits = { ...toFormValues(original, decimalMark), date: today, accountAmount: '', rate: '' };
    if (findAccount(edits.accountId)?.archived) edits.accountId = '';
    if (findAccount(edits.transferAccountId)?.archived) edits.transferAccountId = '';
    navigation.replace('DraftReview', { draft: buildDraft(services, { input: 'manual', edits }) });
  }

  const header = (
    <Header title={t('transactions.detailTitle')}>
      {transaction.kind !== 'adjustment' && (
        <IconButton
          icon="copy-outline"
          label={t('transactions.duplicate')}
          onPress={() => duplicateTransaction(transaction)}
        />
      )}
    </Header>
  );
  const footer = (
    <Row>
      <Button flex={1} variant="destructive" label={t('common.actions.delete')} onPress={deleteSheet.openSheet} />
      <Button
        flex={1}
        label={t('common.actions.edit')}
        onPress={() => navigation.navigate('EditTransaction', { id })}
      />
    </Row>
  );
  return (
    <Screen header={header} footer={footer}>
      <RecordConflictBanner kind="transaction" id={id} />
      <TransactionHeadline transaction={transaction} />
      <FieldsCard transaction={transaction} />
      <SplitsCard transaction={transaction} />
      <ConversionCard transaction={transaction} />
      <TransactionReceiptCard transaction={transaction} />
      <OriginCard transaction={transaction} />
      <ConfirmSheet
        {...deleteSheet.sheetProps}
        title={t('transactions.delete.title')}
        message={t('transactions.delete.message')}
        confirmLabel={t('common.actions.delete')}
        isDestructive
        onConfirm={confirmDeletion}
      />
    </Screen>
  );
}
