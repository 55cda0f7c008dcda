import {act, screen} from '@testing-library/react-native';
import {Keyboard, KeyboardAvoidingView, Platform} from 'react-native';
import {renderNewEvent} from '../editors';
import {emitDeviceEvent} from '../emitDeviceEvent';
import {pressButton} from '../press';
import {renderEventDetail} from '../renderEventDetail';
import {listAncestors, sumAncestorPadding} from './layout';

const windowFrame = {x: 0, y: 0, width: 390, height: 844};
const keyboardFrame = {screenX: 0, screenY: 508, width: 390, height: 336};
const [showEvent, hideEvent] = Platform.select({
  ios: ['keyboardWillShow', 'keyboardWillHide'],
  android: ['keyboardDidShow', 'keyboardDidHide'],
});

async function showKeyboardUnder(element) {
  const area = listAncestors(element).find(ancestor => ancestor.type === KeyboardAvoidingView);
  const layoutEvent = {persist: jest.fn(), nativeEvent: {layout: windowFrame}};
  await act(() => area.children[0].props.onLayout(layoutEvent));
  await emitDeviceEvent(showEvent, {endCoordinates: keyboardFrame});
}

async function renderEditorButton() {
  await renderNewEvent();
  return screen.findByRole('button', {name: /^Next/});
}

async function renderSheetButton() {
  await renderEventDetail();
  await pressButton('Register');
  return screen.findByRole('button', {name: 'Confirm registration'});
}

afterEach(() => emitDeviceEvent('keyboardDidHide'));

it.each([
  ['form', renderEditorButton],
  ['sheet', renderSheetButton],
])('keeps the submit button of a %s above the keyboard', async (_name, renderButton) => {
  const button = await renderButton();

  await showKeyboardUnder(button);

  expect(sumAncestorPadding(button, 'paddingBottom')).toBeGreaterThanOrEqual(keyboardFrame.height);
});

it('moves the submit button back when the keyboard closes', async () => {
  const button = await renderEditorButton();
  const initialPadding = sumAncestorPadding(button, 'paddingBottom');
  await showKeyboardUnder(button);

  await emitDeviceEvent(hideEvent, {});

  expect(sumAncestorPadding(button, 'paddingBottom')).toBe(initialPadding);
});

it('closes the keyboard when a sheet opens over a form', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await renderNewEvent();
  await emitDeviceEvent('keyboardDidShow', {endCoordinates: keyboardFrame});

  await pressButton(/style/i);

  expect(dismiss).toHaveBeenCalled();
});
