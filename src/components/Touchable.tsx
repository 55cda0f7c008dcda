import {useState, type ReactNode, type Ref} from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewInstance,
  type ViewStyle,
} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  ref?: Ref<ViewInstance>;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/**
 * The base of every control; its role defaults to `button`. It fades while pressed. On hover it is
 * tinted if `style` has a borderRadius, and fades slightly otherwise.
 */
export function Touchable({style, children, ...pressableProps}: TouchableProps) {
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);
  const borderRadius = StyleSheet.flatten(style)?.borderRadius;
  const hasRadius = borderRadius !== undefined;

  return (
    <Pressable
      role="button"
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      {...pressableProps}
      style={({pressed}) => [
        isHovered && !hasRadius && styles.hovered,
        style,
        pressed && styles.pressed,
      ]}
    >
      {children}
      {isHovered && hasRadius && <View style={[styles.hoverTint, {borderRadius}]} />}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    pressed: {opacity: 0.65},
    hovered: {opacity: 0.82},
    hoverTint: {
      position: 'absolute',
      inset: 0,
      backgroundColor: colors.hover,
      pointerEvents: 'none',
    },
  }),
);
