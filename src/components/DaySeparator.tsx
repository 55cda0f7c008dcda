import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {Divider} from 'react-native-paper';
import {spacing} from '../theme/tokens';
import {Text} from './Text';

interface Props {
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function DaySeparator({label, style}: Props) {
  return (
    <View style={[styles.separator, style]}>
      <Divider bold style={styles.line} />
      <Text role="heading" aria-level={2} variant="overline" align="center" style={styles.label}>
        {label}
      </Text>
      <Divider bold style={styles.line} />
    </View>
  );
}

const styles = StyleSheet.create({
  separator: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.xs},
  line: {flex: 1},
  label: {flexShrink: 1},
});
