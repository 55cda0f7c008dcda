import {createContext, useContext, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../theme/createThemedStyles';
import type {ContentWidth} from '../theme/tokens';
import {ContentWidthContext} from './useContentStyle';

/** An element that every screen shows under the status bar, such as the offline bar. */
export const ScreenNoticeContext = createContext<ReactNode>(null);

interface Props {
  /** The column width of the headers, ScreenContent, ScreenScrollView and ActionBar inside. */
  width?: ContentWidth;
  children: ReactNode;
}

/** The bottom inset is left to the tab bar, ActionBar or scroll view that ends the screen. */
export function Screen({width = 'wide', children}: Props) {
  const styles = useStyles();
  const {top, left, right} = useSafeAreaInsets();
  const notice = useContext(ScreenNoticeContext);

  return (
    <View style={[styles.screen, {paddingTop: top, paddingLeft: left, paddingRight: right}]}>
      {notice}
      <ContentWidthContext value={width}>{children}</ContentWidthContext>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.background},
  }),
);
