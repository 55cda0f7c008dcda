import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {FillTone} from '../theme/themes';
import {radius, spacing} from '../theme/tokens';
import {useAppTheme} from '../theme/useAppTheme';
import {Icon} from './Icon';
import {Text} from './Text';

export interface BadgeProps {
  label: string;
  tone?: FillTone;
  icon?: string;
  style?: StyleProp<ViewStyle>;
}

export function Badge({label, tone = 'secondary', icon, style}: BadgeProps) {
  const {fills} = useAppTheme();

  return (
    <View style={[styles.badge, {backgroundColor: fills[tone]}, style]}>
      {icon ? <Icon path={icon} size={13} tone={tone} /> : null}
      <Text variant="badge" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
  label: {flexShrink: 1},
});
