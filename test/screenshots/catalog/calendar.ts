import {chooseCalendarFile, pressControl, selectOption, waitForText} from '../steps';
import {UNIQUE_ORGANIZER, UNIQUE_USER, type ScreenState} from './screenState';

const IMPORT = '/organizer/import';

const CALENDAR = `BEGIN:VCALENDAR
VERSION:2.0
PRODID:-//Korak//Screenshots//EN
BEGIN:VEVENT
UID:weekly
SUMMARY:Balboa ob sredah
DTSTART:20270113T190000
DTEND:20270113T203000
RRULE:FREQ=WEEKLY
END:VEVENT
BEGIN:VEVENT
UID:single
SUMMARY:Pustni ples v maskah
LOCATION:Stara dvorana
DTSTART:20270206T200000
END:VEVENT
BEGIN:VEVENT
UID:past
SUMMARY:Novoletni ples
DTSTART:20261231T210000
END:VEVENT
END:VCALENDAR
`;

const showPreview = [
  chooseCalendarFile(CALENDAR),
  pressControl('calendar:form.submit'),
  waitForText('calendar:preview.submit', {count: 2}),
];

export const calendarStates: ScreenState[] = [
  {
    name: 'calendar-subscription',
    path: '/my-events',
    user: 'ana',
    steps: [pressControl('calendar:subscription.title')],
  },
  {
    name: 'calendar-subscription-link',
    path: '/my-events',
    user: UNIQUE_USER,
    steps: [
      pressControl('calendar:subscription.title'),
      pressControl('calendar:subscription.create'),
      waitForText('calendar:revoke.action'),
    ],
  },
  {
    name: 'calendar-feed',
    path: '/schools/{Studio Ritem}',
    steps: [pressControl('components:moreActions'), pressControl('calendar:feed.title')],
  },

  {name: 'import', path: IMPORT, user: 'nika', isLong: true},
  {
    name: 'import-errors',
    path: IMPORT,
    user: 'nika',
    steps: [
      chooseCalendarFile('Not a calendar'),
      pressControl('calendar:form.submit'),
      waitForText('errors:code.invalid_calendar'),
    ],
  },
  {name: 'import-help', path: IMPORT, user: 'nika', steps: [pressControl('calendar:help.open')]},
  {name: 'import-preview', path: IMPORT, user: 'nika', steps: showPreview},
  {
    name: 'import-skipped',
    path: IMPORT,
    user: 'nika',
    steps: [...showPreview, selectOption('calendar:preview.tabs.skippedEntries', {total: 1})],
  },
  {
    name: 'import-result',
    path: IMPORT,
    user: UNIQUE_ORGANIZER,
    steps: [
      ...showPreview,
      pressControl('calendar:preview.submit', {count: 2}),
      waitForText('calendar:result.review'),
    ],
  },
];
