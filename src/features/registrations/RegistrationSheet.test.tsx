import {screen, userEvent} from '@testing-library/react-native';
import {buildEventCard, buildList, buildRegistration} from '../../../test/builders';
import {advanceClock} from '../../../test/clock';
import {buildErrorResponse, pendingResponse, timeoutFailure} from '../../../test/fakes/api';
import {pressButton, pressControl} from '../../../test/press';
import {renderEventDetail} from '../../../test/renderEventDetail';
import {completeSignIn} from '../../../test/signIn';

const CREATE_ROUTE = 'POST /events/event-1/registrations';

async function openSheet(eventOverrides = {}, routes = {}) {
  const context = await renderEventDetail(eventOverrides, {
    routes: {[CREATE_ROUTE]: buildRegistration(), ...routes},
  });
  await pressButton(/^(Register|Join waitlist)$/);
  await screen.findByLabelText('Your name');
  return context;
}

async function submitWithConsent() {
  await pressControl('checkbox', /Share these details/);
  await pressButton(/Confirm registration|Join the waitlist/);
  await advanceClock(100);
}

describe('form', () => {
  it('sends the prefilled name, the role and the trimmed partner name', async () => {
    const {api} = await openSheet({roleRequired: true});
    await pressControl('radio', /Follower/);
    await userEvent.paste(screen.getByLabelText("Partner's name (optional)"), ' Žiga Čuš ');

    await submitWithConsent();

    expect(api.getRequests(CREATE_ROUTE)[0].body).toEqual({
      id: expect.any(String),
      attendeeName: 'Eva Novak',
      danceRole: 'follower',
      partnerName: 'Žiga Čuš',
      hasConsent: true,
    });
  });

  it('requires consent, which starts unticked', async () => {
    const {api} = await openSheet();

    await pressButton('Confirm registration');

    expect(await screen.findByText(/Tick this to register/)).toBeOnTheScreen();
    expect(api.getRequests(CREATE_ROUTE)).toEqual([]);
  });

  it('requires a role when the event does', async () => {
    await openSheet({roleRequired: true});

    await submitWithConsent();

    expect(await screen.findByText('Choose your role.')).toBeOnTheScreen();
  });

  it.each([
    [{}, []],
    [{roleRequired: true}, ['Leader', 'Follower', 'None']],
    [{roleRequired: true, maxRoleImbalance: 1}, ['Leader', 'Follower']],
  ])('for %j offers the roles %j', async (overrides, expectedRoles) => {
    await openSheet(overrides);

    const roles = ['Leader', 'Follower', 'None'].filter(role => screen.queryByText(role));
    expect(roles).toEqual(expectedRoles);
  });

  it('warns before submitting that the chosen role would wait', async () => {
    await openSheet({roleRequired: true, maxRoleImbalance: 1, waitlistedRoles: ['follower']});

    await pressControl('radio', /Follower/);

    expect(screen.getByText(/To keep roles balanced/)).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    await openSheet();
    await userEvent.paste(screen.getByLabelText("Partner's name (optional)"), 'Žiga');
    await advanceClock(500);

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('ignores a second press while submitting', async () => {
    const {api} = await openSheet({}, {[CREATE_ROUTE]: pendingResponse});
    await submitWithConsent();

    await pressButton('Confirm registration');

    expect(api.getRequests(CREATE_ROUTE)).toHaveLength(1);
  });
});

describe('result', () => {
  it('shows Confirmed, followed by a toast', async () => {
    await openSheet();
    await submitWithConsent();
    await screen.findByText('Confirmed');

    await pressButton('Done');
    await advanceClock(1_000);

    expect(screen.queryByText('Confirmed')).toBeNull();
    expect(screen.getByText("You're registered")).toBeVisible();
  });

  it('shows the waitlist position on a full event', async () => {
    const registration = buildRegistration({status: 'waitlisted', waitlistPosition: 3});
    await openSheet({registrationState: 'full'}, {[CREATE_ROUTE]: registration});

    await submitWithConsent();

    expect(await screen.findByText("You're 3rd on the waitlist")).toBeOnTheScreen();
  });

  it('shows the status of each date of a course', async () => {
    const occurrences = [10, 17, 24].map((day, index) =>
      buildEventCard({id: `event-${index + 1}`, startAt: `2027-01-${day}T11:00:00+01:00`}),
    );
    const registrations = [
      buildRegistration(),
      buildRegistration({eventId: 'event-2', status: 'waitlisted'}),
    ];
    const routes = {
      'GET /events/:id/occurrences': buildList(occurrences),
      'POST /events/event-1/series-registrations': buildList(registrations),
    };
    await openSheet({seriesId: 'series-1'}, routes);
    await pressControl('radio', /This and all following dates/);

    await submitWithConsent();

    const badges = await screen.findAllByText(/^(Confirmed|Waitlisted|Not open)$/);
    expect(badges.map(badge => badge.props.children)).toEqual([
      'Confirmed',
      'Waitlisted',
      'Not open',
    ]);
  });
});

describe('failures', () => {
  it('repeats the client id on Retry after a timeout', async () => {
    const {api} = await openSheet({}, {[CREATE_ROUTE]: timeoutFailure});
    await submitWithConsent();

    await pressButton('Retry');

    const [firstRequest, secondRequest] = api.getRequests(CREATE_ROUTE);
    expect(secondRequest.body.id).toBe(firstRequest.body.id);
  });

  it('shows the result of an attempt that timed out but was stored', async () => {
    const {api, event} = await openSheet({}, {[CREATE_ROUTE]: timeoutFailure});
    api.setResponse('GET /events/:id', {...event, registration: buildRegistration()});

    await submitWithConsent();

    expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
  });

  it('refreshes the event after a 409', async () => {
    const conflict = buildErrorResponse(409, 'registration_not_open');
    const {api, event} = await openSheet({}, {[CREATE_ROUTE]: conflict});
    api.setResponse('GET /events/:id', {...event, registrationState: 'closed'});

    await submitWithConsent();

    expect(await screen.findByText("Registration for this event isn't open.")).toBeOnTheScreen();
    expect(
      await screen.findByRole('button', {
        name: 'Confirm registration',
        disabled: true,
        busy: false,
      }),
    ).toBeOnTheScreen();
  });

  it('resumes after a 401 once the user has signed in again', async () => {
    const respond = ({token}) =>
      token === 'new-token' ? buildRegistration() : buildErrorResponse(401, 'unauthenticated');
    await openSheet({}, {[CREATE_ROUTE]: respond});
    await submitWithConsent();

    await completeSignIn();

    expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
  });
});
