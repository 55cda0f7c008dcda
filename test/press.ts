import {screen, userEvent} from '@testing-library/react-native';
import {advanceClock} from './clock';

/** Waits for the control with this accessibility role and name, and presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, {name}));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Also waits for the animation of a sheet, which hides the screen under it until it has closed. */
export async function pressControlAndWait(role: string, name: string | RegExp) {
  await pressControl(role, name);
  await advanceClock(500);
}

export function pressButtonAndWait(name: string | RegExp) {
  return pressControlAndWait('button', name);
}
