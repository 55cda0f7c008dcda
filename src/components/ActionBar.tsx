import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../theme/tokens';
import {ScreenContent} from './ScreenContent';

const MIN_MAIN_ACTION_WIDTH = 140;

interface Props {
  /** Shown before the main action at its own width, such as a Back button or a price. */
  leading?: ReactNode;
  /** The main action. It fills the remaining width, or its own line when too little remains. */
  children: ReactNode;
}

/** The fixed bar that ends a screen. */
export function ActionBar({leading, children}: Props) {
  const paddingBottom = useSafeAreaInsets().bottom;
  const flexBasis = MIN_MAIN_ACTION_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={{paddingBottom}}>
      <Divider bold />
      <ScreenContent style={styles.row}>
        {leading}
        <View style={[styles.mainAction, {flexBasis}]}>{children}</View>
      </ScreenContent>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  mainAction: {flexGrow: 1, flexShrink: 1, gap: spacing.sm},
});
