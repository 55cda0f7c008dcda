import {createLazyScreen} from './createLazyScreen';

export const EventDetailScreen = createLazyScreen(
  async () => (await import('../features/events/EventDetailScreen')).EventDetailScreen,
);
export const SearchScreen = createLazyScreen(
  async () => (await import('../features/search/SearchScreen')).SearchScreen,
);
export const MyEventsScreen = createLazyScreen(
  async () => (await import('../features/myEvents/MyEventsScreen')).MyEventsScreen,
);
export const NotificationsScreen = createLazyScreen(
  async () => (await import('../features/notifications/NotificationsScreen')).NotificationsScreen,
);
export const ProfileScreen = createLazyScreen(
  async () => (await import('../features/account/ProfileScreen')).ProfileScreen,
);
export const SignInScreen = createLazyScreen(
  async () => (await import('../features/auth/SignInScreen')).SignInScreen,
);
export const SchoolDetailScreen = createLazyScreen(
  async () => (await import('../features/profiles/SchoolDetailScreen')).SchoolDetailScreen,
);
export const TeacherDetailScreen = createLazyScreen(
  async () => (await import('../features/profiles/TeacherDetailScreen')).TeacherDetailScreen,
);
export const FollowedProfilesScreen = createLazyScreen(
  async () => (await import('../features/account/FollowedProfilesScreen')).FollowedProfilesScreen,
);
export const BlockedProfilesScreen = createLazyScreen(
  async () => (await import('../features/moderation/BlockedProfilesScreen')).BlockedProfilesScreen,
);
export const DeleteAccountScreen = createLazyScreen(
  async () => (await import('../features/account/DeleteAccountScreen')).DeleteAccountScreen,
);
export const UnsubscribeScreen = createLazyScreen(
  async () => (await import('../features/notifications/UnsubscribeScreen')).UnsubscribeScreen,
);
export const PrivacyScreen = createLazyScreen(
  async () => (await import('../features/legal/PrivacyScreen')).PrivacyScreen,
);
export const TermsScreen = createLazyScreen(
  async () => (await import('../features/legal/TermsScreen')).TermsScreen,
);
export const CreditsScreen = createLazyScreen(
  async () => (await import('../features/legal/CreditsScreen')).CreditsScreen,
);
export const OrganizerScreen = createLazyScreen(
  async () => (await import('../features/organizer/OrganizerScreen')).OrganizerScreen,
);
export const OrganizerProfilesScreen = createLazyScreen(
  async () =>
    (await import('../features/organizer/OrganizerProfilesScreen')).OrganizerProfilesScreen,
);
export const NewProfileScreen = createLazyScreen(
  async () => (await import('../features/profileEditor/NewProfileScreen')).NewProfileScreen,
);
export const EditProfileScreen = createLazyScreen(
  async () => (await import('../features/profileEditor/EditProfileScreen')).EditProfileScreen,
);
export const TeamScreen = createLazyScreen(
  async () => (await import('../features/team/TeamScreen')).TeamScreen,
);
export const NewEventScreen = createLazyScreen(
  async () => (await import('../features/eventEditor/NewEventScreen')).NewEventScreen,
);
export const EditEventScreen = createLazyScreen(
  async () => (await import('../features/eventEditor/EditEventScreen')).EditEventScreen,
);
export const AttendeesScreen = createLazyScreen(
  async () => (await import('../features/attendees/AttendeesScreen')).AttendeesScreen,
);
export const StatisticsScreen = createLazyScreen(
  async () => (await import('../features/statistics/StatisticsScreen')).StatisticsScreen,
);
export const CalendarImportScreen = createLazyScreen(
  async () => (await import('../features/calendar/CalendarImportScreen')).CalendarImportScreen,
);
export const RegistrationSheet = createLazyScreen(
  async () => (await import('../features/registrations/RegistrationSheet')).RegistrationSheet,
);
export const NotifyAttendeesSheet = createLazyScreen(
  async () => (await import('../features/attendees/NotifyAttendeesSheet')).NotifyAttendeesSheet,
);
export const DiscoverLocationSheet = createLazyScreen(
  async () => (await import('../features/discover/DiscoverLocationSheet')).DiscoverLocationSheet,
);
export const DiscoverCitySheet = createLazyScreen(
  async () => (await import('../features/discover/DiscoverCitySheet')).DiscoverCitySheet,
);
