import {configureFonts, type MD3Theme} from 'react-native-paper';
import {darkColors, darkFills, lightColors, lightFills, type ColorTokens} from './colors';
import {fontFamilies, typography} from './typography';

function mapToMaterialRoles(colors: ColorTokens): MD3Theme['colors'] {
  return {
    ...colors,
    primaryContainer: colors.surfaceRaised,
    onPrimaryContainer: colors.accent,
    secondary: colors.accent,
    onSecondary: colors.background,
    secondaryContainer: colors.surfaceRaised,
    onSecondaryContainer: colors.text,
    tertiary: colors.success,
    onTertiary: colors.background,
    tertiaryContainer: colors.surfaceRaised,
    onTertiaryContainer: colors.success,
    surfaceDisabled: colors.border,
    onSurfaceDisabled: colors.textSecondary,
    surfaceVariant: colors.surfaceRaised,
    onBackground: colors.text,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    outline: colors.textSecondary,
    outlineVariant: colors.border,
    error: colors.danger,
    onError: colors.background,
    errorContainer: colors.surfaceRaised,
    onErrorContainer: colors.danger,
    shadow: colors.scrim,
    inverseSurface: colors.text,
    inverseOnSurface: colors.background,
    inversePrimary: colors.background,
    elevation: {
      level0: colors.transparent,
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surfaceRaised,
      level4: colors.surfaceRaised,
      level5: colors.surfaceRaised,
    },
  };
}

// PaperProvider adds the remaining Material defaults. Importing MD3DarkTheme or MD3LightTheme
// instead would bundle all of Paper, because its Babel plugin has no mapping for them.
function createTheme(colorScheme: 'dark' | 'light') {
  const isDark = colorScheme === 'dark';
  const colors = isDark ? darkColors : lightColors;

  return {
    dark: isDark,
    fonts: {...configureFonts({config: {fontFamily: fontFamilies.medium}}), ...typography},
    colors: {...colors, ...mapToMaterialRoles(colors)},
    /** Text and icon colors by `tone` prop. */
    tones: {
      default: colors.text,
      secondary: colors.textSecondary,
      accent: colors.accent,
      success: colors.success,
      warning: colors.warning,
      danger: colors.danger,
      highlight: colors.highlight,
      onPrimary: colors.onPrimary,
      inverse: colors.background,
    },
    fills: isDark ? darkFills : lightFills,
  };
}

export const darkTheme = createTheme('dark');
export const lightTheme = createTheme('light');

export type AppTheme = typeof darkTheme;
export type Tone = keyof AppTheme['tones'];
export type FillTone = keyof AppTheme['fills'];
