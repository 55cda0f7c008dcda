import {ScrollView, StyleSheet, View, type ViewProps} from 'react-native';
import {spacing} from '../theme/tokens';
import {useIsDesktop} from '../theme/useIsDesktop';

interface Props extends Pick<ViewProps, 'role' | 'aria-label' | 'style' | 'children'> {
  /**
   * Scrolls on one line, through the screen padding of its parent, instead of wrapping. On desktop
   * the row always wraps, because a mouse wheel does not scroll horizontally.
   */
  isScrollable?: boolean;
}

export function ChipRow({isScrollable = false, style, ...viewProps}: Props) {
  const isDesktop = useIsDesktop();

  if (!isScrollable || isDesktop) {
    return <View {...viewProps} style={[styles.wrappingRow, style]} />;
  }
  return (
    <ScrollView
      {...viewProps}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, style]}
      contentContainerStyle={styles.scrollContent}
    />
  );
}

const styles = StyleSheet.create({
  wrappingRow: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: 2},
  scrollView: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen},
  scrollContent: {gap: spacing.sm, paddingHorizontal: spacing.screen},
});
