import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../theme/tokens';
import {useIsDesktop} from '../../../theme/useIsDesktop';

interface Props {
  /** Shown beside `children` on desktop only. */
  aside?: ReactNode;
  children: ReactNode;
}

export function EditorColumns({aside, children}: Props) {
  const isDesktop = useIsDesktop();
  return (
    <View style={styles.columns}>
      <View style={styles.main}>{children}</View>
      {isDesktop && <View style={styles.aside}>{aside}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.desktop},
  main: {flex: 3, gap: spacing.lg},
  aside: {flex: 2},
});
