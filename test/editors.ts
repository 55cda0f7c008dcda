import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {
  buildEventDetail,
  buildList,
  buildManagedProfile,
  buildPlace,
  buildProfile,
  buildUser,
} from './builders';
import {advanceClock} from './clock';
import {renderApp} from './renderApp';

export function buildEditableEvent(overrides = {}) {
  return buildEventDetail({canEdit: true, canManageHost: true, ...overrides});
}

/** Opens `path` as the admin of one school. */
export async function renderEditor(path: string, routes = {}) {
  const context = await renderApp({
    path,
    user: buildUser(),
    routes: {
      'GET /me/profiles': buildList([buildManagedProfile()]),
      'GET /schools/:id': buildProfile({canEdit: true}),
      'GET /places': buildList([buildPlace()]),
      ...routes,
    },
  });
  // RTK Query notifies its subscribers on a timer, and one request here depends on another.
  await advanceClock(100);
  await advanceClock(100);
  return context;
}

export function renderNewEvent(routes = {}) {
  return renderEditor('/organizer/events/new', {
    'POST /events': ({body}) => buildEditableEvent({id: body.id, status: 'draft'}),
    ...routes,
  });
}

export function renderSavedEvent(overrides = {}, {step = 'review', routes = {}} = {}) {
  const event = buildEditableEvent(overrides);
  return renderEditor(`/organizer/events/${event.id}?step=${step}`, {
    'GET /events/:id': event,
    'PUT /events/:id': {...event, version: event.version + 1},
    ...routes,
  });
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, {name}));
  // Lets a sheet finish its animation.
  await advanceClock(500);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceClock(0);
}

export function openStep(label: string) {
  return pressControl(new RegExp(`: ${label}$`), 'tab');
}

/** Saves a published event with the default scope. */
export async function saveChanges() {
  await pressControl('Save changes');
  await pressControl('Save');
}

export function getLastBody(api, route: string) {
  return api.getRequests(route).at(-1)?.body;
}

/** Saves an existing draft and returns the request body. */
export async function saveDraft(api) {
  await pressControl('Save draft');
  return getLastBody(api, 'PUT /events/:id');
}
