import {screen} from '@testing-library/react-native';
import {renderSavedEvent, saveDraft} from '../../../../test/editors';
import {fillField} from '../../../../test/fillField';
import {pressControlAndWait} from '../../../../test/press';

const weeklySeries = {seriesId: 'series-1', recurrence: {rule: 'weekly', until: '2027-01-31'}};

// The draft runs on Sunday 10 January from 11:00 to 14:00.
const renderDraft = overrides => renderSavedEvent({status: 'draft', ...overrides}, {step: 'when'});

describe('times', () => {
  it('keeps the duration when the start is cleared and typed again', async () => {
    await renderDraft();

    await fillField('Start time', '');
    await fillField('Start time', '12:30');

    expect(screen.getByLabelText('End time')).toHaveDisplayValue('15:30');
  });

  it('moves the closing of registration with the start, but not its opening', async () => {
    const {api} = await renderDraft({
      regOpensAt: '2027-01-05T08:00:00+01:00',
      regClosesAt: '2027-01-10T09:00:00+01:00',
    });

    await fillField('Start date', '2027-01-17');

    expect(await saveDraft(api)).toMatchObject({
      regOpensAt: '2027-01-05T08:00',
      regClosesAt: '2027-01-17T09:00',
    });
  });

  it('rolls an earlier end time to the next day', async () => {
    await renderDraft();

    await fillField('End time', '02:00');

    expect(screen.getByLabelText('End date')).toHaveDisplayValue('2027-01-11');
  });

  it('rolls the end back when its time is later again', async () => {
    await renderDraft({endAt: '2027-01-11T02:00:00+01:00'});

    await fillField('End time', '21:00');

    expect(screen.getByLabelText('End date')).toHaveDisplayValue('2027-01-10');
  });

  it('keeps the end date of an event that lasts several days', async () => {
    await renderDraft({endAt: '2027-01-12T16:00:00+01:00'});

    await fillField('End time', '17:00');

    expect(screen.getByLabelText('End date')).toHaveDisplayValue('2027-01-12');
  });
});

describe('recurrence', () => {
  it('counts 10 weekly dates from tomorrow until 70 days from today', async () => {
    await renderDraft();

    await pressControlAndWait('radio', 'Weekly');
    await fillField('Until', '2027-03-20');

    expect(screen.getByText('10 dates · last on 14 Mar')).toBeVisible();
  });

  it('skips a pressed date', async () => {
    const {api} = await renderDraft(weeklySeries);

    await pressControlAndWait('checkbox', '17 Jan');

    expect((await saveDraft(api)).recurrence.skippedDates).toEqual(['2027-01-17']);
  });

  it('names the last valid date of a series over the limit', async () => {
    await renderDraft(weeklySeries);

    await fillField('Until', '2028-06-01');

    expect(screen.getByText(/at most 52 dates.*2 Jan 2028/)).toBeVisible();
  });

  it('names the weekday of a monthly rule', async () => {
    await renderDraft();

    await pressControlAndWait('radio', 'Monthly');

    expect(screen.getByRole('radio', {name: 'Second Sunday of the month'})).toBeChecked();
  });

  it('removes the series of a draft that no longer repeats', async () => {
    const {api} = await renderDraft(weeklySeries);

    await pressControlAndWait('radio', 'Never');

    expect((await saveDraft(api)).removeRecurrence).toBe(true);
  });

  it('keeps the dates of an imported series', async () => {
    const {api} = await renderDraft({
      seriesId: 'series-1',
      recurrence: {rule: 'custom', until: '2027-01-31'},
    });

    await fillField('Start time', '12:00');

    const {recurrence, removeRecurrence} = await saveDraft(api);
    expect([recurrence, removeRecurrence]).toEqual([undefined, false]);
  });

  it('shows the rule of a published series as text', async () => {
    await renderSavedEvent(weeklySeries, {step: 'when'});

    expect(screen.getByText('Weekly · until 31 Jan')).toBeVisible();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});
