import {screen, userEvent} from '@testing-library/react-native';
import {buildList, buildRegistration, buildRegistrationCounts} from '../../../test/builders';
import {buildErrorResponse, timeoutFailure} from '../../../test/fakes/api';
import {pressButton} from '../../../test/press';
import {renderApp} from '../../../test/renderApp';
import {ATTENDEES_ROUTE, renderAttendees} from '../../../test/renderAttendees';

const CONFIRM_ROUTE = 'POST /registrations/registration-1/confirm';
const CANCEL_ROUTE = 'DELETE /registrations/registration-1';

it('summarizes roles and check-ins', async () => {
  const counts = buildRegistrationCounts({confirmedCount: 3, leaderCount: 1, followerCount: 2});
  await renderAttendees({
    event: {roleRequired: true, counts},
    registrations: [buildRegistration({checkedInAt: '2027-01-09T17:00:00Z'})],
  });

  expect(screen.getByText('1 leader · 2 followers · 1 checked in')).toBeVisible();
});

describe('states', () => {
  it('says when no name matches the search', async () => {
    await renderAttendees();

    await userEvent.paste(screen.getByLabelText('Find a name'), 'Luka');

    expect(await screen.findByText('Nobody by that name')).toBeVisible();
  });

  it('offers to share an event without registrations', async () => {
    const {services} = await renderAttendees({registrations: []});

    await pressButton('Share event');

    expect(services.sharing.shareLink).toHaveBeenCalledTimes(1);
  });

  it('asks a guest to sign in', async () => {
    await renderApp({path: '/organizer/events/event-1/attendees'});

    expect(await screen.findByText('Sign in to see attendees')).toBeVisible();
  });

  it('loads the list on Retry after a timeout', async () => {
    const {api} = await renderAttendees({routes: {[ATTENDEES_ROUTE]: timeoutFailure}});
    api.setResponse(ATTENDEES_ROUTE, buildList([buildRegistration()]));

    await pressButton('Retry');

    expect(await screen.findByText('Eva Novak')).toBeVisible();
  });

  it('hides the names once the organizer has lost access', async () => {
    const {api, services} = await renderAttendees();
    api.setResponse(ATTENDEES_ROUTE, buildErrorResponse(403, 'forbidden'));

    await services.socket.receiveMessage({type: 'event_updated', eventId: 'event-1'});

    await screen.findByRole('alert');
    expect(screen.queryByText('Eva Novak')).toBeNull();
  });
});

describe('confirming from the waitlist', () => {
  const registrations = [buildRegistration({status: 'waitlisted', waitlistPosition: 1})];
  const fullEventRoutes = {
    [CONFIRM_ROUTE]: ({params}) =>
      params.increaseCapacity ? buildRegistration() : buildErrorResponse(409, 'event_full'),
  };

  it('asks nothing while a place is free', async () => {
    await renderAttendees({registrations, routes: {[CONFIRM_ROUTE]: buildRegistration()}});

    await pressButton('Confirm Eva Novak');

    expect(await screen.findByText('Eva Novak is confirmed')).toBeOnTheScreen();
  });

  it('adds a place to a full event once the organizer agrees', async () => {
    await renderAttendees({registrations, routes: fullEventRoutes});

    await pressButton('Confirm Eva Novak');
    await pressButton('Add a place');

    expect(await screen.findByText('Eva Novak is confirmed')).toBeOnTheScreen();
  });

  it('adds no place when the organizer declines', async () => {
    const {api} = await renderAttendees({registrations, routes: fullEventRoutes});

    await pressButton('Confirm Eva Novak');
    await pressButton('Cancel');

    expect(api.getRequests(CONFIRM_ROUTE)).toMatchObject([{params: {increaseCapacity: false}}]);
  });

  it('is not offered after the event', async () => {
    await renderAttendees({registrations, event: {registrationState: 'ended'}});

    expect(screen.getByText('Eva Novak')).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Confirm Eva Novak'})).toBeNull();
  });
});

describe('cancelling', () => {
  async function openMenu(event = {}) {
    const context = await renderAttendees({event, routes: {[CANCEL_ROUTE]: null}});
    await pressButton('Options for Eva Novak');
    return context;
  }

  it('cancels the registration after a confirmation', async () => {
    const {api} = await openMenu();

    await pressButton('Cancel registration');
    await pressButton('Yes, cancel it');

    expect(api.getRequests(CANCEL_ROUTE)).toMatchObject([{params: {scope: 'this'}}]);
  });

  it('sends nothing when the organizer keeps the registration', async () => {
    const {api} = await openMenu();

    await pressButton('Cancel registration');
    await pressButton('Keep it');

    expect(api.getRequests(CANCEL_ROUTE)).toEqual([]);
  });

  it('can include the following dates of a series', async () => {
    const {api} = await openMenu({seriesId: 'series-1'});

    await pressButton('Cancel for this and following dates');
    await pressButton('Yes, cancel it');

    expect(api.getRequests(CANCEL_ROUTE)).toMatchObject([{params: {scope: 'following'}}]);
  });
});
