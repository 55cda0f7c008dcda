import {failRequests, stallRequests, startOffline} from '../network';
import {goOffline, pressControl, pressRow, selectOption, waitForText} from '../steps';
import type {ScreenState} from './screenState';

const FILTERED_SEARCH = '/search?style=lindy-hop&type=workshop,class&level=beginner,advanced';

export const browsingStates: ScreenState[] = [
  {name: 'discover', path: '/', user: 'ana'},
  {name: 'discover-no-location', path: '/', origin: null},
  {name: 'discover-tonight', path: '/', steps: [selectOption('discover:filter.tonight')]},
  {
    name: 'discover-empty',
    path: '/',
    origin: {kind: 'city', name: 'Murska Sobota', lat: 46.75, lng: 16.3},
  },
  {name: 'discover-loading', path: '/', network: stallRequests},
  {name: 'discover-error', path: '/', network: failRequests},
  {name: 'discover-offline', path: '/', network: startOffline},
  {name: 'discover-location', path: '/location'},
  {
    name: 'discover-city-picker',
    path: '/location',
    origin: null,
    steps: [pressControl('location:chooseCity')],
  },

  {name: 'search-events', path: '/search'},
  {name: 'search-schools', path: '/search?segment=schools'},
  {name: 'search-teachers', path: '/search?segment=teachers', user: 'ana'},
  {name: 'search-filtered', path: FILTERED_SEARCH},
  {
    name: 'search-keyboard-focus',
    path: '/search',
    steps: [page => page.getByRole('radio', {checked: true}).press('ArrowRight')],
  },
  {name: 'search-long-text', path: '/search?q=Mednarodni'},
  {name: 'search-empty', path: '/search?q=xyz&type=festival'},
  {name: 'search-loading', path: '/search', network: stallRequests},
  {name: 'search-error', path: '/search', network: failRequests},
  {
    name: 'search-event-filters',
    path: FILTERED_SEARCH,
    steps: [pressControl('search:appliedFilters', {total: 5})],
  },
  {
    name: 'search-teacher-filters',
    path: '/search?segment=teachers',
    steps: [pressControl('search:filters')],
  },
  {
    name: 'search-style-picker',
    path: '/search',
    steps: [pressControl('search:filters'), pressControl('search:moreStyles')],
  },
  {
    name: 'search-date-picker',
    path: '/search',
    steps: [pressControl('search:filters'), pressControl('components:dateRange.pick')],
  },
  {
    name: 'search-teacher-picker',
    path: '/search',
    steps: [pressControl('search:filters'), pressRow('search:anyTeacher')],
  },

  {name: 'my-events', path: '/my-events', user: 'ana', isLong: true},
  {name: 'my-events-past', path: '/my-events', user: 'ana', steps: [selectOption('past')]},
  {name: 'my-events-empty', path: '/my-events', user: 'lana'},
  {name: 'my-events-signed-out', path: '/my-events'},
  {name: 'my-events-loading', path: '/my-events', user: 'ana', network: stallRequests},
  {name: 'my-events-error', path: '/my-events', user: 'ana', network: failRequests},
  {
    name: 'my-events-offline',
    path: '/my-events',
    user: 'ana',
    steps: [waitForText('events:badge.registered'), goOffline],
  },

  {name: 'notifications', path: '/notifications', user: 'ana'},
  {name: 'notifications-empty', path: '/notifications', user: 'lana'},
  {name: 'notifications-signed-out', path: '/notifications'},
  {name: 'notifications-loading', path: '/notifications', user: 'ana', network: stallRequests},
  {name: 'notifications-error', path: '/notifications', user: 'ana', network: failRequests},

  {name: 'page-not-found', path: '/missing'},
];
