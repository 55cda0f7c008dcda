import {accountStates} from './account';
import {attendeeStates} from './attendees';
import {browsingStates} from './browsing';
import {calendarStates} from './calendar';
import {eventEditorStates} from './eventEditor';
import {eventStates} from './events';
import {organizerStates} from './organizer';
import {profileStates} from './profiles';

export const catalog = [
  ...browsingStates,
  ...eventStates,
  ...profileStates,
  ...accountStates,
  ...organizerStates,
  ...eventEditorStates,
  ...attendeeStates,
  ...calendarStates,
];
