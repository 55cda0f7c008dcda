import {screen} from '@testing-library/react-native';
import {buildEditableEvent, renderSavedEvent} from '../../../test/editors';
import {pendingResponse} from '../../../test/fakes/api';
import {pressButton, pressButtonAndWait} from '../../../test/press';

const PUBLISH_ROUTE = 'POST /events/:id/publish';
const pastSchedule = {startAt: '2027-01-02T11:00:00+01:00', endAt: '2027-01-02T14:00:00+01:00'};

function renderDraft(overrides = {}, step = 'review') {
  const routes = {[PUBLISH_ROUTE]: buildEditableEvent()};
  return renderSavedEvent({status: 'draft', ...overrides}, {step, routes});
}

it('does not publish on the second tap of a double tap that opened Review', async () => {
  const {api} = await renderDraft({}, 'when');

  await pressButton('Review');
  await pressButtonAndWait('Publish');

  expect(api.getRequests(PUBLISH_ROUTE)).toEqual([]);
});

it('shows the event as published before it has loaded again', async () => {
  const {api} = await renderDraft();
  api.setResponse('GET /events/:id', pendingResponse);

  await pressButtonAndWait('Publish');

  expect(screen.getByRole('button', {name: 'Register'})).toBeVisible();
});

describe('a draft that starts in the past', () => {
  it('opens its dates when the organizer declines to publish', async () => {
    const {api} = await renderDraft(pastSchedule);

    await pressButtonAndWait('Publish');
    await pressButtonAndWait('Change date');

    expect(screen.getByLabelText('Start date')).toBeVisible();
    expect(api.getRequests(PUBLISH_ROUTE)).toEqual([]);
  });

  it('is published after confirmation', async () => {
    const {api} = await renderDraft(pastSchedule);

    await pressButtonAndWait('Publish');
    await pressButtonAndWait('Publish anyway');

    expect(api.getRequests(PUBLISH_ROUTE)).toHaveLength(1);
  });
});
