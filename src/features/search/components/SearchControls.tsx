import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {ScreenContent} from '../../../components/ScreenContent';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {sizes, spacing} from '../../../theme/tokens';
import {useIsDesktop} from '../../../theme/useIsDesktop';
import {SEGMENTS} from '../searchFilters';
import type {AppliedFilter} from '../useAppliedFilters';
import type {SearchState} from '../useSearchState';
import {FilterButton} from './FilterButton';
import {SearchTextField} from './SearchTextField';

interface Props {
  search: SearchState;
  appliedFilters: AppliedFilter[];
  onOpenFilters: () => void;
}

export function SearchControls({search, appliedFilters, onOpenFilters}: Props) {
  const {t} = useTranslation('search');
  const isDesktop = useIsDesktop();

  const segments = (
    <SegmentedControl
      label={t('segmentLabel')}
      options={SEGMENTS.map(value => ({value, label: t(`segment.${value}`)}))}
      value={search.segment}
      onChange={search.setSegment}
      style={isDesktop && styles.desktopSegments}
    />
  );

  return (
    <ScreenContent style={styles.controls}>
      <View style={styles.row}>
        {isDesktop && segments}
        <SearchTextField
          placeholder={t(`placeholder.${search.segment}`)}
          value={search.text}
          onChange={search.setText}
        />
        <FilterButton count={appliedFilters.length} onPress={onOpenFilters} />
      </View>
      {!isDesktop && segments}
      {appliedFilters.length > 0 && (
        <ChipRow isScrollable role="group" aria-label={t('filters')} style={styles.chips}>
          {appliedFilters.map(({key, label, icon, removal}) => (
            <Chip
              key={key}
              isRemovable
              label={label}
              icon={icon}
              onPress={() => search.changeFilters(removal)}
            />
          ))}
          <Chip label={t('clearFilters')} onPress={search.clearFilters} />
        </ChipRow>
      )}
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  controls: {gap: 10, paddingBottom: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: 10},
  desktopSegments: {width: 300, minHeight: sizes.input, alignContent: 'stretch'},
  // The touch targets of the chips extend into the gaps around the row.
  chips: {marginVertical: (sizes.chip - sizes.touchTarget) / 2},
});
