import {LONG_USER} from '../extraData';
import {stallRequests} from '../network';
import {
  enterText,
  pressControl,
  pressRow,
  requestCode,
  verifyNewAddress,
  waitForText,
} from '../steps';
import {UNIQUE_USER, type ScreenState} from './screenState';

export const accountStates: ScreenState[] = [
  {name: 'sign-in', path: '/sign-in'},
  {
    name: 'sign-in-errors',
    path: '/sign-in',
    steps: [enterText('auth:email.label', 'ana'), pressControl('auth:email.submit')],
  },
  {
    name: 'sign-in-code',
    path: '/events/{Swingout clinic}',
    steps: [pressControl('registrations:action.open'), requestCode],
  },
  {
    name: 'sign-in-wrong-code',
    path: '/sign-in',
    steps: [
      requestCode,
      enterText('auth:code.label', '000000'),
      page => page.getByRole('alert').waitFor(),
    ],
  },
  {name: 'sign-in-name', path: '/sign-in', steps: [verifyNewAddress]},

  {name: 'account', path: '/profile', user: 'ana', isLong: true},
  {name: 'account-signed-out', path: '/profile'},
  {name: 'account-long-text', path: '/profile', user: LONG_USER},
  {name: 'account-name', path: '/profile', user: 'ana', steps: [pressRow('account:name.edit')]},
  {name: 'account-sign-out', path: '/profile', user: 'ana', steps: [pressControl('signOut')]},

  {name: 'following', path: '/profile/following', user: 'ana'},
  {name: 'following-empty', path: '/profile/following', user: 'lana'},
  {name: 'following-loading', path: '/profile/following', user: 'ana', network: stallRequests},
  {name: 'blocked', path: '/profile/blocked', user: 'bor'},
  {name: 'blocked-empty', path: '/profile/blocked', user: 'ana'},

  {name: 'delete-account', path: '/delete-account', user: 'tilen'},
  {name: 'delete-account-sole-admin', path: '/delete-account', user: 'nika'},
  {
    name: 'delete-account-confirm',
    path: '/delete-account',
    user: 'ana',
    steps: [pressControl('account:deletion.submit')],
  },
  {
    name: 'delete-account-done',
    path: '/delete-account',
    user: UNIQUE_USER,
    steps: [
      pressControl('account:deletion.submit'),
      pressControl('account:deletion.confirm.submit'),
      waitForText('account:deletion.done.title'),
    ],
  },
  {name: 'delete-account-signed-out', path: '/delete-account'},

  {name: 'unsubscribe', path: '/unsubscribe?token=sample'},
  {name: 'unsubscribe-invalid', path: '/unsubscribe'},
  {name: 'privacy', path: '/privacy'},
  {name: 'terms', path: '/terms'},
  {name: 'credits', path: '/credits'},
];
