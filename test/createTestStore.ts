import {bootstrapStore} from '../src/store';
import {createTestContext, type TestOptions} from './createTestContext';

export async function createTestStore(options?: TestOptions) {
  const context = await createTestContext(options);
  return {...context, store: await bootstrapStore(context.services)};
}
