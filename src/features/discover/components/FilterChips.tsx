import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {ScreenContent} from '../../../components/ScreenContent';
import {mdiWeatherNight} from '../../../theme/icons.generated';
import {spacing} from '../../../theme/tokens';
import {PERIOD_FILTERS, TYPE_FILTERS, type DiscoverFilter} from '../discoverFilters';

interface Props {
  value: DiscoverFilter;
  onChange: (filter: DiscoverFilter) => void;
}

export const FilterChips = memo(function FilterChipsView({value, onChange}: Props) {
  const {t} = useTranslation(['discover', 'common']);
  const options = [
    ...PERIOD_FILTERS.map(filter => ({filter, label: t(`filter.${filter}`)})),
    ...TYPE_FILTERS.map(filter => ({filter, label: t(`common:eventTypePlural.${filter}`)})),
  ];

  return (
    <ScreenContent style={styles.container}>
      <ChipRow isScrollable role="radiogroup" aria-label={t('filter.label')}>
        {options.map(({filter, label}) => (
          <Chip
            key={filter}
            role="radio"
            label={label}
            icon={filter === 'tonight' ? mdiWeatherNight : undefined}
            isSelected={filter === value}
            onPress={() => onChange(filter)}
          />
        ))}
      </ChipRow>
    </ScreenContent>
  );
});

const styles = StyleSheet.create({
  container: {paddingBottom: spacing.sm},
});
