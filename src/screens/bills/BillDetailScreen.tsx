import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  type BadgeProps,
  Button,
  FieldRow,
  Header,
  IconButton,
  LargeAmount,
  ListRow,
  Row,
  RowCard,
  Screen,
  SectionHeader,
  Stack,
  Text,
  Tile,
} from '../../components';
import { getBillMinorUnits, listPayments } from '../../domain/bills/billOverview';
import { getPaymentId, isBillClosed } from '../../domain/bills/recurrence';
import type { Bill } from '../../domain/records/schemas';
import { useFormatter } from '../../hooks/useFormatter';
import { useLookups } from '../../hooks/useLookups';
import { usePreferences } from '../../hooks/usePreferences';
import { useQuery } from '../../hooks/useQuery';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../navigation/routeParams';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { RecordConflictBanner } from '../sync/RecordConflictBanner';
import { getBillTile } from './getBillTile';
import { useBillActions } from './useBillActions';
import { useDueBadge } from './useDueBadge';

const RECENT_PAYMENT_COUNT = 6;

function BillHeadline({ bill }: { bill: Bill }): ReactElement {
  const { t } = useTranslation();
  const lookups = useLookups();
  const dueBadge = useDueBadge(bill);
  const payment = useRecord('transaction', getPaymentId(bill));
  const closedBadge: BadgeProps = payment
    ? { label: t('bills.status.paid'), tone: 'positive' }
    : { label: t('bills.status.closed'), tone: 'neutral' };
  return (
    <Stack align="center" gap="xs" paddingVertical="sm">
      <Tile {...getBillTile(bill, lookups)} size={56} />
      <LargeAmount size="hero" minorUnits={getBillMinorUnits(bill)} currency={bill.currency} />
      <Text variant="section" align="center">
        {bill.payee}
      </Text>
      <Row>
        <Badge {...(isBillClosed(bill) ? closedBadge : dueBadge)} />
      </Row>
    </Stack>
  );
}

function BillFieldsCard({ bill }: { bill: Bill }): ReactElement {
  const { accountId, categoryId, remindDaysBefore } = bill;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { getAccountName, getCategoryLabel } = useLookups();
  const { areRemindersEnabled } = usePreferences();
  const reminderLabel =
    remindDaysBefore === 0
      ? t('bills.reminders.sameDay')
      : t('bills.reminders.daysBefore', { count: remindDaysBefore });
  return (
    <RowCard>
      <FieldRow icon="calendar-outline" label={t('bills.fields.dueDate')} value={formatDate(bill.dueDate, 'weekday')} />
      <FieldRow icon="repeat" label={t('bills.fields.repeat')} value={t(`bills.repeats.${bill.repeat}`)} />
      {!isBillClosed(bill) && (
        <FieldRow
          icon="notifications-outline"
          label={t('bills.fields.reminder')}
          value={areRemindersEnabled ? reminderLabel : t('bills.reminders.off')}
        />
      )}
      {!!accountId && (
        <FieldRow icon="wallet-outline" label={t('transactions.fields.account')} value={getAccountName(accountId)} />
      )}
      {!!categoryId && (
        <FieldRow
          icon="pricetag-outline"
          label={t('transactions.fields.category')}
          value={getCategoryLabel(categoryId).name}
        />
      )}
    </RowCard>
  );
}

function RecentPayments({ bill: { id: billId, payee } }: { bill: Bill }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormatter();
  const payments = useQuery(listPayments, { billId, limit: RECENT_PAYMENT_COUNT });
  if (payments.length === 0) return null;

  const openPayments = (): void => navigation.navigate('Transactions', { title: payee, filter: { billId } });
  return (
    <>
      <SectionHeader
        title={t('bills.payments.title')}
        action={{ label: t('bills.payments.all'), onPress: openPayments }}
      />
      <RowCard>
        {payments.map(({ id, date, amountMinor, currency }) => (
          <ListRow
            key={id}
            title={formatDate(date, 'medium')}
            value={formatMoney(amountMinor, currency)}
            hasChevron
            onPress={() => navigation.navigate('TransactionDetail', { id })}
          />
        ))}
      </RowCard>
    </>
  );
}

function BillFooter({ bill }: { bill: Bill }): ReactElement {
  const { payAction, skipAction } = useBillActions(bill);
  return (
    <>
      <Button {...payAction} />
      <Button {...skipAction} variant="plain" />
    </>
  );
}

export function BillDetailScreen({ navigation, route }: ScreenProps<'BillDetail'>): ReactElement {
  const { id } = route.params;
  const { t } = useTranslation();
  const bill = useRecord('bill', id);
  if (!bill) return <MissingRecordScreen />;

  const header = (
    <Header title={t('bills.detailTitle')}>
      <IconButton
        icon="create-outline"
        label={t('bills.edit')}
        onPress={() => navigation.navigate('EditBill', { id })}
      />
    </Header>
  );
  return (
    <Screen header={header} footer={isBillClosed(bill) ? undefined : <BillFooter bill={bill} />}>
      <RecordConflictBanner kind="bill" id={id} />
      <BillHeadline bill={bill} />
      <BillFieldsCard bill={bill} />
      <RecentPayments bill={bill} />
    </Screen>
  );
}
