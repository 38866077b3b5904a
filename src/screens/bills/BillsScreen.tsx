import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, LargeHeader, RowCard, Screen, SectionHeader, SummaryCard } from '../../components';
import { type BillOverview, getBillOverview, OVERVIEW_DAY_COUNT } from '../../domain/bills/billOverview';
import { useLookups } from '../../hooks/useLookups';
import { useQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useToday';
import { SettingsButton } from '../settings/SettingsButton';
import { DueBillCard, LaterBillRow, PaidBillRow } from './BillRows';
import { ReminderPermissionBanner } from './ReminderPermissionBanner';
import { isDueSoon } from './useDueBadge';

function BillSections({ overdue, upcoming, paid, dueTotal }: BillOverview): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { homeCurrency } = useLookups();
  const { homeMinor, occurrenceCount, pendingCount } = dueTotal;
  const soonBills = upcoming.filter((bill) => isDueSoon(bill, today));
  const laterBills = upcoming.filter((bill) => !isDueSoon(bill, today));
  return (
    <>
      <SummaryCard
        label={t('bills.toPay', { dayCount: OVERVIEW_DAY_COUNT })}
        minorUnits={homeMinor}
        currency={homeCurrency}
        detailLabel={pendingCount > 0 ? t('ledger.awaitingRate', { count: pendingCount }) : undefined}
        detailValue={t('bills.paymentCount', { count: occurrenceCount })}
      />
      {overdue.length + upcoming.length > 0 && <ReminderPermissionBanner />}
      {overdue.length > 0 && <SectionHeader title={t('bills.sections.overdue')} />}
      {overdue.map((bill) => (
        <DueBillCard key={bill.id} bill={bill} />
      ))}
      {upcoming.length > 0 && <SectionHeader title={t('bills.sections.upcoming')} />}
      {soonBills.map((bill) => (
        <DueBillCard key={bill.id} bill={bill} />
      ))}
      {laterBills.length > 0 && (
        <RowCard>
          {laterBills.map((bill) => (
            <LaterBillRow key={bill.id} bill={bill} />
          ))}
        </RowCard>
      )}
      {paid.length > 0 && (
        <>
          <SectionHeader title={t('bills.sections.paid')} />
          <RowCard>
            {paid.map((paidBill) => (
              <PaidBillRow key={paidBill.bill.id} {...paidBill} />
            ))}
          </RowCard>
        </>
      )}
    </>
  );
}

export function BillsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const overview = useQuery(getBillOverview);
  const isEmpty = [overview.overdue, overview.upcoming, overview.paid].every((section) => section.length === 0);
  const addAction = { label: t('bills.add'), onPress: (): void => navigation.navigate('EditBill') };

  const header = (
    <LargeHeader title={t('bills.title')}>
      <IconButton icon="add" {...addAction} />
      <SettingsButton />
    </LargeHeader>
  );
  return (
    <Screen header={header}>
      {isEmpty ? (
        <EmptyState
          icon="calendar"
          title={t('bills.empty.title')}
          message={t('bills.empty.message')}
          action={{ ...addAction, label: t('bills.empty.action') }}
        />
      ) : (
        <BillSections {...overview} />
      )}
    </Screen>
  );
}
