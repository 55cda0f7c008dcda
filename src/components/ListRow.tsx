import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {mdiChevronRight} from '../theme/icons.generated';
import type {FillTone} from '../theme/themes';
import {radius, sizes, spacing} from '../theme/tokens';
import {CARD_PADDING} from './Card';
import {Icon} from './Icon';
import {IconTile} from './IconTile';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-expanded' | 'disabled'
> {
  title: string;
  subtitle?: string;
  /** Drawn in an IconTile. */
  icon?: string;
  iconTone?: FillTone;
  /** An avatar or a thumbnail, in place of `icon`. */
  leading?: ReactNode;
  /** May contain controls only in a row without `onPress`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDanger?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconTone,
  leading,
  trailing,
  hasChevron = false,
  isDanger = false,
  onPress,
  ...touchableProps
}: Props) {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={isDanger ? 'danger' : iconTone} /> : leading}
      <View style={styles.text}>
        <Text variant="bodyStrong" tone={isDanger ? 'danger' : 'default'}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
      {trailing}
      {hasChevron && <Icon path={mdiChevronRight} size={20} tone="secondary" />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable {...touchableProps} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  text: {flex: 1},
});
