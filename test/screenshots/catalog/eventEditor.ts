import {LONG_TITLE, LONG_USER} from '../extraData';
import {failRequests, stallRequests} from '../network';
import {enterText, pressControl, pressRow, selectOption, waitForText} from '../steps';
import type {ScreenState} from './screenState';

const NEW_EVENT = '/organizer/events/new';
const DRAFT = '/organizer/events/{Shim sham za vsakogar}';
const SERIES = '/organizer/events/{Lindy hop za začetnike}';

export const eventEditorStates: ScreenState[] = [
  {name: 'editor-basics', path: NEW_EVENT, user: 'nika', isLong: true},
  {name: 'editor-errors', path: NEW_EVENT, user: 'nika', steps: [pressControl('next')]},
  {
    name: 'editor-host-picker',
    path: NEW_EVENT,
    user: 'nika',
    steps: [pressRow('eventEditor:basics.host')],
  },
  {
    name: 'editor-discard',
    path: NEW_EVENT,
    user: 'nika',
    steps: [enterText('eventEditor:basics.title', 'Balboa'), pressControl('back')],
  },
  {name: 'editor-where', path: `${DRAFT}?step=where`, user: 'nika'},
  {
    name: 'editor-pin',
    path: `${DRAFT}?step=where`,
    user: 'nika',
    steps: [pressRow('venue:pin.isSet')],
  },
  {
    name: 'editor-when',
    path: `${DRAFT}?step=when`,
    user: 'nika',
    steps: [selectOption('eventEditor:recurrence.rules.weekly')],
  },
  {
    name: 'editor-when-errors',
    path: `${DRAFT}?step=when`,
    user: 'nika',
    steps: [
      selectOption('eventEditor:recurrence.rules.weekly'),
      enterText('eventEditor:recurrence.until', '2029-01-01'),
    ],
  },
  {name: 'editor-registration', path: `${SERIES}?step=registration`, user: 'nika', isLong: true},
  {name: 'editor-review', path: DRAFT, user: 'nika'},
  {name: 'editor-published', path: SERIES, user: 'nika'},
  {
    name: 'editor-save-series',
    path: `${SERIES}?step=when`,
    user: 'nika',
    steps: [
      enterText('eventEditor:when.startAt.time', '19:30'),
      pressControl('eventEditor:changes.action'),
      waitForText('eventEditor:changes.title'),
    ],
  },
  {
    name: 'editor-long-text',
    path: `/organizer/events/{${LONG_TITLE}}`,
    user: LONG_USER,
    isLong: true,
  },
  {name: 'editor-no-host', path: NEW_EVENT, user: 'lana'},
  {name: 'editor-no-permission', path: SERIES, user: 'ana'},
  {name: 'editor-signed-out', path: NEW_EVENT},
  {name: 'editor-loading', path: DRAFT, user: 'nika', network: stallRequests},
  {name: 'editor-error', path: DRAFT, user: 'nika', network: failRequests},
];
