import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Footnote,
  ListRow,
  PickerSheet,
  RowCard,
  SectionHeader,
  Stack,
  Text,
  Tile,
} from '../../components';
import { ShareBar } from '../../components/charts';
import { type BreakdownRow, getBreakdown } from '../../domain/reports/breakdown';
import type { Period } from '../../domain/reports/periods';
import { type Dimension, DIMENSIONS } from '../../domain/reports/queries';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatter } from '../../hooks/useFormatter';
import { useQuery } from '../../hooks/useQuery';
import { SPACING } from '../../theme';
import { useOpenTransactions } from './useOpenTransactions';
import { DIMENSION_ICONS, useReportLabels } from './useReportLabels';

const PAGE_SIZE = 20;
const MIN_SHOWN_PERCENT = 1;

function BreakdownCard({ dimension, period }: { dimension: Dimension; period: Period }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { formatHomeMoney, getGroupLabel, getPeriodName } = useReportLabels();
  const openTransactions = useOpenTransactions();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const rows = useQuery(getBreakdown, { dimension, period }).map((row, rank) => ({
    ...row,
    label: getGroupLabel(dimension, row.key, rank),
  }));

  function describeShare({ pendingCount, share, spentMinor }: BreakdownRow): string {
    if (pendingCount > 0) return t('ledger.awaitingRate', { count: pendingCount });
    if (spentMinor < 0) return t('reports.breakdown.refunded');
    return share * 100 < MIN_SHOWN_PERCENT
      ? t('reports.breakdown.smallShare', { percent: formatPercent(MIN_SHOWN_PERCENT) })
      : t('reports.breakdown.share', { percent: formatPercent(share * 100) });
  }

  if (rows.length === 0) {
    return (
      <Card align="center" padding="xxl">
        <Tile icon={DIMENSION_ICONS[dimension]} />
        <Text color="secondaryText" align="center">
          {t(dimension === 'tag' ? 'reports.breakdown.noTags' : 'reports.breakdown.noSpending')}
        </Text>
      </Card>
    );
  }
  return (
    <>
      <Card gap="none" padding="none">
        {dimension !== 'tag' && rows.some(({ share }) => share > 0) && (
          <Stack style={styles.shareBar}>
            <ShareBar segments={rows.map(({ share, label }) => ({ share, color: label.color }))} />
          </Stack>
        )}
        <RowCard>
          {rows.slice(0, visibleCount).map((row) => (
            <ListRow
              key={row.key}
              tile={{ icon: row.label.icon, color: row.label.color }}
              title={row.label.name}
              subtitle={describeShare(row)}
              lineCount={2}
              value={formatHomeMoney(row.spentMinor)}
              onPress={() => openTransactions([row.label.name, getPeriodName(period)], row.filter)}
            />
          ))}
          {rows.length > visibleCount && (
            <Button
              variant="plain"
              label={t('reports.breakdown.showMore', { count: Math.min(rows.length - visibleCount, PAGE_SIZE) })}
              onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          )}
        </RowCard>
      </Card>
      {dimension === 'tag' && <Footnote text={t('reports.breakdown.tagNote')} />}
      {dimension === 'member' && <Footnote text={t('reports.breakdown.memberNote')} />}
    </>
  );
}

export function Breakdown({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const { openSheet, sheetProps } = useDisclosure();
  const [dimension, setDimension] = useState<Dimension>('category');
  const options = DIMENSIONS.map((value) => ({
    value,
    label: t(`reports.breakdown.titles.${value}`),
    tile: { icon: DIMENSION_ICONS[value] },
  }));
  return (
    <>
      <SectionHeader
        title={t(`reports.breakdown.titles.${dimension}`)}
        action={{ label: t('reports.breakdown.groupBy'), onPress: openSheet }}
      />
      <BreakdownCard key={dimension} dimension={dimension} period={period} />
      <PickerSheet
        {...sheetProps}
        title={t('reports.breakdown.groupBy')}
        options={options}
        value={dimension}
        onSelect={setDimension}
      />
    </>
  );
}

const styles = StyleSheet.create({
  shareBar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
});
