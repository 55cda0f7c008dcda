import type {Theme} from '@react-navigation/native';
import {createThemedStyles} from './createThemedStyles';
import {fontFamilies} from './typography';

/** Returns the `theme` prop of NavigationContainer. */
export const useNavigationTheme = createThemedStyles<Theme>(({dark, colors}) => ({
  dark,
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.border,
    notification: colors.primary,
  },
  fonts: {
    regular: {fontFamily: fontFamilies.medium, fontWeight: 'normal'},
    medium: {fontFamily: fontFamilies.bold, fontWeight: 'normal'},
    bold: {fontFamily: fontFamilies.bold, fontWeight: 'normal'},
    heavy: {fontFamily: fontFamilies.extraBold, fontWeight: 'normal'},
  },
}));
