import type { Images } from '../../src/domain/platform/media';
import { createCanvasContext } from './canvas';
import { chooseFile, readBlob } from './chooseFile';

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export const browserImages: Images = {
  async pickImage() {
    const file = await chooseFile('image/*');
    return file && URL.createObjectURL(file);
  },

  async encodeJpeg(uri, { maxDimension, quality }) {
    // `createImageBitmap` applies the EXIF orientation.
    const bitmap = await createImageBitmap(await fetchBlob(uri));
    const scale = Math.min(1, maxDimension / Math.max(bitmap.width, bitmap.height));
    const width = Math.round(bitmap.width * scale);
    const height = Math.round(bitmap.height * scale);
    const context = createCanvasContext(width, height, 'white');
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    return readBlob(await fetchBlob(context.canvas.toDataURL('image/jpeg', quality)));
  },

  deleteImage: async (uri) => URL.revokeObjectURL(uri),
};
