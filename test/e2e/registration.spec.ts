import {expectText, pressButton} from './support/actions';
import {test} from './support/fixtures';
import {runRegistrationFlow} from './support/registrationFlow';

test('an event is published, found and filled, and its waitlist moves up @desktop', async ({
  api,
  openApp,
}) => {
  await runRegistrationFlow({openApp, readCode: api.readCode});
});

test('acceptance 5: the second registration for one place is waitlisted', async ({
  api,
  openApp,
}) => {
  const organizer = await api.signIn('nika@example.org');
  const event = await organizer.publishEvent({capacity: 1});
  const firstDancer = await api.signIn('ana@example.org');
  await firstDancer.registerForEvent(event);
  const page = await openApp(`/events/${event.id}`, {user: await api.signIn('luka@example.org')});

  await pressButton(page, 'Join waitlist');
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Join the waitlist');

  await expectText(page.getByRole('dialog'), 'Waitlisted');
});
