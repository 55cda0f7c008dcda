import {expectText, fillField, pressButton, signUp} from './actions';

export async function createSchool(page) {
  await pressButton(page, /^Create a school/);
  await fillField(page, 'School name', 'Studio Ritem');
  await pressButton(page, /^Dance styles/);
  await page.getByLabel('Lindy Hop', {exact: true}).click();
  await pressButton(page, 'Done');
  await pressButton(page, /^City/);
  await fillField(page, 'Search cities', 'ljubl');
  await pressButton(page, /^Ljubljana\b/);
  await pressButton(page, 'Create profile');
}

async function publishEventWithCapacityOne(page) {
  await fillField(page, 'Title', 'Swingout clinic');
  for (const nextHeading of ['Where is it?', 'When is it?', 'How do dancers join?']) {
    await pressButton(page, 'Next');
    await expectText(page, nextHeading);
  }
  await fillField(page, 'Capacity', '1');
  await pressButton(page, 'Next');
  await pressButton(page, 'Publish');
  await expectText(page, 'Event published');
}

async function registerFromDiscover(page, account, expectedResult) {
  await page.getByText('Swingout clinic').click();
  await pressButton(page, /^(Register|Join waitlist)$/);
  await signUp(page, account);
  await page.getByRole('checkbox', {name: 'Share these details with the organizer.'}).click();
  await pressButton(page, /^(Confirm registration|Join the waitlist)$/);
  await expectText(page.getByRole('dialog'), expectedResult);
  await pressButton(page, 'Done');
}

/** Goes from an empty database to a promotion through the screens alone, without any /dev route. */
export async function runRegistrationFlow({openApp, readCode}) {
  const organizer = await openApp('/organizer/events/new');
  await pressButton(organizer, 'Sign in');
  await signUp(organizer, {email: 'nika@example.org', displayName: 'Nika Zupan', readCode});
  await createSchool(organizer);
  await publishEventWithCapacityOne(organizer);

  const firstDancer = await openApp('/');
  await registerFromDiscover(
    firstDancer,
    {email: 'ana@example.org', displayName: 'Ana Kovač', readCode},
    'Confirmed',
  );
  const secondDancer = await openApp('/');
  await registerFromDiscover(
    secondDancer,
    {email: 'luka@example.org', displayName: 'Luka Hribar', readCode},
    'Waitlisted',
  );

  await pressButton(firstDancer, 'Cancel registration');
  await pressButton(firstDancer, 'Yes, cancel');
  await expectText(firstDancer, 'Registration cancelled');

  await secondDancer.reload();
  await expectText(secondDancer, "You're registered");
}
