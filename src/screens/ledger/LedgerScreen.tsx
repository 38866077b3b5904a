import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, LargeHeader, Row, SearchField, Stack } from '../../components';
import { getMonthOfDate, getMonthRange } from '../../domain/dates/months';
import { hasConditions, type TransactionFilter } from '../../domain/transactions/queries';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLedgerEmpty } from '../../hooks/useIsLedgerEmpty';
import { useLookups } from '../../hooks/useLookups';
import { WaitingDraftsRow } from '../drafts/WaitingDraftsRow';
import { SettingsButton } from '../settings/SettingsButton';
import { SyncStatusChip } from '../sync/SyncStatusChip';
import { useSyncRefreshControl } from '../sync/useSyncRefreshControl';
import { ActiveFilterChips } from './ActiveFilterChips';
import { FilterSheet } from './FilterSheet';
import { LedgerBanner } from './LedgerBanner';
import { TotalsCard } from './TotalsCard';
import { TransactionList } from './TransactionList';

export function LedgerScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonth, today } = useFormatter();
  const { monthStartDay } = useLookups();
  const isEmpty = useIsLedgerEmpty();
  const filterSheet = useDisclosure();
  const [filter, setFilter] = useState<TransactionFilter>({});
  const appliedFilter = useDeferredValue(filter);
  const month = getMonthOfDate(today, monthStartDay);

  const listHeader = (
    <Stack>
      {!isEmpty && (
        <>
          {hasConditions(appliedFilter) ? (
            <TotalsCard filter={appliedFilter} />
          ) : (
            <TotalsCard
              filter={getMonthRange(month, monthStartDay)}
              spentLabel={t('ledger.spentIn', { month: formatMonth(month, monthStartDay, 'name') })}
            />
          )}
          <Row>
            <SearchField
              flex={1}
              label={t('ledger.search')}
              value={filter.search ?? ''}
              onChangeText={(search) => setFilter({ ...filter, search })}
            />
            <IconButton icon="options-outline" label={t('ledger.filter.title')} onPress={filterSheet.openSheet} />
          </Row>
          <ActiveFilterChips filter={filter} onChange={setFilter} />
        </>
      )}
      <LedgerBanner />
      <WaitingDraftsRow />
    </Stack>
  );
  const emptyState = isEmpty ? (
    <EmptyState
      icon="receipt"
      title={t('ledger.empty.title')}
      message={t('ledger.empty.message')}
      action={{ label: t('capture.title'), onPress: () => navigation.navigate('Capture') }}
      secondaryAction={{ label: t('transactions.addManually'), onPress: () => navigation.navigate('DraftReview') }}
    />
  ) : (
    <EmptyState
      icon="search"
      title={t('ledger.noResults.title')}
      message={t('ledger.noResults.message')}
      action={{ label: t('ledger.noResults.clear'), onPress: () => setFilter({}) }}
    />
  );

  return (
    <>
      <TransactionList
        filter={appliedFilter}
        header={
          <LargeHeader title={t('ledger.title')}>
            <SyncStatusChip />
            <SettingsButton />
          </LargeHeader>
        }
        listHeader={listHeader}
        emptyState={emptyState}
        refreshControl={useSyncRefreshControl()}
      />
      <FilterSheet {...filterSheet.sheetProps} filter={filter} onApply={setFilter} />
    </>
  );
}
