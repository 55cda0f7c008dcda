import {nativeModules} from './nativeModules';
import {fireEvent, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {ModalSheet} from '../../src/components/ModalSheet';
import {DateField} from '../../src/services/native/DateField';
import {advanceClock} from '../clock';
import {pressButton} from '../press';
import {renderWithProviders} from '../renderWithProviders';

async function renderField(props = {}, options = {}) {
  const onChange = jest.fn();
  await renderWithProviders(
    <DateField label="Start" mode="date" value="2027-01-12" onChange={onChange} {...props} />,
    options,
  );
  return onChange;
}

async function selectInIosSheet(timestamp) {
  await pressButton(/^Start/);
  fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {nativeEvent: {timestamp}});
}

async function pickInstant(instant) {
  const timestamp = Date.parse(instant);
  if (Platform.OS === 'ios') {
    await selectInIosSheet(timestamp);
    await pressButton('Done');
  } else {
    nativeModules.RNCDatePicker.open.mockResolvedValue({action: 'dateSetAction', timestamp});
    nativeModules.RNCTimePicker.open.mockResolvedValue({action: 'timeSetAction', timestamp});
    await pressButton(/^Start/);
  }
  await advanceClock(1000);
}

async function dismissPicker() {
  if (Platform.OS === 'ios') {
    await selectInIosSheet(Date.parse('2027-02-01T00:00Z'));
    await advanceClock(500);
    await pressButton('Close');
  } else {
    nativeModules.RNCDatePicker.open.mockResolvedValue({action: 'dismissedAction'});
    await pressButton(/^Start/);
  }
  await advanceClock(1000);
}

it.each([
  ['en', 'Tue 12 Jan, 19:00'],
  ['sl', 'tor., 12. jan., 19:00'],
])('shows its value in the language %s', async (language, expected) => {
  await renderField({mode: 'datetime', value: '2027-01-12T19:00'}, {language});

  expect(screen.getByText(expected)).toBeVisible();
});

it.each([
  ['date', '2027-02-01'],
  ['time', '23:30'],
  ['datetime', '2027-02-01T23:30'],
])("reports the picked %s without the device's offset", async (mode, expected) => {
  const onChange = await renderField({mode, value: ''});

  await pickInstant('2027-02-01T23:30Z');

  expect(onChange.mock.calls).toEqual([[expected]]);
});

it('keeps its value when the picker is dismissed', async () => {
  const onChange = await renderField();

  await dismissPicker();

  expect(onChange).not.toHaveBeenCalled();
});

it('clears an optional value', async () => {
  const onChange = await renderField({isClearable: true});

  await pressButton(/^Clear/);

  expect(onChange).toHaveBeenCalledWith('');
});

it('picks a date from inside another sheet', async () => {
  const onChange = jest.fn();
  await renderWithProviders(
    <ModalSheet title="Dates" isOpen onClose={jest.fn()}>
      <DateField label="Start" mode="date" value="" onChange={onChange} />
    </ModalSheet>,
  );

  await pickInstant('2027-02-01T00:00Z');

  expect(onChange).toHaveBeenCalledWith('2027-02-01');
});
