import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Icon, ListRow, RowCard, Spinner } from '../../components';
import type { ReceiptOwner } from '../../domain/capture/receipts';
import { createThemedStyles, HUES, SIZES, SPACING } from '../../theme';
import { type ReceiptState, useReceipt } from './useReceipt';

function Thumbnail({ receipt }: { receipt: ReceiptState }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.thumbnail}>
      {receipt.status === 'loaded' && <Image source={{ uri: receipt.uri }} style={StyleSheet.absoluteFill} />}
      {receipt.status === 'loading' && <Spinner />}
      {receipt.status === 'offline' && <Icon name="cloud-offline-outline" color="secondaryText" />}
      {receipt.status === 'failed' && <Icon name="alert-circle-outline" color="negative" />}
    </View>
  );
}

export function ReceiptCard({ owner }: { owner: ReceiptOwner }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const receipt = useReceipt(owner);
  const { status } = receipt;
  return (
    <RowCard>
      {status === 'none' ? (
        <ListRow
          tile={{ icon: 'camera', color: HUES.grey }}
          title={t('capture.receipt.attach')}
          hasChevron
          onPress={() => navigation.navigate('AttachReceipt', owner)}
        />
      ) : (
        <ListRow
          leading={<Thumbnail receipt={receipt} />}
          title={t('capture.receipt.title')}
          subtitle={t(`capture.receipt.statuses.${'draft' in owner && status !== 'failed' ? 'draft' : status}`)}
          trailing={status === 'loaded' && <Icon name="expand" />}
          hasChevron={status !== 'loaded'}
          onPress={() => navigation.navigate('Receipt', owner)}
        />
      )}
    </RowCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: {
    width: SIZES.touchTarget,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    marginVertical: SPACING.xs,
    borderRadius: SPACING.sm,
    backgroundColor: colors.inset,
  },
}));
