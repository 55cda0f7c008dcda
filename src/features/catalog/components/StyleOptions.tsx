import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {SearchField} from '../../../components/SearchField';
import {SectionHeader} from '../../../components/SectionHeader';
import {mdiCheck} from '../../../theme/icons.generated';
import {spacing} from '../../../theme/tokens';
import {useListStylesQuery} from '../api';
import {groupStyles, type StyleGroup} from '../groupStyles';
import {useStyleCatalog} from '../useStyleCatalog';
import {PickerResults} from './PickerResults';

interface Props {
  value: readonly string[];
  onChange: (slugs: string[]) => void;
}

function FamilyOptions({family, slugs, value, onChange}: StyleGroup & Props) {
  const {t} = useTranslation('catalog');
  const {getStyleName} = useStyleCatalog();
  const areSelected = (targets: string[]) => targets.every(slug => value.includes(slug));

  function toggleStyles(targets: string[]) {
    onChange(
      areSelected(targets)
        ? value.filter(slug => !targets.includes(slug))
        : [...new Set([...value, ...targets])],
    );
  }

  const familyAction = {
    label: t(areSelected(slugs) ? 'styles.deselectAll' : 'styles.selectAll'),
    onPress: () => toggleStyles(slugs),
  };

  return (
    <View role="group" aria-label={t(`family.${family}`)} style={styles.family}>
      <SectionHeader
        variant="overline"
        title={t(`family.${family}`)}
        action={slugs.length > 1 ? familyAction : undefined}
      />
      <ChipRow>
        {slugs.map(slug => (
          <Chip
            key={slug}
            label={getStyleName(slug)}
            icon={value.includes(slug) ? mdiCheck : undefined}
            isSelected={value.includes(slug)}
            onPress={() => toggleStyles([slug])}
          />
        ))}
      </ChipRow>
    </View>
  );
}

export function StyleOptions(props: Props) {
  const {t} = useTranslation('catalog');
  const [searchText, setSearchText] = useState('');
  const query = useListStylesQuery();
  const groups = groupStyles(query.data ?? [], searchText);

  return (
    <>
      <SearchField label={t('styles.search')} value={searchText} onChangeText={setSearchText} />
      <PickerResults query={query} isEmpty={groups.length === 0} emptyMessage={t('styles.empty')}>
        {groups.map(group => (
          <FamilyOptions key={group.family} {...group} {...props} />
        ))}
      </PickerResults>
    </>
  );
}

const styles = StyleSheet.create({
  family: {gap: spacing.sm},
});
