import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ScreenContent} from '../../../components/ScreenContent';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {sizes, spacing} from '../../../theme/tokens';
import {useIsDesktop} from '../../../theme/useIsDesktop';
import {SEGMENTS} from '../searchFilters';
import {AppliedFilterChips, type AppliedFilterChipsProps} from './AppliedFilterChips';
import {FilterButton} from './FilterButton';
import {SearchTextField} from './SearchTextField';

export function SearchControls(props: AppliedFilterChipsProps) {
  const {search, appliedFilters, onOpenFilters} = props;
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
      {appliedFilters.length > 0 && <AppliedFilterChips {...props} />}
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  controls: {gap: 10, paddingBottom: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: 10},
  desktopSegments: {width: 300, minHeight: sizes.input, alignContent: 'stretch'},
});
