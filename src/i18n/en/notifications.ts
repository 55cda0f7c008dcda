export default {
  markAllRead: 'Mark all as read',
  unread: 'Unread',
  lastMinute: 'Last-minute',
  empty: {
    title: 'No notifications yet',
    description: 'Follow events, schools and teachers to hear about changes and new dates.',
  },
  guest: {
    title: 'Never miss a change',
    description:
      'Sign in to hear when a class moves, a place opens up or a new event is published.',
  },
  permission: {
    offerTitle: 'Get push notifications',
    offerMessage: 'Hear about changes and cancellations.',
    turnOn: 'Turn on',
    deniedTitle: 'Push notifications are off',
    deniedMessage: 'Updates still appear in your inbox.',
    deniedInBrowserMessage:
      "Updates still appear in your inbox. To get alerts, allow notifications in your browser's site settings.",
  },
  channel: {updates: 'Changes and messages', newEvents: 'New events'},
  unsubscribe: {
    title: 'E-mail notifications',
    action: 'Unsubscribe',
    openProfile: 'Open Profile',
    confirm: {
      title: 'Stop e-mail notifications?',
      description:
        "Changes, cancellations and organizers' messages will reach you only in Korak. Sign-in codes will still come by e-mail.",
    },
    done: {
      title: "You're unsubscribed",
      description: 'You can turn e-mail notifications back on in Profile at any time.',
    },
    invalidLink: {
      title: "This link doesn't work",
      description:
        "It's incomplete or has expired. You can turn e-mail notifications off in Profile.",
    },
  },
};
