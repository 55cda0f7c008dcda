import {createContext, useContext} from 'react';
import type {Action} from './Button';

export interface ToastOptions {
  message: string;
  icon?: string;
  action?: Action;
}

export const ToastContext = createContext<((options: ToastOptions) => void) | null>(null);

/** Returns `showToast`, whose identity is stable. A new toast replaces the current one. */
export function useToast() {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast must be called inside OverlayProvider');
  }
  return showToast;
}
