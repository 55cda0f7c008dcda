import {LONG_TITLE, LONG_USER} from '../extraData';
import {failRequests, stallRequests} from '../network';
import {enterText, pressControl, waitForText} from '../steps';
import type {ScreenState} from './screenState';

const ATTENDEES = '/organizer/events/{Balboa intensive}/attendees';
const LONG_ATTENDEES = `/organizer/events/{${LONG_TITLE}}/attendees`;
const openAttendeeMenu = pressControl('attendees:openMenu', {name: 'Ana Kovač'});
const openMessageSheet = pressControl('attendees:notify.title');

export const attendeeStates: ScreenState[] = [
  {name: 'attendees', path: ATTENDEES, user: 'nika'},
  {name: 'attendees-long-text', path: LONG_ATTENDEES, user: LONG_USER},
  {
    name: 'attendees-empty',
    path: '/organizer/events/{Zmajev swing festival}/attendees',
    user: 'nika',
  },
  {
    name: 'attendees-no-matches',
    path: ATTENDEES,
    user: 'nika',
    steps: [enterText('attendees:search', 'xyz'), waitForText('attendees:noMatches.title')],
  },
  {name: 'attendees-menu', path: ATTENDEES, user: 'nika', steps: [openAttendeeMenu]},
  {
    name: 'attendees-cancel',
    path: ATTENDEES,
    user: 'nika',
    steps: [openAttendeeMenu, pressControl('attendees:cancel.action')],
  },
  {
    name: 'attendees-add-place',
    path: ATTENDEES,
    user: 'nika',
    steps: [
      pressControl('attendees:confirmAttendee', {name: 'Ana Kovač'}),
      waitForText('attendees:addPlace.title'),
    ],
  },
  {name: 'attendees-loading', path: ATTENDEES, user: 'nika', network: stallRequests},
  {name: 'attendees-error', path: ATTENDEES, user: 'nika', network: failRequests},
  {name: 'attendees-no-permission', path: ATTENDEES, user: 'ana'},
  {name: 'attendees-signed-out', path: ATTENDEES},

  {name: 'notify', path: ATTENDEES, user: 'nika', steps: [openMessageSheet]},
  {
    name: 'notify-errors',
    path: ATTENDEES,
    user: 'nika',
    steps: [openMessageSheet, pressControl('attendees:notify.send')],
  },
];
