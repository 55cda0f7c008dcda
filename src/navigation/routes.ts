import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {CompositeScreenProps, NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ProfileKind} from '../api/schema';

/** The query string of Search. A link can hold any text, so the screen validates each value. */
export type SearchParams = Partial<
  Record<
    | 'segment'
    | 'q'
    | 'style'
    | 'city'
    | 'near'
    | 'radius'
    | 'date'
    | 'type'
    | 'level'
    | 'teacher'
    | 'role',
    string
  >
>;

export type TabParamList = {
  Discover: undefined;
  Search: SearchParams | undefined;
  MyEvents: undefined;
  Notifications: undefined;
  Profile: undefined;
};

/** Routes carry ids, never objects, so that every screen has a URL. */
export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SignIn: undefined;
  NotFound: undefined;

  DiscoverLocation: undefined;
  DiscoverCity: undefined;
  EventDetail: {eventId: string};
  Registration: {eventId: string};
  SchoolDetail: {profileId: string};
  TeacherDetail: {profileId: string};

  FollowedProfiles: undefined;
  BlockedProfiles: undefined;
  DeleteAccount: undefined;
  Unsubscribe: {token?: string} | undefined;
  Privacy: undefined;
  Terms: undefined;
  Credits: undefined;

  Organizer: {period?: string} | undefined;
  OrganizerProfiles: undefined;
  NewProfile: {kind: ProfileKind};
  EditProfile: {kind: ProfileKind; profileId: string};
  Team: {schoolId: string};
  /** The editor sets `draftId` on its first save, so that a reload reopens that draft. */
  NewEvent: {hostId?: string; draftId?: string} | undefined;
  EditEvent: {eventId: string; step?: string};
  Attendees: {eventId: string};
  NotifyAttendees: {eventId: string};
  Statistics: {profileId?: string} | undefined;
  CalendarImport: {hostId?: string} | undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
