import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FieldRow,
  Footnote,
  Header,
  HeroAmountField,
  LeaveConfirmationSheet,
  RowCard,
  Screen,
  SegmentedControl,
  Text,
} from '../../components';
import { type AccountBalance, listBalances } from '../../domain/accounts/balances';
import { reconcileAccount } from '../../domain/accounts/reconcileAccount';
import { readMinorUnits } from '../../domain/money/parseAmount';
import { useAction } from '../../hooks/useAction';
import { useCommitToast } from '../../hooks/useCommitToast';
import { useFormatter } from '../../hooks/useFormatter';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { useLookups } from '../../hooks/useLookups';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routeParams';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';

const BALANCE_SIDES = ['credit', 'owed'] as const;

function ReconcileForm({ balance: { accountId, amountMinor, currency } }: { balance: AccountBalance }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { decimalMark, formatMoney } = useFormatter();
  const showCommitToast = useCommitToast();
  const [side, setSide] = useState<(typeof BALANCE_SIDES)[number]>(amountMinor < 0 ? 'owed' : 'credit');
  const [text, setText] = useState('');
  const leave = useLeaveConfirmation(text !== '');
  const { minorUnits, error } = readMinorUnits(text, currency, decimalMark);
  const actualMinor = side === 'owed' ? -Math.abs(minorUnits) : minorUnits;
  const differenceMinor = error ? undefined : actualMinor - amountMinor;
  const isMatched = differenceMinor === 0;

  const reconcile = useAction(
    async () => {
      if (error) throw error;
      const commit = await reconcileAccount(services, { accountId, actualMinor });
      leave.leaveScreen();
      showCommitToast(t(commit ? 'accounts.reconcile.filed' : 'accounts.reconcile.matched'), commit);
    },
    { errorDisplay: 'inline' },
  );

  function changeText(newText: string): void {
    setText(newText);
    reconcile.clearError();
  }

  return (
    <Screen
      header={<Header title={t('accounts.reconcile.title')} leading="close" />}
      footer={
        <Button
          label={t(isMatched ? 'common.actions.done' : 'accounts.reconcile.file')}
          isLoading={reconcile.isRunning}
          onPress={reconcile.run}
        />
      }
    >
      <SegmentedControl
        label={t('accounts.reconcile.side')}
        options={BALANCE_SIDES.map((value) => ({ value, label: t(`accounts.reconcile.sides.${value}`) }))}
        value={side}
        onChange={(value) => setSide(value)}
      />
      <Text color="secondaryText" align="center">
        {t('accounts.reconcile.prompt', { account: useLookups().getAccountName(accountId) })}
      </Text>
      <HeroAmountField
        label={t('accounts.reconcile.actualBalance')}
        currency={currency}
        direction={side === 'owed' ? 'outflow' : undefined}
        value={text}
        error={reconcile.errorMessage}
        autoFocus
        onChangeText={changeText}
      />
      <RowCard>
        <FieldRow
          icon="wallet-outline"
          label={t('accounts.reconcile.ledgerBalance')}
          value={formatMoney(amountMinor, currency, { isAlwaysVisible: true })}
        />
        <FieldRow
          icon="git-compare-outline"
          label={t('accounts.reconcile.difference')}
          value={
            differenceMinor === undefined
              ? undefined
              : formatMoney(differenceMinor, currency, { sign: 'always', isAlwaysVisible: true })
          }
          valueColor={isMatched ? 'positive' : 'warning'}
          placeholder="–"
        />
      </RowCard>
      <Footnote
        icon={isMatched ? 'checkmark-circle-outline' : 'information-circle-outline'}
        tone={isMatched ? 'positive' : undefined}
        text={t(isMatched ? 'accounts.reconcile.matched' : 'accounts.reconcile.explanation')}
      />
      <LeaveConfirmationSheet confirmation={leave} />
    </Screen>
  );
}

export function ReconcileScreen({ route }: ScreenProps<'Reconcile'>): ReactElement {
  const balance = useQuery(listBalances).find(({ accountId }) => accountId === route.params.id);
  return balance ? <ReconcileForm balance={balance} /> : <MissingRecordScreen />;
}
