import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../navigation/routes';
import {OrganizerGate} from '../organizer/OrganizerGate';
import {HostGate} from './components/HostGate';
import {EventEditor} from './EventEditor';
import {createDefaultValues} from './form/eventValues';
import {SavedEventEditor} from './SavedEventEditor';

export function NewEventScreen({navigation, route}: ScreenProps<'NewEvent'>) {
  const {t} = useTranslation('eventEditor');
  // The editor that sets `draftId` stays mounted, so only the initial value selects a saved draft.
  const [initialDraftId] = useState(route.params?.draftId);

  if (initialDraftId) {
    return (
      <OrganizerGate>
        <SavedEventEditor eventId={initialDraftId} />
      </OrganizerGate>
    );
  }
  return (
    <HostGate
      title={t('newTitle')}
      hostId={route.params?.hostId}
      renderContent={host => (
        <EventEditor
          defaultValues={createDefaultValues(host)}
          onDraftCreated={draftId => navigation.setParams({draftId})}
        />
      )}
    />
  );
}
