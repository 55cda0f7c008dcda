import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {Place} from '../../api/schema';
import {Sheet, type SheetHandle} from '../../components/Sheet';
import type {ScreenProps} from '../../navigation/routes';
import {CityOptions} from '../catalog/components/CityOptions';
import {createCityOrigin} from '../location/searchArea';
import {useSavedArea} from '../location/useSavedArea';

/** A route rather than a CityPicker inside Discover, which thereby loads without sheet code. */
export function DiscoverCitySheet({navigation}: ScreenProps<'DiscoverCity'>) {
  const {t} = useTranslation('catalog');
  const sheetRef = useRef<SheetHandle>(null);
  const {area, setArea} = useSavedArea();

  function selectPlace(place: Place) {
    setArea({...area, origin: createCityOrigin(place)});
    sheetRef.current?.close();
  }

  return (
    <Sheet ref={sheetRef} hasOwnList title={t('cities.title')} onClose={navigation.goBack}>
      <CityOptions near={area.origin} onSelect={selectPlace} />
    </Sheet>
  );
}
