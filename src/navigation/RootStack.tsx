import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {useReducedMotion} from '../theme/useReducedMotion';
import * as lazy from './lazyScreens';
import {MainTabs} from './MainTabs';
import {NotFoundScreen} from './NotFoundScreen';
import type {StackParamList} from './routes';
import {renderInErrorBoundary} from './ScreenErrorBoundary';

const Stack = createNativeStackNavigator<StackParamList>();

// A sheet animates itself.
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'containedTransparentModal',
  animation: 'none',
};

export function RootStack() {
  const {t} = useTranslation('navigation');
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenLayout={renderInErrorBoundary}
      screenOptions={({route}) => ({
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'default',
        title: route.name === 'Tabs' ? undefined : t(`screen.${route.name}`),
      })}
    >
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen
        name="SignIn"
        component={lazy.SignInScreen}
        options={{presentation: 'containedModal'}}
      />
      <Stack.Screen name="EventDetail" component={lazy.EventDetailScreen} />
      <Stack.Screen name="SchoolDetail" component={lazy.SchoolDetailScreen} />
      <Stack.Screen name="TeacherDetail" component={lazy.TeacherDetailScreen} />
      <Stack.Screen name="FollowedProfiles" component={lazy.FollowedProfilesScreen} />
      <Stack.Screen name="BlockedProfiles" component={lazy.BlockedProfilesScreen} />
      <Stack.Screen name="DeleteAccount" component={lazy.DeleteAccountScreen} />
      <Stack.Screen name="Unsubscribe" component={lazy.UnsubscribeScreen} />
      <Stack.Screen name="Privacy" component={lazy.PrivacyScreen} />
      <Stack.Screen name="Terms" component={lazy.TermsScreen} />
      <Stack.Screen name="Credits" component={lazy.CreditsScreen} />
      <Stack.Screen name="Organizer" component={lazy.OrganizerScreen} />
      <Stack.Screen name="OrganizerProfiles" component={lazy.OrganizerProfilesScreen} />
      <Stack.Screen name="NewProfile" component={lazy.NewProfileScreen} />
      <Stack.Screen name="EditProfile" component={lazy.EditProfileScreen} />
      <Stack.Screen name="Team" component={lazy.TeamScreen} />
      <Stack.Screen name="NewEvent" component={lazy.NewEventScreen} />
      <Stack.Screen name="EditEvent" component={lazy.EditEventScreen} />
      <Stack.Screen name="Attendees" component={lazy.AttendeesScreen} />
      <Stack.Screen name="Statistics" component={lazy.StatisticsScreen} />
      <Stack.Screen name="CalendarImport" component={lazy.CalendarImportScreen} />
      <Stack.Screen name="NotFound" component={NotFoundScreen} />
      <Stack.Group screenOptions={SHEET_OPTIONS}>
        <Stack.Screen name="DiscoverLocation" component={lazy.DiscoverLocationSheet} />
        <Stack.Screen name="DiscoverCity" component={lazy.DiscoverCitySheet} />
        <Stack.Screen name="Registration" component={lazy.RegistrationSheet} />
        <Stack.Screen name="NotifyAttendees" component={lazy.NotifyAttendeesSheet} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
