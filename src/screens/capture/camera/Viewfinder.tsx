import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, IconButton, type LabeledAction, Row, Spinner, Text, Touchable } from '../../../components';
import type { CameraHandle } from '../../../domain/platform/views';
import { useNativeViews } from '../../../hooks/useNativeViews';
import { createThemedStyles, RADII, SPACING } from '../../../theme';

const SHUTTER_SIZE = 76;
const CORNERS = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;

interface ViewfinderProps {
  galleryAction: LabeledAction;
  isBusy: boolean;
  onShutterPress(camera: CameraHandle): unknown;
}

function ActiveViewfinder({ galleryAction, isBusy, onShutterPress }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { CameraPreview } = useNativeViews();
  const [camera, setCamera] = useState<CameraHandle | 'failed'>();
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (camera === 'failed') {
    return (
      <EmptyState
        icon="camera"
        tone="negative"
        title={t('capture.camera.failed.title')}
        message={t('capture.camera.failed.message')}
        action={{ label: t('common.actions.retry'), onPress: () => setCamera(undefined) }}
        secondaryAction={galleryAction}
      />
    );
  }
  return (
    <>
      <View style={styles.preview}>
        <CameraPreview isTorchOn={isTorchOn} onReady={setCamera} onError={() => setCamera('failed')} />
        <View style={styles.guide}>
          {CORNERS.map((corner) => (
            <View key={corner} style={[styles.corner, styles[corner]]} />
          ))}
          <View style={styles.hint}>
            <Text variant="label" align="center">
              {t('capture.camera.hint')}
            </Text>
          </View>
        </View>
      </View>
      <Row justify="space-evenly" paddingVertical="xs">
        <IconButton icon="images-outline" isDisabled={isBusy} {...galleryAction} />
        <Touchable
          label={t('capture.camera.shutter')}
          isDisabled={!camera}
          style={styles.shutter}
          onPress={() => camera && onShutterPress(camera)}
        >
          {isBusy ? <Spinner /> : <View style={styles.shutterCore} />}
        </Touchable>
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          variant={isTorchOn ? 'primary' : 'card'}
          label={t(isTorchOn ? 'capture.camera.torchOff' : 'capture.camera.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Row>
    </>
  );
}

/** A screen stays mounted under the next one, so the camera and its torch are released when it loses focus. */
export function Viewfinder(props: ViewfinderProps): ReactElement | null {
  return useIsFocused() ? <ActiveViewfinder {...props} /> : null;
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: { flex: 1, minHeight: 220, overflow: 'hidden', borderRadius: RADII.lg, backgroundColor: colors.summary },
  guide: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'flex-end',
    margin: SPACING.lg,
    padding: SPACING.md,
  },
  corner: {
    position: 'absolute',
    width: 36,
    height: 36,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: RADII.sm,
    borderColor: colors.onSummary,
  },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
  hint: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.md,
    backgroundColor: colors.card,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: RADII.full,
  },
  shutterCore: { flex: 1, borderRadius: RADII.full, backgroundColor: colors.accent },
}));
