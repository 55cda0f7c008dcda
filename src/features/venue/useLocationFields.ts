import {skipToken} from '@reduxjs/toolkit/query';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Pin} from '../../api/schema';
import {useToast} from '../../components/useToast';
import {useFormatters} from '../../i18n/formatters';
import type {MapTarget} from '../../services/types';
import {useListPlacesQuery} from '../catalog/api';
import {CITY_RADIUS_KM, getDistanceKm} from './distance';
import type {City, LocationValues} from './locationValues';

/** Only an event has a venue. */
type Values = LocationValues & {venue?: string};

function buildMapTarget({venue, address, city, pin}: Values): MapTarget | undefined {
  if (!city) {
    return undefined;
  }
  const label = [venue, address, city.name].filter(Boolean).join(', ');
  return pin ? {...pin, label} : {lat: city.lat, lng: city.lng, label, query: label};
}

/** A location stored with a pin lacks its city's centre, so the centre is looked up by name. */
function useCityCenter({city, pin}: Pick<Values, 'city' | 'pin'>): City | null {
  const {currentData: places} = useListPlacesQuery(
    city && pin ? {q: city.name, lat: city.lat, lng: city.lng} : skipToken,
  );
  return (
    places?.find(place => place.name === city?.name && place.timeZone === city.timeZone) ?? city
  );
}

export function useLocationFields() {
  const {t} = useTranslation('venue');
  const {formatDistance} = useFormatters();
  const showToast = useToast();
  const cityController = useController<Values, 'city'>({name: 'city'});
  const {field: pinField, formState} = useController<Values, 'pin'>({name: 'pin'});
  const [venue, address] = useWatch<Values, ['venue', 'address']>({name: ['venue', 'address']});
  const {value: city, onChange: setCity} = cityController.field;
  const {value: pin, onChange: setPin} = pinField;
  const cityCenter = useCityCenter({city, pin});

  function getPinWarning(): string | undefined {
    if (!pin || !cityCenter) {
      return undefined;
    }
    const distanceKm = getDistanceKm(pin, cityCenter);
    if (distanceKm > CITY_RADIUS_KM) {
      return t('pin.farFromCity', {distance: formatDistance(distanceKm), city: cityCenter.name});
    }
    const initial = formState.defaultValues;
    const isPinUnchanged = pin.lat === initial?.pin?.lat && pin.lng === initial.pin.lng;
    const hasPlaceChanged = venue !== initial?.venue || address !== initial?.address;
    return isPinUnchanged && hasPlaceChanged ? t('pin.unchanged') : undefined;
  }

  function selectCity(selectedCity: City) {
    setCity(selectedCity);
    if (pin && getDistanceKm(pin, selectedCity) > CITY_RADIUS_KM) {
      setPin(null);
      showToast({message: t('pin.removedWithCity')});
    }
  }

  function selectPin({lat, lng, nearestPlace}: Pin) {
    setPin({lat, lng});
    setCity(city ?? nearestPlace);
  }

  function removePin() {
    setPin(null);
    setCity(cityCenter);
  }

  return {
    cityController,
    pin,
    pinWarning: getPinWarning(),
    mapTarget: buildMapTarget({venue, address, city, pin}),
    selectCity,
    selectPin,
    removePin,
  };
}
