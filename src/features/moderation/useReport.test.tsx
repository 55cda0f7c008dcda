import {fireEvent, screen} from '@testing-library/react-native';
import {advanceClock} from '../../../test/clock';
import {buildErrorResponse, networkFailure} from '../../../test/fakes/api';
import {pressButton, pressControl} from '../../../test/press';
import {renderEventDetail} from '../../../test/renderEventDetail';
import {completeSignIn} from '../../../test/signIn';

const findCommentField = () => screen.findByLabelText('Details (optional)');

async function openReportSheet() {
  await pressButton('More actions');
  await pressButton('Report event');
  await advanceClock(1000);
}

async function renderFilledReport({response = null, comment = 'Sells shoes'} = {}) {
  const context = await renderEventDetail({}, {routes: {'POST /reports': response}});
  await openReportSheet();
  await pressControl('radio', 'Spam or a scam');
  fireEvent.changeText(await findCommentField(), comment);
  return context;
}

it('sends the reason and comment about the event', async () => {
  const {api, event} = await renderFilledReport();

  await pressButton('Send report');

  expect(await screen.findByText(/Thanks for telling us/)).toBeVisible();
  expect(api.getRequests('POST /reports')).toMatchObject([
    {body: {targetType: 'event', targetId: event.id, reason: 'spam', comment: 'Sells shoes'}},
  ]);
});

it('cannot be sent without a reason', async () => {
  await renderEventDetail();

  await openReportSheet();

  expect(await screen.findByRole('button', {name: 'Send report'})).toBeDisabled();
});

it('names the limit of a comment that is too long', async () => {
  await renderFilledReport({comment: 'a'.repeat(1001)});

  expect(await screen.findByText('Use at most 1,000 characters.')).toBeVisible();
});

it('retries a failed report with the same id and text', async () => {
  const {api} = await renderFilledReport({response: networkFailure});
  await pressButton('Send report');
  await screen.findByText(/We couldn't reach Korak/);

  await pressButton('Send report');

  const [firstAttempt, retry] = api.getRequests('POST /reports');
  expect(firstAttempt.body.id).toEqual(expect.any(String));
  expect(retry.body).toEqual(firstAttempt.body);
});

it('keeps the comment when the sheet is dismissed', async () => {
  await renderFilledReport();
  await advanceClock(500);
  await pressButton('Close');
  await advanceClock(1000);

  await openReportSheet();

  expect(await findCommentField()).toHaveDisplayValue('Sells shoes');
});

it('opens for a guest after sign-in', async () => {
  await renderEventDetail({}, {user: undefined});
  await openReportSheet();

  await completeSignIn();

  expect(await findCommentField()).toBeVisible();
});

it('is sent after an expired session is renewed', async () => {
  const {api} = await renderFilledReport({response: buildErrorResponse(401, 'unauthenticated')});
  await pressButton('Send report');
  api.setResponse('POST /reports', null);

  await completeSignIn();

  expect(await screen.findByText(/Thanks for telling us/)).toBeVisible();
});

it('is not offered to the host', async () => {
  await renderEventDetail({canEdit: true, canManageHost: true});

  await pressButton('More actions');

  await screen.findByRole('button', {name: 'Copy event'});
  expect(screen.queryByRole('button', {name: 'Report event'})).toBeNull();
});
