import {openAndroidDatePicker} from './openAndroidDatePicker';

function createFakeDialog(answersByMode) {
  return ({mode, onValueChange, onDismiss}) =>
    answersByMode[mode] ? onValueChange({}, new Date(answersByMode[mode])) : onDismiss();
}

it("chains date and time into a wall-clock time inside the device's daylight saving gap", async () => {
  const onChange = jest.fn();
  const openDialog = createFakeDialog({date: '2027-03-28T19:00Z', time: '2027-03-28T02:30Z'});

  await openAndroidDatePicker(openDialog, {mode: 'datetime', value: '', onChange});

  expect(onChange.mock.calls).toEqual([['2027-03-28T02:30']]);
});

it('changes nothing when the time dialog is dismissed', async () => {
  const onChange = jest.fn();
  const openDialog = createFakeDialog({date: '2027-03-28T19:00Z'});

  await openAndroidDatePicker(openDialog, {mode: 'datetime', value: '', onChange});

  expect(onChange).not.toHaveBeenCalled();
});
