import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, IconButton, Row, Sheet, Text, Touchable } from '../../components';
import { getFirstMonth, getPeriod, type Period, type PeriodSelection } from '../../domain/reports/periods';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useServices';
import { SIZES, SPACING } from '../../theme';
import { PeriodGrid } from './PeriodGrid';
import { useReportLabels } from './useReportLabels';

interface PeriodSelectorProps {
  period: Period;
  onSelect(selection: PeriodSelection): void;
}

export function PeriodSelector({ period, onSelect }: PeriodSelectorProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { openSheet, sheetProps } = useDisclosure();
  const title = useReportLabels().getPeriodTitle(period);
  const firstMonth = useQuery(getFirstMonth);

  return (
    <Row gap="none" style={styles.row}>
      <Touchable label={t('reports.period.change', { period: title })} onPress={openSheet} style={styles.title}>
        <Text variant="label">{title}</Text>
        <Icon name="chevron-down" size={14} color="secondaryText" />
      </Touchable>
      <IconButton
        variant="plain"
        icon="chevron-back"
        label={t('reports.period.previous')}
        isDisabled={period.startMonth <= firstMonth}
        onPress={() => onSelect(getPeriod(services, period, -1))}
      />
      <IconButton
        variant="plain"
        icon="chevron-forward"
        label={t('reports.period.next')}
        isDisabled={period.isCurrent}
        onPress={() => onSelect(getPeriod(services, period, 1))}
      />
      <Sheet {...sheetProps} title={t('reports.period.choose')}>
        <PeriodGrid
          period={period}
          firstMonth={firstMonth}
          onSelect={(selection) => {
            sheetProps.onClose();
            onSelect(selection);
          }}
        />
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The touch targets overlap the card's padding, so that the text and icons align with its content.
  row: { marginTop: -SPACING.md, marginRight: -SPACING.md, marginBottom: -SPACING.xs },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, minHeight: SIZES.touchTarget },
});
