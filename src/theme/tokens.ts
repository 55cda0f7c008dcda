export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  screen: 20,
  xl: 24,
  xxl: 32,
  desktop: 40,
} as const;

export const radius = {
  badge: 8,
  thumbnail: 12,
  input: 14,
  card: 16,
  button: 16,
  sheet: 26,
  pill: 999,
} as const;

export const sizes = {
  chip: 38,
  touchTarget: 44,
  input: 50,
  button: 52,
  thumbnail: 96,
  dialog: 520,
} as const;

/** Maximum width of a screen's content column, including its padding. */
export const contentWidths = {narrow: 640, regular: 840, wide: 1240} as const;

export type ContentWidth = keyof typeof contentWidths;
