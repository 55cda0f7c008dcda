import account from './account';
import attendees from './attendees';
import auth from './auth';
import calendar from './calendar';
import catalog from './catalog';
import common from './common';
import components from './components';
import discover from './discover';
import errors from './errors';
import eventEditor from './eventEditor';
import events from './events';
import follows from './follows';
import legal from './legal';
import location from './location';
import moderation from './moderation';
import myEvents from './myEvents';
import navigation from './navigation';
import notifications from './notifications';
import offline from './offline';
import organizer from './organizer';
import photos from './photos';
import profileEditor from './profileEditor';
import profiles from './profiles';
import registrations from './registrations';
import search from './search';
import statistics from './statistics';
import team from './team';
import venue from './venue';

export default {
  account,
  attendees,
  auth,
  calendar,
  catalog,
  common,
  components,
  discover,
  errors,
  eventEditor,
  events,
  follows,
  legal,
  location,
  moderation,
  myEvents,
  navigation,
  notifications,
  offline,
  organizer,
  photos,
  profileEditor,
  profiles,
  registrations,
  search,
  statistics,
  team,
  venue,
};
