import {LONG_TITLE} from '../extraData';
import {failRequests, stallRequests} from '../network';
import {
  enterText,
  goOffline,
  pressControl,
  selectOption,
  toggleCheckbox,
  waitForText,
} from '../steps';
import {UNIQUE_USER, type ScreenState} from './screenState';

const WORKSHOP = '/events/{Swingout clinic}';
const giveConsent = toggleCheckbox('registrations:form.consent');
const registerForSeries = [
  selectOption('registrations:scope.following'),
  giveConsent,
  pressControl('registrations:form.submit'),
  waitForText('registrations:result.title'),
];

export const eventStates: ScreenState[] = [
  {name: 'event-open', path: WORKSHOP},
  {name: 'event-series', path: '/events/{Lindy hop za začetnike}', isLong: true},
  {name: 'event-full', path: '/events/{Balboa intensive}'},
  {name: 'event-not-yet-open', path: '/events/{Zmajev swing festival}'},
  {name: 'event-closed', path: '/events/{Zaprta vaja}'},
  {name: 'event-no-registration', path: '/events/{Noche flamenca}', user: 'ana'},
  {name: 'event-registered', path: WORKSHOP, user: 'ana'},
  {name: 'event-waitlisted', path: '/events/{Balboa intensive}', user: 'ana'},
  {
    name: 'event-cancelled',
    path: '/my-events',
    user: 'ana',
    steps: [
      page => page.getByText('House foundations').click(),
      waitForText('events:cancelledMessage'),
    ],
  },
  {name: 'event-ended', path: '/events/{Charleston v enem popoldnevu}', user: 'ana'},
  {name: 'event-draft', path: '/events/{Shim sham za vsakogar}', user: 'nika'},
  {name: 'event-organizer', path: WORKSHOP, user: 'nika'},
  {name: 'event-long-text', path: `/events/{${LONG_TITLE}}`, isLong: true},
  {name: 'event-loading', path: WORKSHOP, network: stallRequests},
  {name: 'event-error', path: WORKSHOP, network: failRequests},
  {name: 'event-not-found', path: '/events/missing'},
  {
    name: 'event-offline',
    path: WORKSHOP,
    user: 'lana',
    steps: [waitForText('events:about'), goOffline, pressControl('registrations:action.open')],
  },
  {
    name: 'event-menu',
    path: WORKSHOP,
    user: 'nika',
    steps: [pressControl('components:moreActions')],
  },
  {
    name: 'event-report',
    path: WORKSHOP,
    user: 'ana',
    steps: [
      pressControl('components:moreActions'),
      pressControl('moderation:report.event'),
      selectOption('moderation:reason.misleading'),
    ],
  },

  {name: 'registration-form', path: `${WORKSHOP}/register`, user: 'lana'},
  {
    name: 'registration-errors',
    path: `${WORKSHOP}/register`,
    user: 'lana',
    steps: [enterText('registrations:form.name', ''), pressControl('registrations:form.submit')],
  },
  {name: 'registration-series', path: '/events/{Lindy hop za začetnike}/register', user: 'lana'},
  {name: 'registration-full', path: '/events/{Balboa intensive}/register', user: 'lana'},
  {
    name: 'registration-confirmed',
    path: '/events/{Odprta vaja}/register',
    user: UNIQUE_USER,
    steps: [
      giveConsent,
      pressControl('registrations:form.submit'),
      waitForText('registrations:result.title'),
    ],
  },
  {
    name: 'registration-waitlisted',
    path: '/events/{Zasebna ura}/register',
    user: UNIQUE_USER,
    steps: [
      giveConsent,
      pressControl('registrations:form.submitWaitlisted'),
      waitForText('registrations:result.title'),
    ],
  },
  {
    name: 'registration-series-result',
    path: '/events/{Tedenska vaja}/register',
    user: UNIQUE_USER,
    steps: registerForSeries,
  },
  {
    name: 'registration-cancel',
    path: WORKSHOP,
    user: 'ana',
    steps: [pressControl('registrations:cancel.action')],
  },
  {
    name: 'registration-cancel-series',
    path: '/events/{Tedenska vaja}/register',
    user: UNIQUE_USER,
    steps: [
      ...registerForSeries,
      pressControl('done'),
      pressControl('registrations:cancel.action'),
    ],
  },
];
