import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { Images } from '../../domain/platform/media';
import { consumeTemporaryFile, deleteTemporaryFile } from './temporaryFiles';

/** The manipulator applies the EXIF orientation as it loads. The caller releases the result. */
async function loadImage(uri: string, maxDimension: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= maxDimension) return original;
    const size = width >= height ? { width: maxDimension } : { height: maxDimension };
    return await context
      .resize(size)
      .renderAsync()
      .finally(() => original.release());
  } finally {
    context.release();
  }
}

export const images: Images = {
  // The system picker needs no media permission.
  async pickImage() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    return assets?.[0]?.uri;
  },

  async encodeJpeg(uri, { maxDimension, quality }) {
    const image = await loadImage(uri, maxDimension);
    try {
      const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      return await consumeTemporaryFile(result.uri);
    } finally {
      image.release();
    }
  },

  deleteImage: async (uri) => deleteTemporaryFile(uri),
};
