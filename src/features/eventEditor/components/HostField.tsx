import {useState} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ProfileCard} from '../../../api/schema';
import {FormField} from '../../../components/FormField';
import {Icon} from '../../../components/Icon';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {ModalSheet} from '../../../components/ModalSheet';
import {Text} from '../../../components/Text';
import {mdiCheck} from '../../../theme/icons.generated';
import {ProfileAvatar} from '../../catalog/ProfileAvatar';
import {useLazyGetProfileQuery} from '../../profiles/api';
import {createDefaultValues, type EventValues} from '../form/eventValues';
import {rebaseForm} from '../form/useEventForm';
import {useHosts} from '../useHosts';

interface Props {
  canChange: boolean;
  /** A new host's defaults replace the values that the user has not edited. */
  appliesDefaults: boolean;
}

export function HostField({canChange, appliesDefaults}: Props) {
  const {t} = useTranslation(['eventEditor', 'common']);
  const form = useFormContext<EventValues>();
  const {field, fieldState, formState} = useController<EventValues, 'host'>({name: 'host'});
  const {hosts} = useHosts();
  const [fetchProfile] = useLazyGetProfileQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const host = field.value;
  const hasChoice = canChange && hosts.length > 1;

  async function selectHost(newHost: ProfileCard) {
    const {kind, id} = newHost;
    // The server takes the first listed teacher that the user owns as the host.
    const otherTeachers = form
      .getValues('teachers')
      .filter(teacher => ![host?.id, id].includes(teacher.id));
    form.setValue('teachers', kind === 'teacher' ? [newHost, ...otherTeachers] : otherTeachers);
    field.onChange(newHost);
    setIsSheetOpen(false);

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
      <ListGroup>
        <ListRow
          leading={<ProfileAvatar profile={host} size={40} />}
          title={host.name}
          subtitle={t('basics.host')}
          trailing={
            hasChoice && (
              <Text variant="control" tone="accent">
                {t('common:change')}
              </Text>
            )
          }
          onPress={hasChoice ? () => setIsSheetOpen(true) : undefined}
        />
      </ListGroup>
      <ModalSheet
        title={t('basics.chooseHost')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <ListGroup>
          {hosts.map(option => (
            <ListRow
              key={option.id}
              role="radio"
              aria-checked={option.id === host.id}
              leading={<ProfileAvatar profile={option} />}
              title={option.name}
              subtitle={`${t(`common:profileKind.${option.kind}`)} · ${option.city}`}
              trailing={option.id === host.id && <Icon path={mdiCheck} tone="accent" />}
              onPress={() => selectHost(option)}
            />
          ))}
        </ListGroup>
      </ModalSheet>
    </FormField>
  );
}
