import {LONG_USER} from '../extraData';
import {failRequests, stallRequests} from '../network';
import {pressControl, pressRow, selectOption} from '../steps';
import type {ScreenState} from './screenState';

const STATISTICS = '/organizer/statistics';
const DRAFTS = '/organizer?period=drafts';
const openSeriesMenu = pressControl('components:openMenu', {name: 'Lindy hop za začetnike'});
const openDraftMenu = pressControl('components:openMenu', {name: 'Shim sham za vsakogar'});

export const organizerStates: ScreenState[] = [
  {name: 'organizer', path: '/organizer', user: 'nika', isLong: true},
  {name: 'organizer-drafts', path: DRAFTS, user: 'nika'},
  {name: 'organizer-past', path: '/organizer?period=past', user: 'nika'},
  {name: 'organizer-empty', path: DRAFTS, user: 'tilen'},
  {
    name: 'organizer-long-text',
    path: '/organizer',
    user: LONG_USER,
    isLong: true,
    steps: [pressRow('eventEditor:dateCount', {count: 5})],
  },
  {name: 'organizer-welcome', path: '/organizer', user: 'lana'},
  {name: 'organizer-signed-out', path: '/organizer'},
  {name: 'organizer-loading', path: '/organizer', user: 'nika', network: stallRequests},
  {name: 'organizer-error', path: '/organizer', user: 'nika', network: failRequests},
  {name: 'organizer-event-menu', path: '/organizer', user: 'nika', steps: [openSeriesMenu]},
  {
    name: 'organizer-cancel-event',
    path: '/organizer',
    user: 'nika',
    steps: [openSeriesMenu, pressControl('eventEditor:cancel.action')],
  },
  {
    name: 'organizer-publish',
    path: DRAFTS,
    user: 'nika',
    steps: [openDraftMenu, pressControl('eventEditor:publish.action')],
  },
  {
    name: 'organizer-delete-draft',
    path: DRAFTS,
    user: 'nika',
    steps: [openDraftMenu, pressControl('eventEditor:deleteDraft.action')],
  },
  {name: 'organizer-profiles', path: '/organizer/profiles', user: 'nika'},
  {
    name: 'organizer-profile-menu',
    path: '/organizer/profiles',
    user: 'nika',
    steps: [pressControl('components:openMenu', {name: 'Studio Ritem'})],
  },
  {
    name: 'organizer-new-profile',
    path: '/organizer/profiles',
    user: 'nika',
    steps: [pressControl('navigation:screen.NewProfile')],
  },

  {
    name: 'statistics-period',
    path: STATISTICS,
    user: 'nika',
    isLong: true,
    steps: [selectOption('statistics:period.fourWeeks')],
  },
  {name: 'statistics', path: STATISTICS, user: 'nika'},
  {name: 'statistics-long-text', path: STATISTICS, user: LONG_USER, isLong: true},
  {
    name: 'statistics-profile-picker',
    path: STATISTICS,
    user: 'nika',
    steps: [pressRow('statistics:profile.all')],
  },
  {name: 'statistics-empty', path: STATISTICS, user: 'lana'},
  {name: 'statistics-signed-out', path: STATISTICS},
  {name: 'statistics-loading', path: STATISTICS, user: 'nika', network: stallRequests},
  {name: 'statistics-error', path: STATISTICS, user: 'nika', network: failRequests},
];
