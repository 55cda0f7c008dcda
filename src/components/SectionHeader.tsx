import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {spacing} from '../theme/tokens';
import {Button, type Action} from './Button';
import {Text} from './Text';

interface Props {
  title: string;
  /** `overline` is the small heading above a group of settings. */
  variant?: 'cardTitle' | 'overline';
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({title, variant = 'cardTitle', action, style}: Props) {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" aria-level={2} variant={variant} style={styles.title}>
        {title}
      </Text>
      {action && <Button {...action} variant="link" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.xs},
  title: {flex: 1},
  // The touch target overflows the row, so that headers with and without an action are equally tall.
  action: {maxWidth: '50%', marginVertical: -spacing.md},
});
