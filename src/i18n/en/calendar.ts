export default {
  apps: {
    google: 'Google Calendar',
    outlook: 'Outlook',
    apple: 'Apple Calendar',
    meetup: 'Meetup',
    wordpress: 'WordPress',
  },
  feed: {
    title: 'Subscribe to calendar',
    description:
      'New events, changes and cancellations arrive on their own. Some calendar apps take up to a day to show them.',
    calendarApp: 'Your calendar app',
    calendarAppHint: 'Apple Calendar, Outlook and others',
    googleHint: 'Opens in your browser',
    shareLink: 'Share or copy the link',
    shareLinkHint: 'For another app or device',
  },
  subscription: {
    title: 'Sync with your calendar',
    subtitle: 'My events, beside your other plans',
    complete: {
      title: 'All your events',
      hint: 'Everything you register for or follow, with waitlisted events marked.',
    },
    current: {
      title: 'Changes included',
      hint: 'New times and cancellations arrive when your calendar app refreshes.',
    },
    private: {
      title: 'Private to you',
      hint: 'It uses a secret link that you can revoke at any time.',
    },
    create: 'Create my link',
    privacy: 'Anyone with this link can see your events, so keep it to yourself.',
  },
  revoke: {
    action: 'Revoke link',
    title: 'Revoke this link?',
    message: 'Every calendar that uses it stops updating. You can create a new link afterwards.',
    confirm: 'Revoke',
    success: 'Link revoked',
  },
  file: {
    choose: 'Choose a calendar file',
    hint: 'An .ics file of up to {{limit}} MB.\nWe import its next 12 months.',
    change: 'Choose another file',
    required: 'Choose the file to import.',
    isArchive: 'Unzip this archive first, then choose the .ics file inside it.',
    tooLarge: 'This file is larger than {{limit}} MB. Export a shorter period.',
  },
  help: {
    open: 'Where do I get this file?',
    title: 'Export your calendar',
    subtitle: 'This is easiest on a computer.',
    steps: {
      google:
        'Open Settings › Import & export › Export. Unzip the download and take the .ics file of your calendar.',
      outlook:
        'Open Settings › Calendar › Shared calendars, publish the calendar and open its ICS link. In classic Outlook, use File › Save Calendar.',
      apple: 'On a Mac, select the calendar and choose File › Export › Export.',
      meetup: "Add /events/ical to the address of your group's page, and the file downloads.",
      wordpress: 'On your events page, look for "Export .ics file" or "iCal".',
    },
  },
  form: {
    defaults: 'For every imported event',
    defaultsHint: 'You can change any draft before you publish it.',
    cityHint: 'Also the venue of events that have no location.',
    submit: 'Show preview',
  },
  preview: {
    title: 'Preview',
    eventCount_one: '{{count, number}} event',
    eventCount_other: '{{count, number}} events',
    dateCount_one: '{{count, number}} date',
    dateCount_other: '{{count, number}} dates',
    tabs: {items: 'To import ({{total, number}})', skippedEntries: 'Skipped ({{total, number}})'},
    total: '{{total, number}}',
    untitled: 'No title',
    emptyTitle: 'Nothing to import',
    allSkipped: "Every entry in this file was skipped. Here's why.",
    noEntries: 'This calendar has no events.',
    submit_one: 'Create {{count}} draft',
    submit_other: 'Create {{count}} drafts',
  },
  warnings: {
    occurrences_truncated:
      'It repeats beyond these dates. Import again later to add the next ones.',
    unknown_time_zone:
      "Its time zone is unknown, so we used the calendar's or the city's. Check the times.",
    text_truncated: 'Some of its text is too long and will be shortened.',
  },
  skipReasons: {
    already_imported: {title: 'Already imported', hint: 'Make any changes to them in Korak.'},
    cancelled: {title: 'Cancelled', hint: 'Events or single dates that were called off.'},
    private: {title: 'Private', hint: 'To import them, make them public in your calendar.'},
    past: {title: 'In the past', hint: 'They have no upcoming dates.'},
    too_far_ahead: {title: 'Over 12 months away', hint: 'Import again closer to the date.'},
    invalid_title: {
      title: 'Title missing or too short',
      hint: 'A title needs at least 3 characters.',
    },
    invalid_time: {
      title: 'Unreadable date or time',
      hint: 'Check their start and end in your calendar.',
    },
    invalid_recurrence: {
      title: 'Unsupported repeat rule',
      hint: 'Create them as a series in Korak.',
    },
    invalid_text: {
      title: 'Unreadable text',
      hint: 'Export the calendar again, or save the file as UTF-8.',
    },
    duration_too_long: {title: 'Longer than 31 days', hint: 'Create them as a series in Korak.'},
    repeats_too_often: {
      title: 'Repeats too often',
      hint: 'An event can repeat once a day at most.',
    },
  },
  result: {
    title_one: '{{count}} draft created',
    title_other: '{{count}} drafts created',
    description: 'Dancers see nothing until you publish.',
    publish: 'Publish now',
    review: 'Review in Drafts',
    registrationHint:
      'Imported events start without registration. To take registrations, turn them on in each event.',
  },
  publish: {
    title_one: 'Publish {{count}} event?',
    title_other: 'Publish {{count}} events?',
    message:
      "Every date becomes public, and each follower gets one notification. You can't undo this.",
    confirm: 'Publish',
    success_one: '{{count}} event published',
    success_other: '{{count}} events published',
  },
};
