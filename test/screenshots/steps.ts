import {randomUUID} from 'node:crypto';
import {expect} from '@playwright/test';
import {expectText, fillField, pressButton} from '../e2e/support/actions';
import {createApi} from '../e2e/support/api';

// A step names its control by translation key, so that it works in both languages.

export const pressControl = (key, values?) => (page, t) => pressButton(page, t(key, values));

/** For a row or field whose label continues with a description or a value. */
export const pressRow = (key, values?) => (page, t) =>
  page
    .getByRole('button', {name: t(key, values)})
    .last()
    .click();

export const selectOption = (key, values?) => (page, t) =>
  page
    .getByRole('radio', {name: t(key, values)})
    .last()
    .click();

export const toggleCheckbox = key => (page, t) =>
  page.getByRole('checkbox', {name: t(key)}).click();

export const enterText = (key, text) => (page, t) => fillField(page, t(key), text);

export const waitForText = (key, values?) => (page, t) => expectText(page, t(key, values));

export const waitUntilLoaded = (page, t) =>
  expect(page.getByRole('progressbar', {name: t('components:loading')})).toHaveCount(0);

export async function goOffline(page, t) {
  await waitUntilLoaded(page, t);
  await page.context().setOffline(true);
}

export const chooseCalendarFile = content => async (page, t) => {
  const fileChooser = page.waitForEvent('filechooser');
  await pressRow('calendar:file.choose')(page, t);
  const file = {name: 'Urnik 2027.ics', mimeType: 'text/calendar', buffer: Buffer.from(content)};
  await (await fileChooser).setFiles(file);
};

/** Uses a new address each time, because the server limits the codes per address. */
export async function requestCode(page, t) {
  const email = `lana.${randomUUID().slice(0, 4)}@example.org`;
  await fillField(page, t('auth:email.label'), email);
  await pressButton(page, t('auth:email.submit'));
  await expectText(page, t('auth:code.title'));
  return email;
}

export async function verifyNewAddress(page, t) {
  const email = await requestCode(page, t);
  const code = await createApi(new URL(page.url()).origin).readCode(email);
  await fillField(page, t('auth:code.label'), code);
  await expectText(page, t('auth:name.title'));
}
