import type { ReactNode } from 'react';
import { useEffect, useState } from 'react';
import Toast from 'react-native-toast-message';
import { ToastHost } from './ToastHost';
import type { ToastOptions } from './useToast';
import { TOAST_WITH_ACTION_DURATION_MS, ToastContext } from './useToast';

const TOAST_DURATION_MS = 3_500;

export interface ToastProviderProps {
  children: ReactNode;
}

export function ToastProvider({ children }: ToastProviderProps): ReactNode {
  const [toast, setToast] = useState<ToastOptions | null>(null);

  // An effect runs after a sheet that closed in the same event has removed its own host.
  useEffect(() => {
    if (toast) {
      const visibilityTime = toast.action ? TOAST_WITH_ACTION_DURATION_MS : TOAST_DURATION_MS;
      Toast.show({ type: 'notice', position: toast.position, visibilityTime, props: { toast } });
    }
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <ToastHost />
    </ToastContext>
  );
}
