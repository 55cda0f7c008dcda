import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../navigation/routes';
import {HostGate} from './components/HostGate';
import {EventEditor} from './EventEditor';
import {createDefaultValues} from './form/eventValues';

export function NewEventScreen({route}: ScreenProps<'NewEvent'>) {
  const {t} = useTranslation('eventEditor');
  return (
    <HostGate
      title={t('newTitle')}
      hostId={route.params?.hostId}
      renderContent={host => <EventEditor defaultValues={createDefaultValues(host)} />}
    />
  );
}
