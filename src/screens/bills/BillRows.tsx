import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ListRow, type ListRowProps, Row, SwipeRow } from '../../components';
import { getBillMinorUnits, type PaidBill } from '../../domain/bills/billOverview';
import type { Bill } from '../../domain/records/schemas';
import { useFormatter } from '../../hooks/useFormatter';
import { useLookups } from '../../hooks/useLookups';
import { createThemedStyles, SPACING } from '../../theme';
import { useConflictBadge } from '../shared/useConflictBadge';
import { getBillTile } from './getBillTile';
import { useBillActions } from './useBillActions';
import { useDueBadge } from './useDueBadge';

function BillRow({ bill, badge, ...rowProps }: { bill: Bill } & Partial<ListRowProps>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormatter();
  const lookups = useLookups();
  const conflictBadge = useConflictBadge(bill.id);
  return (
    <ListRow
      tile={getBillTile(bill, lookups)}
      title={bill.payee}
      subtitle={`${formatDate(bill.dueDate, 'short')} · ${t(`bills.repeats.${bill.repeat}`)}`}
      value={formatMoney(getBillMinorUnits(bill), bill.currency)}
      badge={conflictBadge ?? badge}
      onPress={() => navigation.navigate('BillDetail', { id: bill.id })}
      {...rowProps}
    />
  );
}

/** A bill that is overdue or due soon, with its actions in view. */
export function DueBillCard({ bill }: { bill: Bill }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { payAction, skipAction } = useBillActions(bill);
  const badge = useDueBadge(bill);
  const { payee } = bill;
  return (
    <Card gap="none" padding="none">
      <BillRow bill={bill} badge={badge} />
      <Row paddingHorizontal="lg" style={styles.actions}>
        <Button {...payAction} variant="tinted" flex={1} accessibilityLabel={t('bills.pay.label', { payee })} />
        <Button {...skipAction} variant="plain" accessibilityLabel={t('bills.skip.label', { payee })} />
      </Row>
    </Card>
  );
}

/** A bill that is due later. Its actions are behind a swipe, and on its own screen. */
export function LaterBillRow({ bill }: { bill: Bill }): ReactElement {
  const { payAction, skipAction } = useBillActions(bill);
  const { label } = useDueBadge(bill);
  return (
    <SwipeRow
      itemId={bill.id}
      actions={[
        { ...skipAction, icon: 'play-skip-forward' },
        { ...payAction, icon: 'checkmark', tone: 'positive' },
      ]}
    >
      <BillRow bill={bill} subvalue={label} />
    </SwipeRow>
  );
}

export function PaidBillRow({ bill, payment, date }: PaidBill): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  if (!payment) return <BillRow bill={bill} subvalue={t('bills.status.closed')} />;
  return (
    <BillRow
      bill={bill}
      subtitle={formatDate(date)}
      value={formatMoney(payment.amountMinor, payment.currency, { sign: 'never' })}
      subvalue={t('bills.status.paid')}
      subvalueColor="positive"
    />
  );
}

const useStyles = createThemedStyles(() => ({
  actions: { paddingBottom: SPACING.lg },
}));
