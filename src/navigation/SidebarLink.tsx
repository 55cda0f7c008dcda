import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Icon} from '../components/Icon';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {createThemedStyles} from '../theme/createThemedStyles';
import {radius, sizes, spacing} from '../theme/tokens';

interface Props {
  label: string;
  icon: string;
  isSelected: boolean;
  onPress: () => void;
  badge?: ReactNode;
}

export function SidebarLink({label, icon, isSelected, onPress, badge}: Props) {
  const styles = useStyles();
  const tone = isSelected ? 'accent' : 'secondary';

  return (
    <Touchable
      aria-current={isSelected ? 'page' : undefined}
      onPress={onPress}
      style={[styles.link, isSelected && styles.selected]}
    >
      <Icon path={icon} tone={tone} />
      <Text variant="bodyStrong" tone={tone} style={styles.label}>
        {label}
      </Text>
      {badge}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({fills}) =>
  StyleSheet.create({
    link: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.touchTarget,
      paddingHorizontal: 14,
      borderRadius: radius.thumbnail,
    },
    selected: {backgroundColor: fills.accent},
    label: {flex: 1},
  }),
);
