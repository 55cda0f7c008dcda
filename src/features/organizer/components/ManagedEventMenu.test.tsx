import {screen} from '@testing-library/react-native';
import {buildEventDetail, buildList, buildManagedEvent} from '../../../../test/builders';
import {pressButton, pressButtonAndWait} from '../../../../test/press';
import {renderOrganizerArea} from '../../../../test/renderOrganizerArea';

const ACTIONS = [
  'Change time',
  'Edit',
  'Attendees',
  'Notify',
  'Preview',
  'Publish',
  'Share',
  'Copy event',
  'Cancel event',
  'Delete draft',
];
const draft = buildManagedEvent({status: 'draft'});

async function openEventMenu(item = buildManagedEvent(), period = 'upcoming') {
  const context = await renderOrganizerArea({events: [item], path: `/organizer?period=${period}`});
  await pressButton('More actions: Swingout clinic');
  return context;
}

it.each([
  [
    'an upcoming event',
    buildManagedEvent(),
    'upcoming',
    ['Change time', 'Edit', 'Attendees', 'Notify', 'Share', 'Copy event', 'Cancel event'],
  ],
  ['a draft', draft, 'drafts', ['Edit', 'Preview', 'Publish', 'Copy event', 'Delete draft']],
  [
    'a cancelled event',
    buildManagedEvent({status: 'cancelled'}),
    'upcoming',
    ['Attendees', 'Share', 'Copy event'],
  ],
  [
    "a listed teacher's past event",
    buildManagedEvent({}, {canManageHost: false, canViewAttendees: false}),
    'past',
    ['Edit', 'Notify', 'Share'],
  ],
])('offers only the actions that apply to %s', async (_name, item, period, expectedActions) => {
  await openEventMenu(item, period);

  expect(ACTIONS.filter(name => screen.queryByRole('button', {name}))).toEqual(expectedActions);
});

it('opens the time fields of the editor', async () => {
  const {api} = await openEventMenu();
  api.setResponse('GET /events/:id', buildEventDetail({canEdit: true}));

  await pressButton('Change time');

  expect(await screen.findByText('When is it?')).toBeVisible();
});

it('shares the public link', async () => {
  const {services} = await openEventMenu();

  await pressButton('Share');

  expect(services.sharing.shareLink).toHaveBeenCalledWith({
    title: 'Swingout clinic',
    url: 'https://korak.test/events/event-1',
  });
});

it('marks the row after a cancellation', async () => {
  const {api} = await openEventMenu();
  api.setResponse('POST /events/event-1/cancel', buildEventDetail({status: 'cancelled'}));
  api.setResponse('GET /me/managed-events', buildList([buildManagedEvent({status: 'cancelled'})]));

  await pressButtonAndWait('Cancel event');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('Cancelled')).toBeVisible();
});

it('publishes a draft after a confirmation', async () => {
  const {api} = await openEventMenu(draft, 'drafts');
  api.setResponse('POST /events/event-1/publish', buildEventDetail());

  await pressButton('Publish');
  await screen.findByText('Publish “Swingout clinic”?');
  await pressButton('Publish now');

  expect(await screen.findByText('Event published')).toBeOnTheScreen();
});

it('warns before publishing a draft that starts in the past', async () => {
  await openEventMenu(
    buildManagedEvent({status: 'draft', startAt: '2027-01-03T11:00:00+01:00'}),
    'drafts',
  );

  await pressButton('Publish');

  expect(await screen.findByText(/^The start date is in the past/)).toBeOnTheScreen();
});

it('does not cancel on the second tap of a double tap', async () => {
  const {api} = await openEventMenu();

  await pressButton('Cancel event');
  await pressButtonAndWait('Yes, cancel it');

  expect(api.getRequests('POST /events/:id/cancel')).toEqual([]);
});
