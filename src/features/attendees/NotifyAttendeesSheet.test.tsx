import {screen, userEvent} from '@testing-library/react-native';
import {advanceClock} from '../../../test/clock';
import {buildErrorResponse, timeoutFailure} from '../../../test/fakes/api';
import {pressButton} from '../../../test/press';
import {renderAttendees} from '../../../test/renderAttendees';
import {completeSignIn} from '../../../test/signIn';

const SEND_ROUTE = 'POST /events/event-1/messages';
const audience = {recipientCount: 23, registeredCount: 20, followerCount: 3, occurrenceCount: 1};

const getField = () => screen.getByLabelText('Message');

async function writeMessage(text, response: unknown = {recipientCount: 23}) {
  const context = await renderAttendees({
    routes: {'GET /events/event-1/audience': audience, [SEND_ROUTE]: response},
  });
  await pressButton('Notify attendees');
  await userEvent.paste(await screen.findByLabelText('Message'), text);
  return context;
}

it('shows the recipient count', async () => {
  await writeMessage('');

  expect(await screen.findByText('23 people will be notified')).toBeVisible();
});

it('sends 500 code points', async () => {
  const {api} = await writeMessage('💃'.repeat(500));

  await pressButton('Send message');

  expect(api.getRequests(SEND_ROUTE)).toMatchObject([{body: {body: '💃'.repeat(500)}}]);
});

it.each([
  ['only spaces', '  '],
  ['501 characters', 'a'.repeat(501)],
])('does not send %s', async (_description, text) => {
  const {api} = await writeMessage(text);

  await pressButton('Send message');

  expect(getField()).toHaveProp('aria-invalid', true);
  expect(api.getRequests(SEND_ROUTE)).toEqual([]);
});

it('closes with a toast after sending', async () => {
  await writeMessage('Hall 2');

  await pressButton('Send message');
  await advanceClock(1_000);

  expect(screen.getByText('Message sent to 23 people')).toBeOnTheScreen();
  expect(screen.getByText('Eva Novak')).toBeVisible();
});

it('appends a quick message to the typed text', async () => {
  await writeMessage('Hi all!');

  await pressButton('What to bring');

  expect(getField()).toHaveDisplayValue(
    'Hi all! Please bring clean dance shoes and a bottle of water.',
  );
});

it('repeats the id and the text on Retry', async () => {
  const {api} = await writeMessage('Hall 2', timeoutFailure);
  await pressButton('Send message');

  await pressButton('Retry');

  const [first, second] = api.getRequests(SEND_ROUTE);
  expect(second.body).toEqual({id: first.body.id, body: 'Hall 2'});
});

it('uses another id for text that was edited after a timeout', async () => {
  const {api} = await writeMessage('Hall 2', timeoutFailure);
  await pressButton('Send message');

  await userEvent.paste(getField(), 'Hall 3');
  await pressButton('Retry');

  const [first, second] = api.getRequests(SEND_ROUTE);
  expect(second.body.id).not.toBe(first.body.id);
});

it('sends the message after an expired session is renewed', async () => {
  const {api} = await writeMessage('Hall 2', buildErrorResponse(401, 'unauthenticated'));
  await pressButton('Send message');
  api.setResponse(SEND_ROUTE, {recipientCount: 23});

  await completeSignIn();

  await screen.findByText('Message sent to 23 people');
  expect(api.getRequests(SEND_ROUTE).at(-1)).toMatchObject({
    token: 'new-token',
    body: {body: 'Hall 2'},
  });
});

it('asks before discarding typed text', async () => {
  await writeMessage('Hall 2');
  await advanceClock(500);

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
