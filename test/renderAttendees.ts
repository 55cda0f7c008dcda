import {screen} from '@testing-library/react-native';
import {buildEventDetail, buildList, buildRegistration, buildUser} from './builders';
import {advanceClock} from './clock';
import {renderApp} from './renderApp';

export const ATTENDEES_ROUTE = 'GET /events/event-1/registrations';

/** Opens Attendees as the organizer. By default, Eva Novak is the only attendee. */
export async function renderAttendees({
  event = {},
  registrations = [buildRegistration()],
  routes = {},
} = {}) {
  const context = await renderApp({
    path: '/organizer/events/event-1/attendees',
    user: buildUser(),
    routes: {
      'GET /events/event-1': buildEventDetail({canEdit: true, canViewAttendees: true, ...event}),
      [ATTENDEES_ROUTE]: buildList(registrations),
      ...routes,
    },
  });
  await screen.findByRole('heading', {name: 'Attendees'});
  await advanceClock(100);
  return context;
}
