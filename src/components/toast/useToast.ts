import { createContext, useContext } from 'react';

/** How long an action such as Undo stays available. */
export const TOAST_WITH_ACTION_DURATION_MS = 6_000;

export interface ToastOptions {
  message: string;
  isError?: boolean;
  /** `top` is below the screen's header. The default, `bottom`, is above the tab bar. */
  position?: 'top' | 'bottom';
  action?: { label: string; onPress: () => void };
}

export const ToastContext = createContext<((toast: ToastOptions) => void) | null>(null);

/** Returns a function that shows a toast, replacing the current one. */
export function useToast(): (toast: ToastOptions) => void {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast was called outside ToastProvider');
  }
  return showToast;
}
