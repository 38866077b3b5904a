import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Stack } from '../../components';
import { createBill } from '../../domain/bills/editBills';
import { toMinorUnits } from '../../domain/money/amounts';
import type { BudgetPace } from '../../domain/observations/budgetPace';
import type { DuplicatePurchase } from '../../domain/observations/duplicatePurchases';
import { listObservations, type Observation } from '../../domain/observations/listObservations';
import type { RepeatingPayment } from '../../domain/observations/repeatingPayments';
import { runInBackground } from '../../domain/scheduling';
import { useCommitToast } from '../../hooks/useCommitToast';
import { useFormatter } from '../../hooks/useFormatter';
import { useLookups } from '../../hooks/useLookups';
import { useObservable } from '../../hooks/useObservable';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useServices';
import { GUTTER, HUES, SPACING } from '../../theme';
import { ObservationCard } from './ObservationCard';
import { useOpenTransactions } from './useOpenTransactions';

function BudgetPaceCard({ id, categoryId, remainingMinor, runOutDate, filter }: BudgetPace): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const { getCategoryLabel, homeCurrency } = useLookups();
  const openTransactions = useOpenTransactions();
  const category = getCategoryLabel(categoryId).name;
  return (
    <ObservationCard
      id={id}
      tile={{ icon: 'speedometer', color: HUES.yellow }}
      title={t('reports.observations.budgetPace.title', { category })}
      message={t('reports.observations.budgetPace.message', {
        amount: formatMoney(remainingMinor, homeCurrency),
        date: formatDate(runOutDate, 'short'),
      })}
      action={{
        label: t('reports.observations.budgetPace.action'),
        onPress: () => openTransactions([category], filter),
      }}
    />
  );
}

function RepeatingPaymentCard({ id, bill }: RepeatingPayment): ReactElement {
  const { payee, amount, currency, dueDate, repeat } = bill;
  const { t } = useTranslation();
  const services = useServices();
  const { formatDate, formatMoney } = useFormatter();
  const showCommitToast = useCommitToast();

  async function addBill(): Promise<void> {
    showCommitToast(t('reports.observations.repeatingPayment.added', { payee }), await createBill(services, bill));
    runInBackground(services.reminders.requestPermission());
  }

  return (
    <ObservationCard
      id={id}
      tile={{ icon: 'repeat', color: HUES.blue }}
      title={t('reports.observations.repeatingPayment.title', { payee })}
      message={t(`reports.observations.repeatingPayment.${repeat}`, {
        amount: formatMoney(toMinorUnits(amount, currency), currency),
        date: formatDate(dueDate, 'short'),
      })}
      action={{ label: t('reports.observations.repeatingPayment.action'), onPress: addBill }}
    />
  );
}

function DuplicatePurchaseCard({ id, payee, amountMinor, currency, members, filter }: DuplicatePurchase): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange, formatMoney } = useFormatter();
  const openTransactions = useOpenTransactions();
  return (
    <ObservationCard
      id={id}
      tile={{ icon: 'copy', color: HUES.pink }}
      title={t('reports.observations.duplicatePurchase.title')}
      message={t('reports.observations.duplicatePurchase.message', {
        firstMember: members[0],
        secondMember: members[1],
        amount: formatMoney(amountMinor, currency, { sign: 'never' }),
        payee,
        dates: formatDateRange(filter),
      })}
      action={{
        label: t('reports.observations.duplicatePurchase.action'),
        onPress: () => openTransactions([payee], filter),
      }}
    />
  );
}

function renderObservation(observation: Observation): ReactElement {
  switch (observation.type) {
    case 'budgetPace':
      return <BudgetPaceCard {...observation} />;
    case 'repeatingPayment':
      return <RepeatingPaymentCard {...observation} />;
    case 'duplicatePurchase':
      return <DuplicatePurchaseCard {...observation} />;
  }
}

export function Observations(): ReactElement | null {
  // As the query's input, the revision makes it run again after a dismissal.
  const { revision } = useObservable(useServices().dismissals);
  const observations = useQuery(listObservations, revision);
  const { width } = useWindowDimensions();
  if (observations.length === 0) return null;

  // The edge of the second card stays in view, to show that the row scrolls.
  const cardWidth = width - 2 * GUTTER - (observations.length > 1 ? SPACING.xxl : 0);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + SPACING.sm}
      decelerationRate="fast"
      style={styles.carousel}
      contentContainerStyle={styles.cards}
    >
      {observations.map((observation) => (
        <Stack key={observation.id} style={{ width: cardWidth }}>
          {renderObservation(observation)}
        </Stack>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  cards: { gap: SPACING.sm, paddingHorizontal: GUTTER },
});
