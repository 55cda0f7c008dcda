import {mixed, object, string, type ObjectSchema} from 'yup';
import type {Profile, ProfileInput, ProfileKind, TeacherRole} from '../../api/schema';
import {createTextSchema, websiteSchema} from '../../forms/schemas';
import {stylesSchema} from '../catalog/stylesSchema';
import {
  emptyLocationValues,
  locationSchemaFields,
  toLocationInput,
  toLocationValues,
  type LocationValues,
} from '../venue/locationValues';

export type ProfileValues = LocationValues & {
  photoUrl: string;
  name: string;
  role: TeacherRole;
  styles: string[];
  bio: string;
  websiteUrl: string;
};

export const profileSchema: ObjectSchema<ProfileValues> = object({
  photoUrl: string().defined(),
  name: createTextSchema({min: 1, max: 120}),
  role: mixed<TeacherRole>().defined(),
  styles: stylesSchema,
  ...locationSchemaFields,
  bio: createTextSchema({max: 20_000}),
  websiteUrl: websiteSchema,
});

export const emptyProfileValues: ProfileValues = {
  photoUrl: '',
  name: '',
  role: 'teacher',
  styles: [],
  ...emptyLocationValues,
  bio: '',
  websiteUrl: '',
};

export function toProfileValues(profile: Profile): ProfileValues {
  const {photoUrl = '', name, role = 'teacher', styles, bio, websiteUrl = ''} = profile;
  return {photoUrl, name, role, styles, ...toLocationValues(profile), bio, websiteUrl};
}

export function toProfileInput(kind: ProfileKind, values: ProfileValues): ProfileInput {
  const {city, address, lat, lng, hasPin} = toLocationInput(values);
  return {
    name: values.name,
    role: kind === 'teacher' ? values.role : null,
    styles: values.styles,
    city,
    address,
    lat,
    lng,
    hasPin,
    bio: values.bio,
    photoUrl: values.photoUrl || null,
    websiteUrl: values.websiteUrl || null,
  };
}
