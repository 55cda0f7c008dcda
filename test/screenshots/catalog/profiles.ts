import {LONG_SCHOOL_NAME, LONG_USER} from '../extraData';
import {failRequests, stallRequests} from '../network';
import {pressControl, waitForText} from '../steps';
import type {ScreenState} from './screenState';

const SCHOOL = '/schools/{Studio Ritem}';
const LONG_SCHOOL = `/schools/{${LONG_SCHOOL_NAME}}`;
const EDITOR = '/organizer/profiles/school/{Studio Ritem}';
const TEAM = '/organizer/teams/{Studio Ritem}';
const openMemberMenu = pressControl('components:openMenu', {name: 'tilen@example.org'});

export const profileStates: ScreenState[] = [
  {name: 'school', path: SCHOOL},
  {name: 'school-admin', path: SCHOOL, user: 'nika'},
  {name: 'school-long-text', path: LONG_SCHOOL, isLong: true},
  {name: 'school-blocked', path: LONG_SCHOOL, user: 'bor'},
  {name: 'school-loading', path: SCHOOL, network: stallRequests},
  {name: 'school-error', path: SCHOOL, network: failRequests},
  {name: 'school-not-found', path: '/schools/missing'},
  {name: 'school-menu', path: SCHOOL, user: 'ana', steps: [pressControl('components:moreActions')]},
  {
    name: 'school-block',
    path: SCHOOL,
    user: 'ana',
    steps: [pressControl('components:moreActions'), pressControl('moderation:block.action')],
  },
  {name: 'teacher', path: '/teachers/{Tilen Kos}', user: 'ana'},

  {name: 'profile-editor', path: EDITOR, user: 'nika', isLong: true},
  {
    name: 'profile-editor-photo',
    path: `/organizer/profiles/school/{${LONG_SCHOOL_NAME}}`,
    user: LONG_USER,
    isLong: true,
  },
  {
    name: 'profile-editor-errors',
    path: '/organizer/profiles/teacher/new',
    user: 'lana',
    steps: [pressControl('profileEditor:create')],
  },
  {
    name: 'profile-editor-delete',
    path: EDITOR,
    user: 'nika',
    steps: [
      pressControl('profileEditor:deletion.action'),
      waitForText('profileEditor:deletion.keep'),
    ],
  },
  {name: 'profile-editor-loading', path: EDITOR, user: 'nika', network: stallRequests},
  {name: 'profile-editor-no-permission', path: EDITOR, user: 'ana'},

  {name: 'team', path: TEAM, user: 'nika', isLong: true},
  {name: 'team-errors', path: TEAM, user: 'nika', steps: [pressControl('team:invite.submit')]},
  {name: 'team-menu', path: TEAM, user: 'nika', steps: [openMemberMenu]},
  {
    name: 'team-remove',
    path: TEAM,
    user: 'nika',
    steps: [openMemberMenu, pressControl('team:remove.action')],
  },
  {name: 'team-loading', path: TEAM, user: 'nika', network: stallRequests},
  {name: 'team-error', path: TEAM, user: 'nika', network: failRequests},
  {name: 'team-no-permission', path: TEAM, user: 'ana'},
];
