import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface ToastOptions {
  message: string;
  /** Defaults to `success`. */
  kind?: 'success' | 'error' | 'info';
}

type ShowToast = (options: ToastOptions) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** The returned function is stable across renders. A new toast replaces the visible one. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
