import {expectText} from './support/actions';
import {test} from './support/fixtures';

test('acceptance 1: Discover shows its empty state on a new installation', async ({openApp}) => {
  const page = await openApp('/');

  await expectText(page, 'No events near you yet – try Search.');
});
