import common from './common';
import components from './components';
import discover from './discover';
import errors from './errors';
import events from './events';
import follows from './follows';
import location from './location';
import navigation from './navigation';
import notifications from './notifications';
import offline from './offline';

export default {
  common,
  components,
  discover,
  errors,
  events,
  follows,
  location,
  navigation,
  notifications,
  offline,
};
