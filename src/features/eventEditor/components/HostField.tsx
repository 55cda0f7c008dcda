import {useController, useFormContext} from 'react-hook-form';
import type {ProfileCard} from '../../../api/schema';
import {FormField} from '../../../components/FormField';
import {useLazyGetProfileQuery} from '../../profiles/api';
import {createDefaultValues, type EventValues} from '../form/eventValues';
import {rebaseForm} from '../form/useEventForm';
import {HostPicker} from './HostPicker';

interface Props {
  canChange: boolean;
  /** A new host's defaults replace the values that the user has not edited. */
  appliesDefaults: boolean;
}

export function HostField({canChange, appliesDefaults}: Props) {
  const form = useFormContext<EventValues>();
  const {field, fieldState, formState} = useController<EventValues, 'host'>({name: 'host'});
  const [fetchProfile] = useLazyGetProfileQuery();
  const host = field.value;

  async function selectHost(newHost: ProfileCard) {
    const {kind, id} = newHost;
    // The server takes the first listed teacher that the user owns as the host.
    const otherTeachers = form
      .getValues('teachers')
      .filter(teacher => ![host?.id, id].includes(teacher.id));
    form.setValue('teachers', kind === 'teacher' ? [newHost, ...otherTeachers] : otherTeachers);
    field.onChange(newHost);

    if (appliesDefaults) {
      const {data: profile} = await fetchProfile({kind, id});
      if (profile && form.getValues('host')?.id === id) {
        rebaseForm(form, formState.defaultValues as EventValues, createDefaultValues(profile));
      }
    }
  }

  if (!host) {
    return null;
  }
  return (
    <FormField error={fieldState.error?.message}>
      <HostPicker host={host} canChange={canChange} onSelect={selectHost} />
    </FormField>
  );
}
