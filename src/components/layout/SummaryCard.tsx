import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createThemedStyles, RADII } from '../../theme';
import type { MoneyProps } from '../text/Amount';
import { LargeAmount } from '../text/LargeAmount';
import { Text } from '../text/Text';
import { Row, Stack } from './Stack';

interface SummaryCardProps extends Omit<MoneyProps, 'color'> {
  label: string;
  detailLabel?: string;
  detailValue?: string;
  /** A control beside the amount. */
  accessory?: ReactNode;
  /** How many rows the amount leaves out, because they await a rate. */
  pendingCount?: number;
  children?: ReactNode;
}

export function SummaryCard({
  label,
  detailLabel,
  detailValue,
  accessory,
  pendingCount = 0,
  children,
  ...money
}: SummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack gap="sm" paddingHorizontal="xl" paddingVertical="lg" style={styles.card}>
      <Row wraps>
        <Stack gap="none" style={styles.headline}>
          <Text variant="secondary" color="onSummarySecondary">
            {label}
          </Text>
          <LargeAmount {...money} color="onSummary" />
        </Stack>
        <Stack gap="none" align="flex-end" style={styles.detail}>
          {!!detailLabel && (
            <Text variant="secondary" color="onSummarySecondary" align="right">
              {detailLabel}
            </Text>
          )}
          {!!detailValue && (
            <Text variant="bodyStrong" color="onSummary" align="right">
              {detailValue}
            </Text>
          )}
          {accessory}
        </Stack>
      </Row>
      {children}
      {pendingCount > 0 && (
        <Text variant="secondary" color="onSummarySecondary">
          {t('ledger.awaitingRate', { count: pendingCount })}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { backgroundColor: colors.summary, borderRadius: RADII.lg },
  headline: { flexShrink: 1 },
  detail: { flexShrink: 1, marginLeft: 'auto' },
}));
