import {useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SelectField} from '../../../components/SelectField';
import {TeacherPicker} from '../../profiles/components/TeacherPicker';
import type {EventValues} from '../form/eventValues';

export function TeachersField() {
  const {t} = useTranslation('eventEditor');
  const {field, fieldState} = useController<EventValues, 'teachers'>({name: 'teachers'});
  const [host, city] = useWatch<EventValues, ['host', 'city']>({name: ['host', 'city']});
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <SelectField
        ref={field.ref}
        label={t('basics.teachers')}
        placeholder={t('basics.teachersPlaceholder')}
        hint={t('basics.teachersHint')}
        value={field.value.map(({name}) => name).join(', ')}
        error={fieldState.error?.message}
        hasChevron
        onPress={() => setIsPickerOpen(true)}
      />
      <TeacherPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        value={field.value}
        onChange={field.onChange}
        lockedId={host?.id}
        origin={city}
      />
    </>
  );
}
