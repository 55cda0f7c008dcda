import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {advanceClock} from './clock';

export async function submitEmail(email = 'eva@example.com') {
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), email);
  await userEvent.press(screen.getByRole('button', {name: 'Send code'}));
}

export async function enterCode(code = '407193') {
  fireEvent.changeText(await screen.findByLabelText('One-time code'), code);
  await advanceClock(0);
}

/** Completes the open sign-in screen as an existing user. */
export async function completeSignIn() {
  await submitEmail();
  await enterCode();
}
