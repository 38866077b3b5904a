// Properties of the native views that an entry point hands in as components.

export interface CameraHandle {
  /** Resolves to the URI of a temporary image. */
  takePhoto(): Promise<string>;
}

/** The view fills its parent. */
export interface CameraPreviewProps {
  isTorchOn: boolean;
  onReady(camera: CameraHandle): void;
  onError(message: string): void;
}

/** Mounted inside a sheet while a date is being chosen: an inline calendar on iOS, the system dialog on Android. */
export interface DatePickerProps {
  date: string;
  locale: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onSelect(date: string): void;
  onDismiss(): void;
}
