import type {PropsWithChildren} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';

export const safeAreaInsets = {top: 47, right: 0, bottom: 34, left: 0};

const frame = {x: 0, y: 0, width: 390, height: 844};

/** Supplies the metrics that a phone reports; a SafeAreaProvider inside inherits them. */
export function FakeSafeArea({children}: PropsWithChildren) {
  return (
    <SafeAreaProvider initialMetrics={{frame, insets: safeAreaInsets}}>{children}</SafeAreaProvider>
  );
}
