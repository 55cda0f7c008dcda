import {screen} from '@testing-library/react-native';
import type {EventDetail} from '../src/api/schema';
import {buildEventDetail, buildUser} from './builders';
import type {TestOptions} from './createTestContext';
import {renderApp} from './renderApp';

/** Opens the link of an event and waits for it. The user is signed in unless `options` unset it. */
export async function renderEventDetail(
  overrides: Partial<EventDetail> = {},
  options: TestOptions = {},
) {
  const event = buildEventDetail(overrides);
  const context = await renderApp({
    path: `/events/${event.id}`,
    user: buildUser(),
    ...options,
    routes: {'GET /events/:id': event, ...options.routes},
  });
  await screen.findByRole('heading', {name: event.title});
  return {...context, event};
}
