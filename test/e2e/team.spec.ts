import {expectText, fillField, pressButton, signUp} from './support/actions';
import {expect, test} from './support/fixtures';

const INVITEE_EMAIL = 'ana.novak@example.org';

async function openTeam(openApp, admin) {
  const page = await openApp('/organizer/profiles', {user: admin});
  await pressButton(page, 'Team');
  return page;
}

test('acceptance 9: an invited address is pending until its user signs up @desktop', async ({
  api,
  openApp,
}) => {
  const admin = await api.signIn('nika@example.org');
  await admin.createSchool();
  const adminPage = await openTeam(openApp, admin);

  await fillField(adminPage, 'E-mail address', 'Ana.Novak@Example.org');
  await pressButton(adminPage, 'Send invitation');
  await expectText(adminPage, 'Teacher · Pending');
  await expect.poll(() => api.listMail(INVITEE_EMAIL)).toHaveLength(1);

  const inviteePage = await openApp('/organizer/profiles');
  await pressButton(inviteePage, 'Sign in');
  await signUp(inviteePage, {
    email: INVITEE_EMAIL,
    displayName: 'Ana Novak',
    readCode: api.readCode,
  });
  await expectText(inviteePage, 'Studio Ritem');

  await adminPage.reload();
  await expectText(adminPage, 'Teacher · Active');
});

test('the only admin hands the school to a teacher and leaves', async ({api, openApp}) => {
  const admin = await api.signIn('nika@example.org');
  const {email} = await api.signIn(INVITEE_EMAIL);
  const school = await admin.createSchool();
  await admin.sendRequest('POST', `/schools/${school.id}/members`, {email, role: 'teacher'});
  const page = await openTeam(openApp, admin);

  await pressButton(page, `More actions: ${email}`);
  await pressButton(page, 'Make admin');
  await pressButton(page, 'Yes, make admin');
  await expectText(page, 'Admin · Active');
  await pressButton(page, `More actions: ${admin.email}`);
  await pressButton(page, 'Leave school');
  await pressButton(page, 'Leave');

  await expectText(page, 'Fill your dance floor');
});
