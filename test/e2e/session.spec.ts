import {expectText, fillField, pressButton, signIn} from './support/actions';
import {expect, test} from './support/fixtures';

/** Types `value` in a form, revokes the session, and signs in again from the prompt. */
async function interruptForm({api, openApp}, {getPath, label, value}, email) {
  const user = await api.signIn('nika@example.org', 'Nika Zupan');
  const page = await openApp(getPath(await user.publishEvent()), {user});
  await fillField(page, label, value);
  await user.sendRequest('DELETE', '/auth/sessions/current');
  await pressButton(page, 'Sign in');
  await expectText(page, 'Send code');
  await signIn(page, {email, readCode: api.readCode});
  return page;
}

const EVENT_FORM = {
  getPath: event => `/organizer/events/${event.id}?step=basics`,
  label: 'Title',
  value: 'Balboa basics',
};

const FORMS = [
  EVENT_FORM,
  {
    getPath: event => `/organizer/profiles/school/${event.host.id}`,
    label: 'School name',
    value: 'Studio Takt',
  },
  {getPath: event => `/organizer/events/${event.id}/notify`, label: 'Message', value: 'Hall 2'},
];

for (const form of FORMS) {
  test(`a typed "${form.label}" survives a revoked session`, async ({api, openApp}) => {
    const page = await interruptForm({api, openApp}, form, 'nika@example.org');

    await expect(page.getByRole('textbox', {name: form.label})).toHaveValue(form.value);
  });
}

test('another account does not inherit the form of a revoked session', async ({api, openApp}) => {
  const otherUser = await api.signIn('ana@example.org', 'Ana Kovač');

  const page = await interruptForm({api, openApp}, EVENT_FORM, otherUser.email);

  await expectText(page, "You can't edit this event");
});

test('sign-in returns to its own screen after an abandoned one @sidebar', async ({
  api,
  openApp,
}) => {
  const user = await api.signIn('nika@example.org', 'Nika Zupan');
  await user.publishEvent();
  const page = await openApp('/sign-in');
  await pressButton(page, 'Statistics');
  await pressButton(page, 'Sign in');

  await signIn(page, {email: user.email, readCode: api.readCode});

  await expectText(page, 'No views in this period');
});
