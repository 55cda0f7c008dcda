import {createContext} from 'react';
import type {ViewInstance} from 'react-native';

/** Scrolls the enclosing FormScreen to `field`. Null outside a FormScreen. */
export const ScrollToFieldContext = createContext<((field: ViewInstance) => void) | null>(null);
