import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, ProgressBar, Stack, Text, Touchable } from '../../components';
import type { BudgetLine, BudgetState, MonthProgress } from '../../domain/budgets/budgetMonth';
import { useFormatter } from '../../hooks/useFormatter';
import { useLookups } from '../../hooks/useLookups';
import { createThemedStyles, SPACING, type Tone, TONES } from '../../theme';
import { useConflictBadge } from '../shared/useConflictBadge';

const STATE_TONES: Record<BudgetState, Tone> = { under: 'positive', near: 'warning', over: 'negative' };

interface BudgetTexts {
  spending: string;
  remainder?: string;
  state: string;
  notes: string[];
}

interface BudgetCardProps {
  line: BudgetLine;
  progress?: MonthProgress;
  onPress?(): void;
}

function useBudgetTexts({ balance, pendingCount, spentMinor }: BudgetLine): BudgetTexts {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { homeCurrency } = useLookups();
  const formatLimit = (minorUnits: number): string =>
    formatMoney(minorUnits, homeCurrency, { dropsZeroFraction: true });
  const formatMagnitude = (minorUnits: number): string => formatMoney(minorUnits, homeCurrency, { sign: 'never' });
  const spent = formatMagnitude(spentMinor);
  const netSpending = t(spentMinor < 0 ? 'budgets.line.refunded' : 'budgets.line.spent', { amount: spent });
  const notes: string[] = pendingCount > 0 ? [t('ledger.awaitingRate', { count: pendingCount })] : [];
  if (!balance) return { spending: netSpending, state: t('budgets.line.awaitingRate'), notes };

  const { availableMinor, limitMinor, remainingMinor, rolloverMinor, state } = balance;
  if (rolloverMinor !== 0) {
    const amounts = { limit: formatLimit(limitMinor), amount: formatMagnitude(rolloverMinor) };
    notes.unshift(t(rolloverMinor > 0 ? 'budgets.line.rolledOver' : 'budgets.line.overspentEarlier', amounts));
  }
  return {
    spending:
      spentMinor >= 0 && availableMinor > 0
        ? t('budgets.line.spentOf', { spent, limit: formatLimit(availableMinor) })
        : netSpending,
    remainder: t(remainingMinor < 0 ? 'budgets.line.over' : 'budgets.line.left', {
      amount: formatMagnitude(remainingMinor),
    }),
    state: t(`budgets.states.${state}`),
    notes,
  };
}

export function BudgetCard({ line, progress, onPress }: BudgetCardProps): ReactElement {
  const { balance } = line;
  const styles = useStyles();
  const { name, icon, color } = useLookups().getCategoryLabel(line.categoryId);
  const { spending, remainder, state, notes } = useBudgetTexts(line);
  const conflictBadge = useConflictBadge(line.budget.id);
  const tone = balance ? STATE_TONES[balance.state] : 'warning';

  const card = (
    <Card gap="none" paddingHorizontal="none" paddingVertical="xs">
      <ListRow
        tile={{ icon, color }}
        title={name}
        subtitle={spending}
        lineCount={2}
        value={remainder}
        subvalue={state}
        subvalueColor={TONES[tone].text}
        badge={conflictBadge}
      />
      <Stack gap="xs" paddingHorizontal="lg" style={styles.footer}>
        <ProgressBar
          label={`${name}, ${state}`}
          tone={tone}
          fraction={balance?.spentFraction ?? 0}
          markerFraction={progress?.elapsedFraction}
        />
        {notes.length > 0 && <Text variant="secondary">{notes.join(' · ')}</Text>}
      </Stack>
    </Card>
  );
  if (!onPress) return card;

  const label = [name, spending, remainder, state, ...notes, conflictBadge?.label].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={onPress}>
      {card}
    </Touchable>
  );
}

const useStyles = createThemedStyles(() => ({
  footer: { paddingBottom: SPACING.sm },
}));
