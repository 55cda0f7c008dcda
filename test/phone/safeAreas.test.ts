import {screen} from '@testing-library/react-native';
import {buildList, buildProfileCard, buildUser} from '../builders';
import {safeAreaInsets} from '../fakes/SafeArea';
import {pressButton} from '../press';
import {renderApp} from '../renderApp';
import {renderAttendees} from '../renderAttendees';
import {renderEventDetail} from '../renderEventDetail';
import {sumAncestorPadding} from './layout';

function expectBelowStatusBar(element) {
  expect(sumAncestorPadding(element, 'paddingTop')).toBeGreaterThanOrEqual(safeAreaInsets.top);
}

function expectAboveHomeIndicator(element) {
  expect(sumAncestorPadding(element, 'paddingBottom')).toBeGreaterThanOrEqual(
    safeAreaInsets.bottom,
  );
}

it('keeps a screen title below the status bar', async () => {
  await renderApp();

  expectBelowStatusBar(await screen.findByRole('heading', {name: 'Discover'}));
});

it('keeps the buttons on a cover below the status bar', async () => {
  await renderEventDetail();

  expectBelowStatusBar(screen.getByRole('button', {name: 'Back'}));
});

it('keeps the tabs above the home indicator', async () => {
  await renderApp();

  expectAboveHomeIndicator(await screen.findByRole('tab', {name: 'Search'}));
});

it('keeps an action bar above the home indicator', async () => {
  await renderEventDetail();

  expectAboveHomeIndicator(await screen.findByRole('button', {name: 'Register'}));
});

it("keeps a sheet's button above the home indicator", async () => {
  await renderEventDetail();
  await pressButton('Register');

  expectAboveHomeIndicator(await screen.findByRole('button', {name: 'Confirm registration'}));
});

it('ends a list without a bar below it above the home indicator', async () => {
  const profile = buildProfileCard();
  await renderApp({
    path: '/profile/following',
    user: buildUser(),
    routes: {'GET /me/follows': buildList([profile])},
  });

  expectAboveHomeIndicator(await screen.findByText(profile.name));
});

it('ends the attendee list above the home indicator when it has no action bar', async () => {
  await renderAttendees({event: {status: 'draft'}});

  expectAboveHomeIndicator(await screen.findByLabelText('Find a name'));
});
