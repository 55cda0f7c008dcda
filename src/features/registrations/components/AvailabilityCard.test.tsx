import {screen} from '@testing-library/react-native';
import {buildEventDetail, buildRegistrationCounts} from '../../../../test/builders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {AvailabilityCard} from './AvailabilityCard';

const counts = buildRegistrationCounts({confirmedCount: 21, leaderCount: 10, followerCount: 11});
const mondayEvening = '2027-01-11T18:00:00+01:00';

it.each([
  ['3 places left', {capacity: 24, remainingCapacity: 3}],
  ['21 of 24', {capacity: 24, remainingCapacity: 3}],
  ['No places left', {capacity: 21, remainingCapacity: 0, registrationState: 'full'}],
  ['21 going', {}],
  ['10 leaders · 11 followers', {roleRequired: true}],
  ['Registration closes Mon 11 Jan, 18:00', {regClosesAt: mondayEvening}],
  [
    'Registration opens Mon 11 Jan, 18:00',
    {registrationState: 'not_yet_open', regOpensAt: mondayEvening},
  ],
  ['No registration in Korak', {registrationState: 'not_offered'}],
])('shows "%s" for %j', async (expectedText, overrides) => {
  await renderWithProviders(<AvailabilityCard event={buildEventDetail({counts, ...overrides})} />);

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('uses the Slovenian singular for 101 remaining places', async () => {
  const event = buildEventDetail({capacity: 101, remainingCapacity: 101});
  await renderWithProviders(<AvailabilityCard event={event} />, {language: 'sl'});

  expect(screen.getByText('Še 101 prosto mesto')).toBeVisible();
});
