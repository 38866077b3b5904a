import type { Images, JpegOptions } from '../../src/domain/platform/media';
import { SAMPLE_JPEG } from './sampleJpeg';

type JpegEncoder = (bytes: Uint8Array, options: JpegOptions) => Uint8Array;

export interface FakeImages extends Images {
  /** Creates a temporary image as the camera does, and resolves to its URI. */
  takePhoto(): Promise<string>;
  setCameraImage(bytes: Uint8Array): void;
  /** With undefined, the user cancels the picker. */
  setPickedImage(bytes: Uint8Array | undefined): void;
  /** The default encoder returns the image's bytes unchanged. */
  setEncoder(encoder: JpegEncoder): void;
  /** Returns the URIs of the temporary images that were not deleted. */
  listTemporaryUris(): string[];
}

export function createFakeImages(): FakeImages {
  const bytesByUri = new Map<string, Uint8Array>();
  let imageCount = 0;
  let cameraImage = SAMPLE_JPEG;
  let pickedImage: Uint8Array | undefined = SAMPLE_JPEG;
  let encodeBytes: JpegEncoder = (bytes) => bytes;

  function createTemporaryImage(bytes: Uint8Array): string {
    imageCount += 1;
    const uri = `file:///cache/image-${imageCount}.jpg`;
    bytesByUri.set(uri, bytes);
    return uri;
  }

  return {
    pickImage: async () => pickedImage && createTemporaryImage(pickedImage),
    async encodeJpeg(uri, options) {
      const bytes = bytesByUri.get(uri);
      if (!bytes) throw new Error(`No image exists at uri ${uri}`);
      return encodeBytes(bytes, options);
    },
    async deleteImage(uri) {
      bytesByUri.delete(uri);
    },
    takePhoto: async () => createTemporaryImage(cameraImage),
    setCameraImage(bytes) {
      cameraImage = bytes;
    },
    setPickedImage(bytes) {
      pickedImage = bytes;
    },
    setEncoder(encoder) {
      encodeBytes = encoder;
    },
    listTemporaryUris: () => [...bytesByUri.keys()],
  };
}
