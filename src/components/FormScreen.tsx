import {useRef, type ReactNode, type RefObject} from 'react';
import {StyleSheet, type ScrollViewInstance, type ViewInstance} from 'react-native';
import {spacing, type ContentWidth} from '../theme/tokens';
import {KeyboardAvoidingArea} from './KeyboardAvoidingArea';
import {Screen} from './Screen';
import {ScreenScrollView} from './ScreenScrollView';
import {ScrollToFieldContext} from './scrollToFieldContext';

// Leaves the label above a field visible.
const FIELD_SCROLL_MARGIN = 48;

interface Props {
  /** A ScreenHeader. */
  header: ReactNode;
  /** An ActionBar. It stays above the keyboard. */
  footer?: ReactNode;
  width?: ContentWidth;
  scrollViewRef?: RefObject<ScrollViewInstance | null>;
  children: ReactNode;
}

export function FormScreen({header, footer, width = 'narrow', scrollViewRef, children}: Props) {
  const defaultRef = useRef<ScrollViewInstance>(null);
  const activeRef = scrollViewRef ?? defaultRef;

  function scrollToField(field: ViewInstance) {
    const contentView = activeRef.current?.getInnerViewRef();
    if (contentView) {
      field.measureLayout(contentView, (_x, y) =>
        activeRef.current?.scrollTo({y: y - FIELD_SCROLL_MARGIN, animated: false}),
      );
    }
  }

  return (
    <Screen width={width}>
      {header}
      <KeyboardAvoidingArea>
        <ScreenScrollView ref={activeRef} contentContainerStyle={styles.fields}>
          <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
        </ScreenScrollView>
        {footer}
      </KeyboardAvoidingArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: {gap: spacing.lg},
});
