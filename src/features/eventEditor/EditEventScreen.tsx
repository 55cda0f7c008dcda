import type {ScreenProps} from '../../navigation/routes';
import {OrganizerGate} from '../organizer/OrganizerGate';
import {SavedEventEditor} from './SavedEventEditor';

export function EditEventScreen({route}: ScreenProps<'EditEvent'>) {
  const {eventId, step} = route.params;
  return (
    <OrganizerGate>
      <SavedEventEditor key={eventId} eventId={eventId} step={step} />
    </OrganizerGate>
  );
}
