import {mixed} from 'yup';
import type {Place, Profile} from '../../api/schema';
import {createTextSchema} from '../../forms/schemas';
import {i18n} from '../../i18n';
import type {Coordinates} from '../../services/types';

export type City = Omit<Place, 'countryCode'>;

/** The part of a form that LocationFields edits. */
export type LocationValues = {city: City | null; address: string; pin: Coordinates | null};

type StoredLocation = Pick<Profile, 'city' | 'address' | 'lat' | 'lng' | 'hasPin' | 'timeZone'>;

export const emptyLocationValues: LocationValues = {city: null, address: '', pin: null};

export const locationSchemaFields = {
  city: mixed<City>()
    .nullable()
    .defined()
    .test(
      'required',
      () => i18n.t('venue:cityRequired'),
      city => city !== null,
    ),
  address: createTextSchema({max: 200}),
  pin: mixed<Coordinates>().nullable().defined(),
};

/** The API stores one position, so with a pin `city` has the pin's coordinates too. */
export function toLocationValues(location: StoredLocation): LocationValues {
  const {city: name, address, lat, lng, hasPin, timeZone} = location;
  return {city: {name, lat, lng, timeZone}, address, pin: hasPin ? {lat, lng} : null};
}

export function toLocationInput({city, address, pin}: LocationValues): StoredLocation {
  if (!city) {
    throw new Error('toLocationInput requires validated values, but city is null');
  }
  const {lat, lng} = pin ?? city;
  return {city: city.name, address, lat, lng, hasPin: pin !== null, timeZone: city.timeZone};
}
