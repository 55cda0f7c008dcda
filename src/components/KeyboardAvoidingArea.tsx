import {KeyboardAvoidingView, StyleSheet, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/**
 * Pads on Android too, where an edge-to-edge window is not resized. The keyboard covers the bottom
 * inset that the content already has, so that inset is subtracted.
 */
export function KeyboardAvoidingArea({style, children}: Pick<ViewProps, 'style' | 'children'>) {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.area, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  area: {flex: 1, pointerEvents: 'box-none'},
});
