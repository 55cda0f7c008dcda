import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {sizes} from '../../../theme/tokens';
import {useIsDesktop} from '../../../theme/useIsDesktop';
import type {AppliedFilter} from '../useAppliedFilters';
import type {SearchState} from '../useSearchState';

// The row wraps to keep "Clear filters" in view, and the limit leaves room for the results.
const MAX_PHONE_CHIP_COUNT = 4;

export interface AppliedFilterChipsProps {
  search: SearchState;
  appliedFilters: AppliedFilter[];
  onOpenFilters: () => void;
}

export function AppliedFilterChips({
  search,
  appliedFilters,
  onOpenFilters,
}: AppliedFilterChipsProps) {
  const {t} = useTranslation('search');
  const isTruncated = !useIsDesktop() && appliedFilters.length > MAX_PHONE_CHIP_COUNT;
  const shownFilters = isTruncated
    ? appliedFilters.slice(0, MAX_PHONE_CHIP_COUNT - 1)
    : appliedFilters;

  return (
    <ChipRow role="group" aria-label={t('filters')} style={styles.row}>
      {shownFilters.map(({key, label, icon, removal}) => (
        <Chip
          key={key}
          isRemovable
          label={label}
          icon={icon}
          onPress={() => search.changeFilters(removal)}
        />
      ))}
      {isTruncated && (
        <Chip
          label={t('moreFilters', {total: appliedFilters.length - shownFilters.length})}
          onPress={onOpenFilters}
        />
      )}
      <Chip label={t('clearFilters')} onPress={search.clearFilters} />
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  // The touch targets of the chips extend into the gaps around the row.
  row: {marginVertical: (sizes.chip - sizes.touchTarget) / 2},
});
