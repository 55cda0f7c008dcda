import {fillField} from './fillField';
import {pressButton} from './press';

export async function submitEmail(email = 'eva@example.com') {
  await fillField('E-mail address', email);
  await pressButton('Send code');
}

export async function enterCode(code = '407193') {
  await fillField('One-time code', code);
}

/** Completes the open sign-in screen as an existing user. */
export async function completeSignIn() {
  await submitEmail();
  await enterCode();
}
