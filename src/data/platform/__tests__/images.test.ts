import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { images } from '../images';
import { CACHE_FILE_BYTES, writeCacheFile } from './writeCacheFile';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

async function encodeImage(width, height) {
  const outputFile = writeCacheFile('output.jpg');
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ width, height, saveAsync: async () => ({ uri: outputFile.uri }), release: jest.fn() }),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  const bytes = await images.encodeJpeg('file:///photo.heic', { maxDimension: 1600, quality: 0.7 });
  return { bytes, context, outputFile };
}

it.each([
  [4000, 3000, { width: 1600 }],
  [3000, 4000, { height: 1600 }],
])('bounds the longer side of a %i by %i image', async (width, height, expectedSize) => {
  expect((await encodeImage(width, height)).context.resize).toHaveBeenCalledWith(expectedSize);
});

it('does not enlarge a small image', async () => {
  expect((await encodeImage(800, 600)).context.resize).not.toHaveBeenCalled();
});

it('returns the JPEG and deletes its file', async () => {
  const { bytes, outputFile } = await encodeImage(800, 600);

  expect(bytes).toEqual(CACHE_FILE_BYTES);
  expect(outputFile.exists).toBe(false);
});

it('resolves to undefined when the picker is cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await images.pickImage()).toBeUndefined();
});

it('ignores a second deletion of an image', async () => {
  const { uri } = writeCacheFile('photo.jpg');
  await images.deleteImage(uri);

  await expect(images.deleteImage(uri)).resolves.toBeUndefined();
});
