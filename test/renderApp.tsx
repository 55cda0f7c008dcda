import {render} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {App} from '../src/App';
import {advanceClock} from './clock';
import {createTestContext, type TestOptions} from './createTestContext';
import {FakeSafeArea} from './fakes/SafeArea';

/** Starts the whole app as a link to `path` would, and waits for its first responses. */
export async function renderApp({path = '/', ...options}: TestOptions & {path?: string} = {}) {
  const context = await createTestContext(options);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(context.services.serverUrl + path);
  render(<App services={context.services} />, {wrapper: FakeSafeArea});
  // The store is restored first, and only then do the screens mount and send their requests.
  await advanceClock(0);
  await advanceClock(0);
  return context;
}
