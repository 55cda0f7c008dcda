import {
  buildEventDetail,
  buildList,
  buildManagedProfile,
  buildPlace,
  buildProfile,
  buildUser,
} from './builders';
import {advanceClock} from './clock';
import {pressButtonAndWait, pressControlAndWait} from './press';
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
  // Publish is disabled for the interval of a double tap.
  await advanceClock(500);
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

export function openStep(label: string) {
  return pressControlAndWait('tab', new RegExp(`: ${label}$`));
}

/** Saves a published event with the default scope. */
export async function saveChanges() {
  await pressButtonAndWait('Save changes');
  await pressButtonAndWait('Save');
}

export function getLastBody(api, route: string) {
  return api.getRequests(route).at(-1)?.body;
}

/** Saves an existing draft and returns the request body. */
export async function saveDraft(api) {
  await pressButtonAndWait('Save draft');
  return getLastBody(api, 'PUT /events/:id');
}
