import {expect} from '@playwright/test';

export function pressButton(page, name) {
  return page.getByRole('button', {name, exact: true}).last().click();
}

export function fillField(page, name, value) {
  return page.getByLabel(name, {exact: true}).filter({visible: true}).last().fill(value);
}

/** Screens under the current one stay in the document, so only visible text counts. */
export function expectText(page, text) {
  return expect(page.getByText(text, {exact: true}).filter({visible: true}).first()).toBeVisible();
}

/** Completes the open sign-in screen for an existing account. `readCode` returns the mailed code. */
export async function signIn(page, {email, readCode}) {
  await fillField(page, 'E-mail address', email);
  await pressButton(page, 'Send code');
  await expectText(page, 'Check your e-mail');
  await fillField(page, 'One-time code', await readCode(email));
}

/** Completes the open sign-in screen for a new account. */
export async function signUp(page, {displayName, ...account}) {
  await signIn(page, account);
  await fillField(page, 'Your name', displayName);
  await page.keyboard.press('Enter');
}
