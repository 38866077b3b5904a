import { type ComponentType, createContext, useContext } from 'react';

import type { CameraPreviewProps, DatePickerProps } from '../domain/platform/views';

export interface NativeViews {
  CameraPreview: ComponentType<CameraPreviewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

export const NativeViewsContext = createContext<NativeViews | undefined>(undefined);

export function useNativeViews(): NativeViews {
  const views = useContext(NativeViewsContext);
  if (!views) throw new Error('useNativeViews was called outside NativeViewsContext');
  return views;
}
