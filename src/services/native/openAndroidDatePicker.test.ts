import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {openAndroidDatePicker} from './openAndroidDatePicker';

function answerDialogs(answersByMode) {
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({mode, onValueChange, onDismiss}) =>
      answersByMode[mode] ? onValueChange({}, new Date(answersByMode[mode])) : onDismiss(),
    );
}

it("chains date and time into a wall-clock time inside the device's daylight saving gap", async () => {
  const onChange = jest.fn();
  answerDialogs({date: '2027-03-28T19:00Z', time: '2027-03-28T02:30Z'});

  await openAndroidDatePicker({mode: 'datetime', value: '', onChange});

  expect(onChange.mock.calls).toEqual([['2027-03-28T02:30']]);
});

it('changes nothing when the time dialog is dismissed', async () => {
  const onChange = jest.fn();
  answerDialogs({date: '2027-03-28T19:00Z'});

  await openAndroidDatePicker({mode: 'datetime', value: '', onChange});

  expect(onChange).not.toHaveBeenCalled();
});
