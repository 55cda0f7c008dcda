import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {mdiClose} from '../theme/icons.generated';
import {radius, sizes, spacing} from '../theme/tokens';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: string;
  trailingIcon?: string;
  isSelected?: boolean;
  /** An applied value: it looks selected, shows a cross, and `onPress` removes it. */
  isRemovable?: boolean;
  isStruckThrough?: boolean;
  /** Defaults to `checkbox` when `isSelected` is passed, and to `button` otherwise. */
  role?: 'button' | 'checkbox' | 'radio';
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  isRemovable = false,
  trailingIcon = isRemovable ? mdiClose : undefined,
  isStruckThrough = false,
  role = isSelected === undefined || isRemovable ? 'button' : 'checkbox',
}: Props) {
  const {t} = useTranslation('components');
  const styles = useStyles();
  const isHighlighted = isSelected || isRemovable;
  const tone = isHighlighted ? 'accent' : 'secondary';

  return (
    <Touchable
      role={role}
      aria-label={isRemovable ? t('remove', {label}) : label}
      aria-checked={role === 'button' ? undefined : isHighlighted}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View
        style={[styles.chip, isHighlighted && styles.selected, isStruckThrough && styles.unfilled]}
      >
        {icon ? <Icon path={icon} size={16} tone={tone} /> : null}
        <Text
          variant="control"
          tone={tone}
          style={[styles.label, isStruckThrough && styles.struckThrough]}
        >
          {label}
        </Text>
        {trailingIcon ? <Icon path={trailingIcon} size={16} tone={tone} /> : null}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors, fills}) =>
  StyleSheet.create({
    touchTarget: {maxWidth: '100%', paddingVertical: (sizes.touchTarget - sizes.chip) / 2},
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minWidth: sizes.touchTarget,
      minHeight: sizes.chip,
      paddingHorizontal: 14,
      paddingVertical: spacing.xs,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: {borderColor: colors.accentBorder, backgroundColor: fills.accent},
    unfilled: {backgroundColor: colors.transparent},
    label: {flexShrink: 1},
    struckThrough: {textDecorationLine: 'line-through'},
  }),
);
