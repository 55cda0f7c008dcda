import type {ReactNode, Ref} from 'react';
import {StyleSheet, type ScrollViewInstance} from 'react-native';
import {spacing, type ContentWidth} from '../theme/tokens';
import {KeyboardAvoidingArea} from './KeyboardAvoidingArea';
import {Screen} from './Screen';
import {ScreenScrollView} from './ScreenScrollView';

interface Props {
  /** A ScreenHeader. */
  header: ReactNode;
  /** An ActionBar. It stays above the keyboard. */
  footer?: ReactNode;
  width?: ContentWidth;
  scrollViewRef?: Ref<ScrollViewInstance>;
  children: ReactNode;
}

export function FormScreen({header, footer, width = 'narrow', scrollViewRef, children}: Props) {
  return (
    <Screen width={width}>
      {header}
      <KeyboardAvoidingArea>
        <ScreenScrollView ref={scrollViewRef} contentContainerStyle={styles.fields}>
          {children}
        </ScreenScrollView>
        {footer}
      </KeyboardAvoidingArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: {gap: spacing.lg},
});
