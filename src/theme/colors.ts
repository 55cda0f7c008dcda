/** Colors drawn over covers and filled controls, which look the same in both color schemes. */
const fixedColors = {
  onPrimary: '#FFFFFF',
  scrim: '#000000',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  floatingSurface: 'rgba(11, 14, 20, 0.85)',
  transparent: 'transparent',
};

export const darkColors = {
  ...fixedColors,
  background: '#0B0E14',
  surface: '#171A21',
  surfaceRaised: '#21252E',
  border: 'rgba(255, 255, 255, 0.09)',
  hover: 'rgba(255, 255, 255, 0.05)',
  text: '#F0F2F5',
  textSecondary: '#A3AAB8',
  primary: '#3A68DB',
  accent: '#8AABFF',
  accentBorder: 'rgba(138, 171, 255, 0.45)',
  success: '#5FD08A',
  warning: '#F2B84B',
  danger: '#FF8A70',
  highlight: '#F2B84B',
};

export type ColorTokens = typeof darkColors;

export const lightColors: ColorTokens = {
  ...fixedColors,
  background: '#F2F3F7',
  surface: '#FFFFFF',
  surfaceRaised: '#E9EBF1',
  border: 'rgba(0, 0, 0, 0.09)',
  hover: 'rgba(0, 0, 0, 0.03)',
  text: '#111827',
  textSecondary: '#565E6E',
  primary: '#2F5FCC',
  accent: '#2853BD',
  accentBorder: 'rgba(40, 83, 189, 0.45)',
  success: '#17683A',
  warning: '#855000',
  danger: '#A8341A',
  highlight: '#C27A00',
};

/** Translucent backgrounds for text of the same tone. */
export const darkFills = {
  secondary: '#A3AAB824',
  accent: '#8AABFF24',
  success: '#5FD08A24',
  warning: '#F2B84B24',
  danger: '#FF8A7024',
};

// Tints of bright hues, because a tint of the light theme's dark text colors looks gray.
export const lightFills: typeof darkFills = {
  secondary: '#565E6E1A',
  accent: '#5C8AFF29',
  success: '#3DCB7633',
  warning: '#FFB81F3D',
  danger: '#FF6A4A29',
};
