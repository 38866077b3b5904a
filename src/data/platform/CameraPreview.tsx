import { CameraView } from 'expo-camera';
import { type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps } from '../../domain/platform/views';

export function CameraPreview({ isTorchOn, onReady, onError }: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  async function takePhoto(): Promise<string> {
    if (!cameraRef.current) throw new Error('takePhoto was called after CameraPreview unmounted');
    const photo = await cameraRef.current.takePictureAsync({ exif: false });
    return photo.uri;
  }

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={() => onReady({ takePhoto })}
      onMountError={({ message }) => onError(message)}
    />
  );
}
