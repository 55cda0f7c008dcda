import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {mdiTuneVariant} from '../../../theme/icons.generated';
import {sizes, spacing} from '../../../theme/tokens';
import {useIsDesktop} from '../../../theme/useIsDesktop';

export function FilterButton({count, onPress}: {count: number; onPress: () => void}) {
  const {t} = useTranslation('search');
  const isDesktop = useIsDesktop();
  const label = count > 0 ? t('appliedFilters', {total: count}) : t('filters');

  if (count === 0 && !isDesktop) {
    return (
      <IconButton
        variant="square"
        icon={mdiTuneVariant}
        label={label}
        onPress={onPress}
        style={styles.iconButton}
      />
    );
  }
  return (
    <Button
      isCompact
      variant={count > 0 ? 'primary' : 'secondary'}
      icon={mdiTuneVariant}
      label={isDesktop ? label : String(count)}
      aria-label={label}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  iconButton: {width: sizes.input + spacing.sm, height: sizes.input},
  button: {
    minWidth: sizes.input + spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
  },
});
