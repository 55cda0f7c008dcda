import {toFieldValue, toPickerDate} from './pickerDate';

it.each([
  ['date', '2027-03-28'],
  ['time', '02:30'],
  ['datetime', '2027-03-28T02:30'],
])('round-trips the %s value %s', (mode, value) => {
  expect(toFieldValue(toPickerDate({mode, value}), mode)).toBe(value);
});

it.each([
  [undefined, '2027-01-09T19:00'],
  ['2027-02-01', '2027-02-01T19:00'],
])('opens an empty field with minimumDate %s on %s', (minimumDate, expected) => {
  const date = toPickerDate({mode: 'datetime', value: '', minimumDate});

  expect(toFieldValue(date, 'datetime')).toBe(expected);
});
