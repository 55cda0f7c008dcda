import {useTranslation} from 'react-i18next';
import type {EventDetail} from '../../../api/schema';
import {Toolbar} from '../../../components/Toolbar';
import {useOrganizerActions} from '../useOrganizerActions';

export function OrganizerTools({event}: {event: EventDetail}) {
  const {t} = useTranslation('events');
  const actions = useOrganizerActions(event);

  // The only action on a draft is already its main action.
  return event.status === 'draft' ? null : (
    <Toolbar label={t('organizer.title')} actions={actions} />
  );
}
