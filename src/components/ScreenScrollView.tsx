import type {Ref} from 'react';
import {ScrollView, StyleSheet, type ScrollViewInstance, type ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../theme/tokens';
import {useContentStyle} from './useContentStyle';

interface Props extends ScrollViewProps {
  ref?: Ref<ScrollViewInstance>;
}

/** The scrolling content column of a Screen, with a gap between its children. */
export function ScreenScrollView({contentContainerStyle, ...scrollViewProps}: Props) {
  const contentStyle = useContentStyle();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[contentStyle, styles.content, {paddingBottom}, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs},
});
