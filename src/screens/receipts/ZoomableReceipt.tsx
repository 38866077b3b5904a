import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { ErrorState } from '../../components';
import { AppError } from '../../domain/errors';
import { createThemedStyles, RADII } from '../../theme';
import { useZoomGesture } from './useZoomGesture';

export function ZoomableReceipt({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { gesture, contentStyle, onFrameLayout } = useZoomGesture();
  const [undecodableUri, setUndecodableUri] = useState<string>();
  if (uri === undecodableUri) return <ErrorState error={new AppError('capture.imageUnreadable')} />;
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame} onLayout={onFrameLayout}>
        <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
          <Image
            accessible
            aria-label={t('capture.receipt.image')}
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="scale"
            style={StyleSheet.absoluteFill}
            onError={() => setUndecodableUri(uri)}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, minHeight: 220, overflow: 'hidden', borderRadius: RADII.lg, backgroundColor: colors.inset },
}));
