import {Platform} from 'react-native';

// A browser shows the fallback while the font file loads; a phone accepts only one family name.
const FALLBACK = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

/** One family per weight: Android ignores a bundled font that is combined with a bold fontWeight. */
export const fontFamilies = {
  medium: `PlusJakartaSans-Medium${FALLBACK}`,
  bold: `PlusJakartaSans-Bold${FALLBACK}`,
  extraBold: `PlusJakartaSans-ExtraBold${FALLBACK}`,
};

const {medium, bold, extraBold} = fontFamilies;

export const typography = {
  screenTitle: {fontFamily: extraBold, fontSize: 32, lineHeight: 40, letterSpacing: -0.8},
  detailTitle: {fontFamily: extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5},
  sheetTitle: {fontFamily: extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3},
  header: {fontFamily: extraBold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2},
  cardTitle: {fontFamily: extraBold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: medium, fontSize: 15, lineHeight: 22},
  bodyStrong: {fontFamily: bold, fontSize: 15, lineHeight: 20},
  control: {fontFamily: bold, fontSize: 14, lineHeight: 18},
  secondary: {fontFamily: medium, fontSize: 13, lineHeight: 18},
  label: {fontFamily: bold, fontSize: 13, lineHeight: 18},
  badge: {fontFamily: bold, fontSize: 12, lineHeight: 16},
  overline: {
    fontFamily: extraBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof typography;
