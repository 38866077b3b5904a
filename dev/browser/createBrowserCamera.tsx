import { type ComponentType, type ReactElement, useEffect, useEffectEvent } from 'react';
import { Image, StyleSheet } from 'react-native';
import { createStore, useStore } from 'zustand';

import type { CameraPreviewProps } from '../../src/domain/platform/views';
import { drawSampleReceipt } from './drawSampleReceipt';

export interface BrowserCamera {
  CameraPreview: ComponentType<CameraPreviewProps>;
  /** Points the camera at an image file. By default it sees a sample receipt. */
  setImage(bytes: Uint8Array, mimeType: string): void;
}

export function createBrowserCamera(): BrowserCamera {
  const store = createStore<{ imageUri?: string }>(() => ({}));
  let sampleUri: string | undefined;

  function getImageUri(): string {
    return store.getState().imageUri ?? (sampleUri ??= drawSampleReceipt());
  }

  function CameraPreview({ isTorchOn, onReady }: CameraPreviewProps): ReactElement {
    const uri = useStore(store, getImageUri);
    const reportReady = useEffectEvent(() => onReady({ takePhoto: async () => getImageUri() }));
    useEffect(() => {
      reportReady();
    }, []);
    return <Image source={{ uri }} style={[StyleSheet.absoluteFill, !isTorchOn && styles.unlit]} />;
  }

  return {
    CameraPreview,
    setImage(bytes, mimeType) {
      store.setState({ imageUri: `data:${mimeType};base64,${Buffer.from(bytes).toString('base64')}` });
    },
  };
}

const styles = StyleSheet.create({ unlit: { opacity: 0.9 } });
