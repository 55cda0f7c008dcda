import type {Route} from '@react-navigation/native';
import {defaultSerializeQueryArgs} from '@reduxjs/toolkit/query';
import {eventsApi} from '../events/api';
import {myEventsApi} from '../myEvents/api';
import {profilesApi} from '../profiles/api';

function buildQueryKey({name: endpointName}: {name: string}, queryArgs: unknown): string {
  // The default serializer does not read `endpointDefinition`.
  return defaultSerializeQueryArgs({endpointName, queryArgs, endpointDefinition: {} as never});
}

/** Returns the cache key of the saved query that a screen shows, or '' if it shows none. */
export function getScreenQueryKey(route: Route<string> | undefined): string {
  const {eventId, profileId: id}: {eventId?: string; profileId?: string} = route?.params ?? {};
  switch (route?.name) {
    case 'MyEvents':
      return buildQueryKey(myEventsApi.endpoints.listMyEvents, 'upcoming');
    case 'EventDetail':
      return buildQueryKey(eventsApi.endpoints.getEvent, eventId);
    case 'SchoolDetail':
      return buildQueryKey(profilesApi.endpoints.getProfile, {kind: 'school', id});
    case 'TeacherDetail':
      return buildQueryKey(profilesApi.endpoints.getProfile, {kind: 'teacher', id});
    default:
      return '';
  }
}
