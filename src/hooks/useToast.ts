import { createContext, useContext } from 'react';

export interface Toast {
  message: string;
  isError?: boolean;
  /** Runs at most once. If it fails, the error replaces the toast. */
  action?: { label: string; onPress(): unknown };
}

export const ToastContext = createContext<((toast: Toast) => void) | undefined>(undefined);

/** Returns `showToast`. A new toast replaces the current one, and outlives the screen that showed it. */
export function useToast(): (toast: Toast) => void {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast was called outside ToastProvider');
  return showToast;
}
