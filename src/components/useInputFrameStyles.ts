import {StyleSheet} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {radius, sizes, spacing} from '../theme/tokens';

export const INPUT_PADDING = 14;

/** The bordered box shared by every control that looks like an input. */
export const useInputFrameStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.input,
      paddingHorizontal: INPUT_PADDING,
      borderRadius: radius.input,
      borderWidth: 1,
      borderColor: colors.border,
      outlineColor: colors.accent,
      backgroundColor: colors.surface,
    },
    // An outline thickens the border without moving the content.
    focused: {borderColor: colors.accent, outlineStyle: 'solid', outlineWidth: 1},
    invalid: {borderColor: colors.danger, outlineColor: colors.danger},
  }),
);
