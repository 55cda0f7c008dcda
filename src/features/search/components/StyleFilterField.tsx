import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/Chip';
import {mdiChevronRight} from '../../../theme/icons.generated';
import {StylePicker} from '../../catalog/StylePicker';
import {useStyleCatalog} from '../../catalog/useStyleCatalog';
import {collapseFamilies, expandFamilies} from '../styleFamilies';
import {ChipField} from './ChipField';

const SUGGESTED_SLUGS = ['salsa', 'bachata', 'swing', 'kizomba', 'argentine-tango', 'hip-hop'];

interface Props {
  value: string[];
  onChange: (slugs: string[]) => void;
}

export function StyleFilterField({value, onChange}: Props) {
  const {t} = useTranslation('search');
  const {styles: catalog, getStyleName} = useStyleCatalog();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const suggestedSlugs = SUGGESTED_SLUGS.filter(slug => catalog.some(style => style.slug === slug));
  const expandedSlugs = expandFamilies(value, catalog);

  return (
    <>
      <ChipField
        label={t('field.style')}
        options={[...new Set([...suggestedSlugs, ...value])]}
        getLabel={getStyleName}
        value={value}
        onChange={slugs => onChange(collapseFamilies([], slugs, catalog))}
      >
        <Chip
          label={t('moreStyles')}
          trailingIcon={mdiChevronRight}
          onPress={() => setIsPickerOpen(true)}
        />
      </ChipField>
      <StylePicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        value={expandedSlugs}
        onChange={slugs => onChange(collapseFamilies(expandedSlugs, slugs, catalog))}
      />
    </>
  );
}
