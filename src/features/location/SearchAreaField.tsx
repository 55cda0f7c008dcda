import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FormField} from '../../components/FormField';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useFormatters} from '../../i18n/formatters';
import {CityPicker} from '../catalog/CityPicker';
import {OriginChips} from './OriginChips';
import {createCityOrigin, RADIUS_OPTIONS_KM, type SearchArea} from './searchArea';

interface Props {
  label?: string;
  value: SearchArea;
  onChange: (area: SearchArea) => void;
}

/** Chooses "Near me" or a city, and then a radius around it. */
export function SearchAreaField({label, value, onChange}: Props) {
  const {t} = useTranslation('location');
  const {formatDistance} = useFormatters();
  const [isCityPickerOpen, setIsCityPickerOpen] = useState(false);

  return (
    <FormField label={label}>
      <OriginChips
        value={value.origin}
        onChange={origin => onChange({...value, origin})}
        onOpenCityPicker={() => setIsCityPickerOpen(true)}
      />
      <CityPicker
        isOpen={isCityPickerOpen}
        near={value.origin}
        onClose={() => setIsCityPickerOpen(false)}
        onSelect={place => onChange({...value, origin: createCityOrigin(place)})}
      />
      {value.origin && (
        <SegmentedControl
          label={t('radius')}
          options={RADIUS_OPTIONS_KM.map(radiusKm => ({
            value: radiusKm,
            label: formatDistance(radiusKm),
          }))}
          value={value.radiusKm}
          onChange={radiusKm => onChange({...value, radiusKm})}
        />
      )}
    </FormField>
  );
}
