export interface JpegOptions {
  /** Upper bound of the longer side in pixels. An image is never enlarged. */
  maxDimension: number;
  /** From 0 to 1. */
  quality: number;
}

export interface Images {
  /** Resolves to the URI of a temporary copy, or to undefined if the user cancels. */
  pickImage(): Promise<string | undefined>;
  /** Encodes the image at `uri` as an upright JPEG. */
  encodeJpeg(uri: string, options: JpegOptions): Promise<Uint8Array>;
  /** Deletes a temporary image that the camera or `pickImage` produced. */
  deleteImage(uri: string): Promise<void>;
}

export interface Recorder {
  startRecording(): Promise<void>;
  /** Returns the input level, from 0 to 1. */
  getLevel(): number;
  /** Resolves to the AAC audio in an m4a container, and deletes the recorder's temporary file. */
  stopRecording(): Promise<Uint8Array>;
  /** Resolves when the audio at `uri` ends, or when `signal` stops it. */
  playRecording(uri: string, signal: AbortSignal): Promise<void>;
}
