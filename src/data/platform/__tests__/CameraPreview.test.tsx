import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';

import { CameraPreview } from '../CameraPreview';

it('hands over a working camera once the view is ready', async () => {
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ uri: 'file:///photo.jpg' });
  const onReady = jest.fn();
  render(<CameraPreview isTorchOn={false} onReady={onReady} onError={jest.fn()} />);

  fireEvent(screen.UNSAFE_getByType(CameraView), 'cameraReady');

  expect(await onReady.mock.lastCall[0].takePhoto()).toBe('file:///photo.jpg');
});

it('reports why the camera did not start', () => {
  const onError = jest.fn();
  render(<CameraPreview isTorchOn={false} onReady={jest.fn()} onError={onError} />);

  fireEvent(screen.UNSAFE_getByType(CameraView), 'mountError', { message: 'Camera in use' });

  expect(onError).toHaveBeenCalledWith('Camera in use');
});
