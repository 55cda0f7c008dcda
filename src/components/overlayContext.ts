import {createContext} from 'react';
import type {ToastOptions} from './useToast';

/** An open sheet or dialog. */
export interface Layer {
  id: string;
  isInPortal: boolean;
}

interface OverlayState {
  /** Returns the function that removes the layer. */
  addLayer: (layer: Layer) => () => void;
  topLayerId?: string;
  toast?: ToastOptions;
  hideToast: () => void;
}

export const OverlayContext = createContext<OverlayState>({
  addLayer: () => {
    throw new Error('A sheet or dialog must be rendered inside OverlayProvider');
  },
  hideToast: () => {},
});
