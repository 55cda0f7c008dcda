import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {mdiCityVariantOutline, mdiCrosshairsGps} from '../../theme/icons.generated';
import {CityPicker} from '../catalog/CityPicker';
import {createDeviceOrigin, type SearchOrigin} from './searchArea';
import {useDevicePosition} from './useDevicePosition';

interface Props {
  value: SearchOrigin | null;
  onChange: (origin: SearchOrigin | null) => void;
}

/** "Near me", which is hidden once permission is denied, and the city picker. */
export function OriginChips({value, onChange}: Props) {
  const {t} = useTranslation('location');
  const {isDenied, isLocating, requestPosition} = useDevicePosition();
  const [isCityPickerOpen, setIsCityPickerOpen] = useState(false);
  const cityName = value?.kind === 'city' ? value.name : undefined;

  async function selectDevicePosition() {
    if (isLocating) {
      return;
    }
    const position = await requestPosition();
    if (position.status === 'found') {
      onChange(createDeviceOrigin(position.coordinates));
    } else {
      setIsCityPickerOpen(true);
    }
  }

  return (
    <>
      <ChipRow>
        {!isDenied && (
          <Chip
            role="radio"
            icon={mdiCrosshairsGps}
            label={t(isLocating ? 'locating' : 'nearMe')}
            isSelected={value?.kind === 'device'}
            onPress={selectDevicePosition}
          />
        )}
        <Chip
          role="button"
          icon={mdiCityVariantOutline}
          label={cityName ?? t('chooseCity')}
          isSelected={cityName !== undefined}
          onPress={() => setIsCityPickerOpen(true)}
        />
        {value && <Chip label={t('anywhere')} onPress={() => onChange(null)} />}
      </ChipRow>
      <CityPicker
        isOpen={isCityPickerOpen}
        near={value}
        onClose={() => setIsCityPickerOpen(false)}
        onSelect={({name, lat, lng}) => onChange({kind: 'city', name, lat, lng})}
      />
    </>
  );
}
