import { useEffect, useEffectEvent } from 'react';
import { TextInput, View } from 'react-native';

import type { CameraPreviewProps, DatePickerProps } from '../../src/domain/platform/views';
import type { NativeViews } from '../../src/hooks/useNativeViews';
import type { TestAdapters } from './createTestAdapters';

/** To choose a date: `fireEvent.changeText(screen.getByLabelText('Date picker'), '2027-01-05')`. */
function FakeDatePicker({ date, onSelect, onDismiss }: DatePickerProps) {
  return <TextInput accessibilityLabel="Date picker" value={date} onChangeText={onSelect} onBlur={onDismiss} />;
}

/** The camera is ready at once, and photographs what `images.setCameraImage` set. */
export function createTestViews({ images }: Pick<TestAdapters, 'images'>): NativeViews {
  function FakeCameraPreview({ isTorchOn, onReady }: CameraPreviewProps) {
    const reportReady = useEffectEvent(() => onReady({ takePhoto: images.takePhoto }));
    useEffect(() => {
      reportReady();
    }, []);
    return <View testID="camera-preview" accessibilityValue={{ text: isTorchOn ? 'Torch on' : 'Torch off' }} />;
  }

  return { CameraPreview: FakeCameraPreview, DatePicker: FakeDatePicker };
}
