import {fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {buildUser} from '../../test/builders';
import {STORED_TOKEN} from '../../test/createTestContext';
import {buildErrorResponse} from '../../test/fakes/api';
import {pressButton} from '../../test/press';
import {renderWithProviders} from '../../test/renderWithProviders';
import {completeSignIn} from '../../test/signIn';
import {baseApi} from '../api/baseApi';
import {Button} from '../components/Button';
import {SignedInOnly} from '../components/SignedInOnly';
import {SignInPrompt} from '../components/SignInPrompt';
import {TextField} from '../components/TextField';
import {useGuardedAction} from './useGuardedAction';

const {useSaveMutation} = baseApi.injectEndpoints({
  endpoints: build => ({save: build.mutation({query: () => ({url: '/events', method: 'POST'})})}),
});

const summary = {title: 'Swingout clinic', reason: 'It is saved after sign-in.'};
const expiredSession = {
  user: buildUser(),
  routes: {
    'POST /events': ({token}) =>
      token === STORED_TOKEN ? buildErrorResponse(401, 'unauthenticated') : null,
  },
};

function Form() {
  const [title, setTitle] = useState('');
  const [save] = useSaveMutation();
  const runGuardedAction = useGuardedAction();
  return (
    <>
      <TextField label="Title" value={title} onChangeText={setTitle} />
      <Button label="Save" onPress={() => runGuardedAction(() => save().unwrap(), {summary})} />
      <SignInPrompt title="Guest" />
    </>
  );
}

const getSentTokens = api => api.getRequests('POST /events').map(({token}) => token);

it('shows the toast instead of sign-in when offline', async () => {
  await renderWithProviders(<Form />, {isOnline: false});

  await pressButton('Save');

  expect(screen.getByText("You're offline")).toBeVisible();
  expect(screen.queryByLabelText('E-mail address')).toBeNull();
});

it('shows a guest the pending action on the sign-in screen', async () => {
  await renderWithProviders(<Form />);

  await pressButton('Save');

  expect(screen.getByText(summary.reason)).toBeVisible();
});

it("runs a guest's action after sign-in", async () => {
  const {api} = await renderWithProviders(<Form />);
  await pressButton('Save');

  await completeSignIn();

  expect(getSentTokens(api)).toEqual(['new-token']);
});

it('drops the action when the guest leaves sign-in', async () => {
  const {api} = await renderWithProviders(<Form />);
  await pressButton('Save');

  await pressButton('Back');
  await pressButton('Sign in');
  await completeSignIn();

  expect(getSentTokens(api)).toEqual([]);
});

it('repeats the action after a 401 and sign-in', async () => {
  const {api} = await renderWithProviders(<Form />, expiredSession);
  await pressButton('Save');

  await completeSignIn();

  expect(getSentTokens(api)).toEqual([STORED_TOKEN, 'new-token']);
});

it('drops the action when another account signs in after a 401', async () => {
  const {api} = await renderWithProviders(<Form />, expiredSession);
  api.setResponse('POST /auth/sessions', {token: 'new-token', user: buildUser({id: 'user-2'})});
  await pressButton('Save');

  await completeSignIn();

  expect(getSentTokens(api)).toEqual([STORED_TOKEN]);
});

it('keeps the values of a signed-in form through a 401 and sign-in', async () => {
  await renderWithProviders(
    <SignedInOnly fallback={null}>
      <Form />
    </SignedInOnly>,
    expiredSession,
  );
  fireEvent.changeText(screen.getByLabelText('Title'), 'Balboa basics');
  await pressButton('Save');

  await completeSignIn();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Balboa basics');
});

it('shows any other failure in a toast', async () => {
  const routes = {'POST /events': buildErrorResponse(403, 'forbidden')};
  await renderWithProviders(<Form />, {user: buildUser(), routes});

  await pressButton('Save');

  expect(screen.getByText("You don't have permission to do this.")).toBeVisible();
});
