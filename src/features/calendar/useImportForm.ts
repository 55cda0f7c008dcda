import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {mixed, object, type ObjectSchema} from 'yup';
import type {EventLevel, EventType, Profile, ProfileCard} from '../../api/schema';
import {useErrorToast} from '../../hooks/useErrorToast';
import {i18n} from '../../i18n';
import type {PickedFile} from '../../services/types';
import {stylesSchema} from '../catalog/stylesSchema';
import {useLazyGetProfileQuery} from '../profiles/api';
import type {City} from '../venue/locationValues';
import type {ImportRequest} from './importApi';

export const MAX_FILE_MEGABYTES = 20;

export type ImportValues = {
  file: PickedFile;
  host: Profile;
  type: EventType;
  level: EventLevel;
  styles: string[];
  city: City;
};

const fileSchema = mixed<PickedFile>()
  .required(() => i18n.t('calendar:file.required'))
  .test(
    'archive',
    () => i18n.t('calendar:file.isArchive'),
    file => !file?.name.toLowerCase().endsWith('.zip'),
  )
  .test(
    'size',
    () => i18n.t('calendar:file.tooLarge', {limit: MAX_FILE_MEGABYTES}),
    file => (file?.byteCount ?? 0) <= MAX_FILE_MEGABYTES * 1024 * 1024,
  );

const importSchema: ObjectSchema<ImportValues> = object({
  file: fileSchema,
  host: mixed<Profile>().required(),
  type: mixed<EventType>().required(),
  level: mixed<EventLevel>().required(),
  styles: stylesSchema,
  city: mixed<City>().required(),
});

function getCity({city, lat, lng, timeZone}: Profile): City {
  return {name: city, lat, lng, timeZone};
}

export function buildImportRequest(values: ImportValues, dryRun: boolean): ImportRequest {
  const {file, host, type, level, styles, city} = values;
  const {name, lat, lng, timeZone} = city;
  const hostParams = host.kind === 'school' ? {schoolId: host.id} : {teacherId: host.id};
  return {
    file,
    params: {...hostParams, type, level, style: styles, city: name, lat, lng, timeZone, dryRun},
  };
}

export function useImportForm(initialHost: Profile) {
  const [fetchProfile] = useLazyGetProfileQuery();
  const showErrorToast = useErrorToast();
  const form = useForm<ImportValues>({
    resolver: yupResolver(importSchema),
    mode: 'onChange',
    defaultValues: {
      host: initialHost,
      styles: initialHost.styles,
      city: getCity(initialHost),
      type: 'class',
      level: 'all',
    },
  });

  /** The new host's styles and city replace those that the user has not edited. */
  async function selectHost({kind, id}: ProfileCard) {
    const host = await fetchProfile({kind, id}).unwrap().catch(showErrorToast);
    if (!host) {
      return;
    }
    const {host: previousHost, styles, city} = form.getValues();
    form.setValue('host', host);
    if (styles.join() === previousHost.styles.join()) {
      form.setValue('styles', host.styles);
    }
    if (city.name === previousHost.city) {
      form.setValue('city', getCity(host));
    }
  }

  return {form, selectHost};
}
