import {getStateFromPath, type LinkingOptions} from '@react-navigation/native';
import type {ProfileKind} from '../api/schema';
import type {StackParamList} from './routes';

const EVENT_SHEET_ROUTES: string[] = ['Registration', 'NotifyAttendees'];

const profileKindParser = {
  kind: (value: string): ProfileKind => (value === 'teacher' ? 'teacher' : 'school'),
};

const config: LinkingOptions<StackParamList>['config'] = {
  // Back from a screen that a link opened leads to the tabs.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Discover: '',
        Search: 'search',
        MyEvents: 'my-events',
        Notifications: 'notifications',
        Profile: 'profile',
      },
    },
    SignIn: 'sign-in',
    DiscoverLocation: 'location',
    DiscoverCity: 'city',
    EventDetail: 'events/:eventId',
    Registration: 'events/:eventId/register',
    SchoolDetail: 'schools/:profileId',
    TeacherDetail: 'teachers/:profileId',
    FollowedProfiles: 'profile/following',
    BlockedProfiles: 'profile/blocked',
    DeleteAccount: 'delete-account',
    Unsubscribe: 'unsubscribe',
    Privacy: 'privacy',
    Terms: 'terms',
    Credits: 'credits',
    Organizer: 'organizer',
    OrganizerProfiles: 'organizer/profiles',
    NewProfile: {path: 'organizer/profiles/:kind/new', parse: profileKindParser},
    EditProfile: {path: 'organizer/profiles/:kind/:profileId', parse: profileKindParser},
    Team: 'organizer/teams/:schoolId',
    NewEvent: 'organizer/events/new',
    EditEvent: 'organizer/events/:eventId',
    Attendees: 'organizer/events/:eventId/attendees',
    NotifyAttendees: 'organizer/events/:eventId/notify',
    Statistics: 'organizer/statistics',
    CalendarImport: 'organizer/import',
    NotFound: '*',
  },
};

/** A link to an event's sheet also opens the event under it. */
const getStateWithSheetParent: typeof getStateFromPath = (path, options) => {
  const state = getStateFromPath(path, options);
  if (!state) {
    return undefined;
  }
  const routes = state.routes.flatMap(route =>
    EVENT_SHEET_ROUTES.includes(route.name)
      ? [{name: 'EventDetail', params: route.params}, route]
      : [route],
  );
  return {...state, routes, index: routes.length - 1};
};

export function createLinking(serverUrl: string): LinkingOptions<StackParamList> {
  return {prefixes: ['korak://', serverUrl], config, getStateFromPath: getStateWithSheetParent};
}
