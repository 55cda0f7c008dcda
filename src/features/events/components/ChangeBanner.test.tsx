import {screen} from '@testing-library/react-native';
import {buildEventDetail} from '../../../../test/builders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {ChangeBanner} from './ChangeBanner';

function renderChange(overrides) {
  const event = buildEventDetail();
  const change = {
    isLastMinute: false,
    previousStartAt: event.startAt,
    previousEndAt: event.endAt,
    previousVenue: event.venue,
    previousAddress: event.address,
    previousCity: event.city,
    ...overrides,
  };
  return renderWithProviders(<ChangeBanner event={event} change={change} />);
}

it.each([
  ['Changed: time', {fields: ['startAt', 'endAt']}],
  ['Changed: time, venue', {fields: ['endAt', 'venue']}],
  ['Changed: venue · Last-minute', {fields: ['venue'], isLastMinute: true}],
])('has the title "%s" for %j', async (expectedTitle, change) => {
  await renderChange(change);

  expect(screen.getByText(expectedTitle)).toBeVisible();
});

it.each([
  ['2027-01-10T10:00', '2027-01-10T13:00', 'Was 10:00, now 11:00'],
  ['2027-01-10T11:00', '2027-01-10T13:00', 'Was 11:00 – 13:00, now 11:00 – 14:00'],
  ['2027-01-17T11:00', '2027-01-17T14:00', 'Was Sun 17 Jan, 11:00, now Sun 10 Jan, 11:00'],
])('describes the previous times %s to %s as "%s"', async (start, end, expectedMessage) => {
  await renderChange({
    fields: ['endAt'],
    previousStartAt: `${start}:00+01:00`,
    previousEndAt: `${end}:00+01:00`,
  });

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

it.each([
  [{previousVenue: 'Podhod'}, 'Was Podhod, now Stara dvorana'],
  [{previousCity: 'Kranj'}, 'Was Stara dvorana, Kranj, now Stara dvorana, Ljubljana'],
  [{}, 'The pin on the map has moved'],
])('describes the venue change %j as "%s"', async (change, expectedMessage) => {
  await renderChange({fields: ['venue'], ...change});

  expect(screen.getByText(expectedMessage)).toBeVisible();
});
