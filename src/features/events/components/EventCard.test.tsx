import {screen} from '@testing-library/react-native';
import {buildEventCard} from '../../../../test/builders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {EventCard} from './EventCard';

it.each([
  ['35 €', {}],
  ['3 places left', {remainingCapacity: 3}],
  ['Full', {remainingCapacity: 0}],
  ['Weekly', {type: 'class', seriesRule: 'weekly'}],
  ['Registered', {remainingCapacity: 0, registration: {status: 'confirmed'}}],
  ['Waitlisted · 2nd', {registration: {status: 'waitlisted', waitlistPosition: 2}}],
  ['Cancelled by organizer', {registration: {status: 'cancelled_by_organizer'}}],
  ['Cancelled', {status: 'cancelled'}],
])('shows the badge "%s" for %j', async (expectedLabel, overrides) => {
  await renderWithProviders(<EventCard event={buildEventCard(overrides)} />);

  expect(screen.getByText(expectedLabel)).toBeVisible();
});

it("replaces its own badge with the caller's", async () => {
  await renderWithProviders(<EventCard event={buildEventCard()} badge={{label: 'Following'}} />);

  expect(screen.getByText('Following')).toBeVisible();
  expect(screen.queryByText('35 €')).toBeNull();
});

it.each([
  ['11:00 · Workshop', false, {}],
  ['Sun 11:00 · Workshop', true, {}],
  [
    'All day · Workshop',
    false,
    {startAt: '2027-02-07T00:00:00+01:00', endAt: '2027-02-08T00:00:00+01:00'},
  ],
  [
    '7 Feb 11:00 · Workshop',
    true,
    {startAt: '2027-02-07T11:00:00+01:00', endAt: '2027-02-07T12:00:00+01:00'},
  ],
  ['10–12 Jan · Workshop', false, {endAt: '2027-01-12T14:00:00+01:00'}],
])('has the overline "%s" with showsDate %s', async (expectedText, showsDate, overrides) => {
  await renderWithProviders(<EventCard event={buildEventCard(overrides)} showsDate={showsDate} />);

  expect(screen.getByText(expectedText)).toBeVisible();
});

it.each([
  [1, 'Še 1 prosto mesto'],
  [2, 'Še 2 prosti mesti'],
  [3, 'Še 3 prosta mesta'],
  [5, 'Še 5 prostih mest'],
])('declines %i remaining places in Slovenian', async (remainingCapacity, expectedLabel) => {
  const event = buildEventCard({remainingCapacity});
  await renderWithProviders(<EventCard event={event} />, {language: 'sl'});

  expect(screen.getByText(expectedLabel)).toBeVisible();
});

it('has no controls as a preview', async () => {
  await renderWithProviders(<EventCard event={buildEventCard()} isPreview />);

  expect(screen.queryByRole('button')).toBeNull();
  expect(screen.queryByRole('checkbox')).toBeNull();
});
