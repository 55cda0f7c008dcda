import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import type {Tone} from '../theme/themes';
import {radius, sizes, spacing} from '../theme/tokens';
import {Icon} from './Icon';
import {Spinner} from './Spinner';
import {Text} from './Text';
import {Touchable} from './Touchable';

const LABEL_TONES = {
  primary: 'onPrimary',
  secondary: 'default',
  danger: 'danger',
  link: 'accent',
} as const;

/** A button that another component renders, such as the action of a banner. */
export interface Action {
  label: string;
  onPress: () => void;
}

export interface ButtonProps extends Action {
  variant?: keyof typeof LABEL_TONES;
  /** Overrides the label color of `variant`. */
  tone?: Tone;
  icon?: string;
  iconTone?: Tone;
  trailingIcon?: string;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Looks disabled but stays pressable, so that `onPress` can explain why. */
  isDimmed?: boolean;
  maxFontSizeMultiplier?: number;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  tone = LABEL_TONES[variant],
  icon,
  iconTone = tone,
  trailingIcon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  isDimmed = false,
  maxFontSizeMultiplier,
  'aria-label': accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const isSmall = isCompact || variant === 'link';
  const iconSize = isSmall ? 18 : 20;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isSmall && styles.small,
        styles[variant],
        (isDisabled || isDimmed) && styles.dimmed,
        style,
      ]}
    >
      {isLoading && <Spinner tone={tone} />}
      {icon && !isLoading ? <Icon path={icon} size={iconSize} tone={iconTone} /> : null}
      <Text
        variant={isSmall ? 'control' : 'cardTitle'}
        tone={tone}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon ? <Icon path={trailingIcon} size={iconSize} tone={tone} /> : null}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors, fills}) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      minWidth: sizes.touchTarget,
      maxWidth: '100%',
      minHeight: sizes.button,
      paddingHorizontal: spacing.screen,
      paddingVertical: spacing.sm,
    },
    small: {minHeight: sizes.touchTarget, gap: 6, paddingHorizontal: 14},
    primary: {borderRadius: radius.button, backgroundColor: colors.primary},
    secondary: {
      borderRadius: radius.button,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    danger: {borderRadius: radius.button, backgroundColor: fills.danger},
    link: {paddingHorizontal: 0},
    dimmed: {opacity: 0.5},
    label: {flexShrink: 1},
  }),
);
