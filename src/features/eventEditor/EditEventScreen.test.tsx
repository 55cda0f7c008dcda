import {screen} from '@testing-library/react-native';
import {
  buildEditableEvent,
  getLastBody,
  openStep,
  renderSavedEvent,
  saveChanges,
} from '../../../test/editors';
import {buildErrorResponse, networkFailure} from '../../../test/fakes/api';
import {fillField} from '../../../test/fillField';
import {pressButtonAndWait, pressControlAndWait} from '../../../test/press';

const audience = {recipientCount: 14, registeredCount: 9, followerCount: 5, occurrenceCount: 1};

describe('opening', () => {
  it('opens a section from Review', async () => {
    await renderSavedEvent();

    await pressButtonAndWait(/^Where/);

    expect(screen.getByLabelText('Venue')).toHaveDisplayValue('Stara dvorana');
  });

  it.each([
    ["You can't edit this event", {canEdit: false}],
    ['This event is cancelled', {status: 'cancelled'}],
    ['The start date is in the past.', {status: 'draft', startAt: '2027-01-08T11:00:00+01:00'}],
  ])('says "%s" for %j', async (expectedText, overrides) => {
    await renderSavedEvent(overrides);

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe('saving a published event', () => {
  it('says who will be notified of a new time', async () => {
    await renderSavedEvent({}, {step: 'when', routes: {'GET /events/:id/audience': audience}});
    await fillField('Start time', '12:00');

    await pressButtonAndWait('Save changes');

    expect(await screen.findByText('14 people will be notified')).toBeVisible();
  });

  it('says that a new title notifies nobody', async () => {
    await renderSavedEvent({}, {step: 'basics'});
    await fillField('Title', 'New title');

    await pressButtonAndWait('Save changes');

    expect(screen.getByText(/won't be notified/)).toBeVisible();
  });

  it('sends the chosen scope', async () => {
    const {api} = await renderSavedEvent({seriesId: 'series-1'}, {step: 'when'});
    await fillField('Start time', '12:00');

    await pressButtonAndWait('Save changes');
    await pressControlAndWait('radio', /This and following/);
    await pressButtonAndWait('Save');

    expect(api.getRequests('PUT /events/:id')).toMatchObject([{params: {scope: 'following'}}]);
  });

  it('sends nothing when the confirmation is declined', async () => {
    const {api} = await renderSavedEvent({}, {step: 'when'});
    await fillField('Start time', '12:00');

    await pressButtonAndWait('Save changes');
    await pressButtonAndWait('Keep editing');

    expect(api.getRequests('PUT /events/:id')).toEqual([]);
  });

  it('removes the role imbalance when a role is no longer required', async () => {
    const {api} = await renderSavedEvent(
      {roleRequired: true, maxRoleImbalance: 2},
      {step: 'registration'},
    );

    await pressControlAndWait('switch', /Ask for a role/);
    await saveChanges();

    expect(getLastBody(api, 'PUT /events/:id').maxRoleImbalance).toBeNull();
  });

  it('keeps the typed text after a failure', async () => {
    await renderSavedEvent({}, {step: 'basics', routes: {'PUT /events/:id': networkFailure}});
    await fillField('Title', 'New title');

    await saveChanges();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('New title');
  });

  it('opens the step of a field that the server refuses', async () => {
    const refusal = buildErrorResponse(409, 'capacity_below_confirmed', {
      details: {confirmedCount: 3},
    });
    await renderSavedEvent({}, {step: 'registration', routes: {'PUT /events/:id': refusal}});
    await fillField('Capacity', '2');
    await openStep('Review');

    await saveChanges();

    expect(screen.getByHintText(/3 are already confirmed/)).toHaveDisplayValue('2');
  });
});

describe('version conflict', () => {
  async function saveTitleAfter(theirChanges) {
    const {api} = await renderSavedEvent({}, {step: 'basics'});
    await fillField('Title', 'My title');
    api.setResponse('GET /events/:id', buildEditableEvent({version: 2, ...theirChanges}));
    api.setResponse('PUT /events/:id', buildErrorResponse(409, 'version_conflict'));
    await saveChanges();
    return api;
  }

  it('sends the changes of both people on the next save', async () => {
    const api = await saveTitleAfter({priceText: '40 €'});

    await saveChanges();

    expect(getLastBody(api, 'PUT /events/:id')).toMatchObject({
      version: 2,
      title: 'My title',
      priceText: '40 €',
    });
  });

  it('names a field that both changed', async () => {
    await saveTitleAfter({title: 'Their title'});

    expect(screen.getByText(/You both changed: title/)).toBeVisible();
  });

  it('takes their value on request', async () => {
    await saveTitleAfter({title: 'Their title'});

    await pressButtonAndWait('Use their version');

    expect(screen.getByText('Their title')).toBeVisible();
  });

  it('succeeds when the newer version already has the same values', async () => {
    await saveTitleAfter({title: 'My title'});

    expect(screen.getByText('Changes saved')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it('cancels this and the following occurrences', async () => {
    const {api} = await renderSavedEvent({seriesId: 'series-1'});

    await pressButtonAndWait('Cancel event');
    await pressControlAndWait('radio', /This and following/);
    await pressButtonAndWait('Yes, cancel it');

    expect(api.getRequests('POST /events/event-1/cancel')).toMatchObject([
      {params: {scope: 'following'}},
    ]);
  });

  it('deletes a draft after confirmation', async () => {
    await renderSavedEvent({status: 'draft'}, {routes: {'DELETE /events/event-1': null}});

    await pressButtonAndWait('Delete draft');
    await pressButtonAndWait('Delete');

    expect(screen.getByText('Draft deleted')).toBeOnTheScreen();
  });

  it('opens a copy as a draft', async () => {
    const copy = buildEditableEvent({id: 'copy-1', status: 'draft'});
    await renderSavedEvent(
      {},
      {routes: {'POST /events/:id/copy': copy, 'GET /events/copy-1': copy}},
    );

    await pressButtonAndWait('Copy event');

    expect(await screen.findByText('Ready to publish?')).toBeVisible();
  });

  it('offers no copy to a listed teacher', async () => {
    await renderSavedEvent({canManageHost: false});

    expect(screen.getByRole('button', {name: 'Cancel event'})).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Copy event'})).toBeNull();
  });
});
