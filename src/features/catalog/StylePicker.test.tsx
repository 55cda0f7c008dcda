import {fireEvent, screen, userEvent, within} from '@testing-library/react-native';
import {networkFailure} from '../../../test/fakes/api';
import {pressControl} from '../../../test/press';
import {renderWithProviders} from '../../../test/renderWithProviders';
import {StylePicker} from './StylePicker';

async function renderPicker(props = {}, options = {}) {
  const onChange = jest.fn();
  await renderWithProviders(
    <StylePicker isOpen value={[]} onChange={onChange} onClose={jest.fn()} {...props} />,
    options,
  );
  return onChange;
}

it('appends a pressed style to the selection', async () => {
  const onChange = await renderPicker({value: ['salsa']});

  await pressControl('checkbox', 'Balboa');

  expect(onChange).toHaveBeenCalledWith(['salsa', 'balboa']);
});

it('selects a whole family', async () => {
  const onChange = await renderPicker();
  const family = within(await screen.findByLabelText('Swing'));

  await userEvent.press(family.getByRole('button', {name: 'Select all'}));

  expect(onChange).toHaveBeenCalledWith(['lindy-hop', 'balboa']);
});

it('refuses a selection above maxCount', async () => {
  const onChange = await renderPicker({value: ['salsa'], maxCount: 1});

  await pressControl('checkbox', 'Balboa');

  expect(screen.getByText('Choose at most 1.')).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});

it('names styles in the current language', async () => {
  await renderPicker({}, {language: 'sl'});

  expect(await screen.findByRole('checkbox', {name: 'Argentinski tango'})).toBeOnTheScreen();
});

it('says when no style matches the search', async () => {
  await renderPicker();

  fireEvent.changeText(await screen.findByLabelText('Search styles'), 'xyz');

  expect(await screen.findByText(/No style has that name/)).toBeOnTheScreen();
});

it('offers Retry when the catalog fails to load', async () => {
  await renderPicker({}, {routes: {'GET /styles': networkFailure}});

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});
