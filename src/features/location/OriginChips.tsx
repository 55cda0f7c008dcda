import {useTranslation} from 'react-i18next';
import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {mdiCityVariantOutline, mdiCrosshairsGps} from '../../theme/icons.generated';
import {createDeviceOrigin, type SearchOrigin} from './searchArea';
import {useDevicePosition} from './useDevicePosition';

interface Props {
  value: SearchOrigin | null;
  onChange: (origin: SearchOrigin | null) => void;
  /** Also called when the device's position is unavailable. */
  onOpenCityPicker: () => void;
}

/** "Near me", which is hidden once permission is denied, and the chosen city. */
export function OriginChips({value, onChange, onOpenCityPicker}: Props) {
  const {t} = useTranslation('location');
  const {isDenied, isLocating, requestPosition} = useDevicePosition();
  const cityName = value?.kind === 'city' ? value.name : undefined;

  async function selectDevicePosition() {
    if (isLocating) {
      return;
    }
    const position = await requestPosition();
    if (position.status === 'found') {
      onChange(createDeviceOrigin(position.coordinates));
    } else {
      onOpenCityPicker();
    }
  }

  return (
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
        onPress={onOpenCityPicker}
      />
      {value && <Chip label={t('anywhere')} onPress={() => onChange(null)} />}
    </ChipRow>
  );
}
