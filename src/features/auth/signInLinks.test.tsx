import {screen} from '@testing-library/react-native';
import {buildUser} from '../../../test/builders';
import {pressButton} from '../../../test/press';
import {renderApp} from '../../../test/renderApp';

it("opens a link to sign-in in the device's language", async () => {
  await renderApp({path: '/sign-in', language: 'sl'});

  expect(screen.getByRole('heading', {name: 'Prijava v Korak'})).toBeVisible();
});

it('sends a signed-in user from a link to sign-in to the tabs', async () => {
  await renderApp({path: '/sign-in', user: buildUser()});

  expect(await screen.findByText('My events')).toBeVisible();
});

it.each(['Terms of use', 'Privacy'])('opens %s over sign-in', async name => {
  await renderApp({path: '/sign-in'});

  await pressButton(name);

  expect(screen.getByText('Send code', {includeHiddenElements: true})).not.toBeVisible();
});
