import {StyleSheet} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import type {Tone} from '../theme/themes';
import {radius, sizes} from '../theme/tokens';
import {Icon} from './Icon';
import {Spinner} from './Spinner';
import {Touchable, type TouchableProps} from './Touchable';

export interface IconButtonProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'style'
> {
  icon: string;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  /** `square` matches the height of a Button; `floating` is for use over a cover. */
  variant?: 'round' | 'square' | 'floating' | 'plain';
  tone?: Tone;
  isLoading?: boolean;
  /** Looks disabled but stays pressable, so that `onPress` can explain why. */
  isDimmed?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'round',
  tone = variant === 'floating' ? 'onPrimary' : 'default',
  isLoading = false,
  isDimmed = false,
  style,
  ...accessibilityProps
}: IconButtonProps) {
  const styles = useStyles();

  return (
    <Touchable
      {...accessibilityProps}
      aria-label={label}
      disabled={isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDimmed && styles.dimmed, style]}
    >
      {isLoading ? <Spinner tone={tone} /> : <Icon path={icon} tone={tone} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    round: {borderWidth: 1},
    square: {
      width: sizes.button,
      height: sizes.button,
      borderRadius: radius.button,
      borderWidth: 1,
    },
    floating: {backgroundColor: colors.floatingSurface},
    plain: {backgroundColor: colors.transparent},
    dimmed: {opacity: 0.5},
  }),
);
