import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {
  PICKER_TIME_ZONE,
  toFieldValue,
  toPickerDate,
  toPickerMinimum,
  type PickerProps,
} from './pickerDate';

const MONDAY = 1;

function openDialog(mode: 'date' | 'time', value: Date, minimumDate?: Date) {
  return new Promise<Date | null>(resolve => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      timeZoneName: PICKER_TIME_ZONE,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
    });
  });
}

/** Android has no combined dialog, so `datetime` asks for the date and then for the time. */
export async function openAndroidDatePicker(props: PickerProps): Promise<void> {
  const {mode, onChange} = props;
  const firstMode = mode === 'time' ? 'time' : 'date';
  let date = await openDialog(firstMode, toPickerDate(props), toPickerMinimum(props));
  if (date && mode === 'datetime') {
    date = await openDialog('time', date);
  }
  if (date) {
    onChange(toFieldValue(date, mode));
  }
}
