import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {SelectField} from '../../components/SelectField';
import {FormTextField} from '../../forms/FormTextField';
import {mdiAlertOutline} from '../../theme/icons.generated';
import {CityPicker} from '../catalog/CityPicker';
import {PinCard} from './components/PinCard';
import {PinSheet} from './components/PinSheet';
import {useLocationFields} from './useLocationFields';

/** Edits the LocationValues of the enclosing FormProvider. */
export function LocationFields() {
  const {t} = useTranslation('venue');
  const {cityController, pin, pinWarning, mapTarget, selectCity, selectPin, removePin} =
    useLocationFields();
  const [openSheet, setOpenSheet] = useState<'city' | 'pin'>();
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <>
      <SelectField
        ref={cityController.field.ref}
        label={t('city')}
        placeholder={t('cityPlaceholder')}
        value={cityController.field.value?.name}
        error={cityController.fieldState.error?.message}
        hasChevron
        onPress={() => setOpenSheet('city')}
      />
      <FormTextField
        name="address"
        label={t('address')}
        placeholder={t('addressPlaceholder')}
        autoComplete="street-address"
        autoCorrect={false}
      />
      <PinCard
        pin={pin}
        mapTarget={mapTarget}
        onEdit={() => setOpenSheet('pin')}
        onRemove={removePin}
      />
      {pinWarning ? <Banner tone="warning" icon={mdiAlertOutline} message={pinWarning} /> : null}
      <CityPicker
        isOpen={openSheet === 'city'}
        onClose={closeSheet}
        onSelect={selectCity}
        near={pin}
      />
      <PinSheet
        isOpen={openSheet === 'pin'}
        onClose={closeSheet}
        onSelect={parsedPin => {
          selectPin(parsedPin);
          closeSheet();
        }}
      />
    </>
  );
}
