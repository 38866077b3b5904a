import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Stack, Text } from '../../components';
import { suggestLimit } from '../../domain/budgets/suggestLimit';
import { fromMinorUnits } from '../../domain/money/amounts';
import { formatAmountInput } from '../../domain/money/parseAmount';
import { useFormatter } from '../../hooks/useFormatter';
import { useLookups } from '../../hooks/useLookups';
import { useQuery } from '../../hooks/useQuery';

interface LimitSuggestionProps {
  categoryId: string;
  onAccept(limitText: string): void;
}

export function LimitSuggestion({ categoryId, onAccept }: LimitSuggestionProps): ReactElement | null {
  const { t } = useTranslation();
  const { decimalMark, formatMoney } = useFormatter();
  const { homeCurrency } = useLookups();
  const suggestion = useQuery(suggestLimit, categoryId);
  if (!suggestion) return null;

  const { averageMinor, limitMinor, monthCount } = suggestion;
  return (
    <Stack align="center" gap="none">
      <Text variant="secondary" align="center">
        {t('budgets.suggestion.average', { count: monthCount, amount: formatMoney(averageMinor, homeCurrency) })}
      </Text>
      <Chip
        tone="accent"
        icon="bulb-outline"
        label={t('budgets.suggestion.action', {
          amount: formatMoney(limitMinor, homeCurrency, { dropsZeroFraction: true }),
        })}
        onPress={() => onAccept(formatAmountInput(fromMinorUnits(limitMinor, homeCurrency), decimalMark))}
      />
    </Stack>
  );
}
