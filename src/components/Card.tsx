import {StyleSheet, View, type ViewProps} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {radius} from '../theme/tokens';
import {Touchable} from './Touchable';

export const CARD_PADDING = 14;

interface Props extends Pick<ViewProps, 'role' | 'aria-label' | 'style' | 'children'> {
  /** Makes the whole card one button, which must not contain another control. */
  onPress?: () => void;
}

export function Card({onPress, style, ...viewProps}: Props) {
  const styles = useStyles();

  if (onPress) {
    return <Touchable {...viewProps} onPress={() => onPress()} style={[styles.card, style]} />;
  }
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    card: {
      padding: CARD_PADDING,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  }),
);
