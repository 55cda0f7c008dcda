import account from './account';
import attendees from './attendees';
import auth from './auth';
import calendar from './calendar';
import catalog from './catalog';
import eventEditor from './eventEditor';
import initial from './initial';
import legal from './legal';
import moderation from './moderation';
import myEvents from './myEvents';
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
  ...initial,
  account,
  attendees,
  auth,
  calendar,
  catalog,
  eventEditor,
  legal,
  moderation,
  myEvents,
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
