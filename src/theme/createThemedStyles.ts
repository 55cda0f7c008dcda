import {darkTheme, lightTheme, type AppTheme} from './themes';
import {useAppTheme} from './useAppTheme';

/**
 * Builds a style sheet once per color scheme and returns the hook that selects the current one.
 *
 * @example
 * const useStyles = createThemedStyles(({colors}) =>
 *   StyleSheet.create({card: {backgroundColor: colors.surface}}),
 * );
 */
export function createThemedStyles<Styles>(createStyles: (theme: AppTheme) => Styles) {
  const darkStyles = createStyles(darkTheme);
  const lightStyles = createStyles(lightTheme);

  return function useStyles(): Styles {
    return useAppTheme().dark ? darkStyles : lightStyles;
  };
}
