import type {AndroidNativeProps} from '@react-native-community/datetimepicker';
import {
  PICKER_TIME_ZONE,
  toFieldValue,
  toPickerDate,
  toPickerMinimum,
  type PickerProps,
} from './pickerDate';

const MONDAY = 1;

/** Android has no combined dialog, so `datetime` asks for the date and then for the time. */
export async function openAndroidDatePicker(
  openDialog: (options: AndroidNativeProps) => void,
  props: PickerProps,
): Promise<void> {
  function requestDate(mode: 'date' | 'time', value: Date, minimumDate?: Date) {
    return new Promise<Date | null>(resolve => {
      openDialog({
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

  const firstMode = props.mode === 'time' ? 'time' : 'date';
  let selectedDate = await requestDate(firstMode, toPickerDate(props), toPickerMinimum(props));
  if (selectedDate && props.mode === 'datetime') {
    selectedDate = await requestDate('time', selectedDate);
  }
  if (selectedDate) {
    props.onChange(toFieldValue(selectedDate, props.mode));
  }
}
