import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, LargeHeader, RowCard, Screen, SectionHeader, SummaryCard } from '../../components';
import { type AccountBalance, listBalances, sumBalances } from '../../domain/accounts/balances';
import { groupItems } from '../../domain/collections';
import { useAction } from '../../hooks/useAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useLookups } from '../../hooks/useLookups';
import { usePreferences } from '../../hooks/usePreferences';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useServices';
import { NetWorthTrend } from '../reports/NetWorthTrend';
import { SettingsButton } from '../settings/SettingsButton';
import { AccountRow } from './AccountRow';

const GROUPS = ['everyday', 'card', 'savings', 'unknown', 'archived'] as const;

function getGroup({ account }: AccountBalance): (typeof GROUPS)[number] {
  if (!account) return 'unknown';
  if (account.archived) return 'archived';
  return account.type === 'cash' || account.type === 'bank' ? 'everyday' : account.type;
}

function NetWorthCard({ balances }: { balances: AccountBalance[] }): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const { areAmountsHidden } = usePreferences();
  const toggle = useAction(() => preferences.updateState({ areAmountsHidden: !areAmountsHidden }));
  const { homeMinor, pendingCount } = sumBalances(balances);

  const toggleButton = (
    <IconButton
      variant="plain"
      color="onSummary"
      icon={areAmountsHidden ? 'eye-off-outline' : 'eye-outline'}
      label={t(areAmountsHidden ? 'accounts.showAmounts' : 'accounts.hideAmounts')}
      onPress={toggle.run}
    />
  );
  return (
    <SummaryCard
      label={t('accounts.netWorth')}
      minorUnits={homeMinor}
      currency={useLookups().homeCurrency}
      accessory={toggleButton}
      pendingCount={pendingCount}
    >
      <NetWorthTrend />
    </SummaryCard>
  );
}

export function AccountsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const { homeCurrency } = useLookups();
  const balances = useQuery(listBalances);
  const largestFirst = [...balances].sort(
    (left, right) => Math.abs(right.homeMinor ?? 0) - Math.abs(left.homeMinor ?? 0),
  );
  const balancesByGroup = groupItems(largestFirst, getGroup);
  const addAction = { label: t('accounts.add'), onPress: (): void => navigation.navigate('EditAccount') };

  const header = (
    <LargeHeader title={t('accounts.title')}>
      <IconButton icon="add" {...addAction} />
      <SettingsButton />
    </LargeHeader>
  );
  return (
    <Screen header={header}>
      {balances.length === 0 ? (
        <EmptyState
          icon="wallet"
          title={t('accounts.empty.title')}
          message={t('accounts.empty.message')}
          action={addAction}
        />
      ) : (
        <NetWorthCard balances={balances} />
      )}
      {GROUPS.map((group) => {
        const groupBalances = balancesByGroup.get(group);
        return (
          groupBalances && (
            <Fragment key={group}>
              <SectionHeader
                title={t(`accounts.groups.${group}`)}
                detail={formatMoney(sumBalances(groupBalances).homeMinor, homeCurrency)}
              />
              <RowCard>
                {groupBalances.map((balance) => (
                  <AccountRow key={balance.accountId} balance={balance} />
                ))}
              </RowCard>
            </Fragment>
          )
        );
      })}
    </Screen>
  );
}
