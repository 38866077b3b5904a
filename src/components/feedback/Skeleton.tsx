import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';

import { createThemedStyles, RADII, SIZES } from '../../theme';
import { RowCard } from '../layout/Card';
import { Row, Stack } from '../layout/Stack';

function Skeleton({ width = '100%', height = 12 }: { width?: DimensionValue; height?: number }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.block, { width, height }]} />;
}

/** The loading state of a card of list rows. */
export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-busy aria-label={t('common.loading')}>
      <RowCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" paddingHorizontal="lg" paddingVertical="md">
            <Skeleton width={SIZES.tile} height={SIZES.tile} />
            <Stack gap="sm" flex={1}>
              <Skeleton width="55%" />
              <Skeleton width="80%" height={10} />
            </Stack>
            <Skeleton width={56} />
          </Row>
        ))}
      </RowCard>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { borderRadius: RADII.sm, backgroundColor: colors.inset },
}));
