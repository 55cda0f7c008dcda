export default {
  guest: {
    title: 'Take your next step',
    description: 'Follow schools and teachers, register for events and hear about every change.',
    signIn: 'Sign in or sign up',
  },
  name: {add: 'Add your name', edit: 'Change your name'},
  organizerDescription: "Publish events and see who's coming",
  section: {
    notifications: 'Notifications',
    language: 'Language',
    account: 'Account',
    about: 'About Korak',
  },
  setting: {
    notifyChanges: 'Event changes',
    notifyNewEvents: 'New events from profiles I follow',
    notifyByEmail: 'Also by e-mail',
  },
  downloadData: 'Download my data',
  signOut: {
    title: 'Sign out of Korak?',
    message:
      "Your registrations and follows stay in your account. You'll need a new code by e-mail to sign back in.",
  },
  followed: {
    open: 'Schools and teachers I follow',
    empty: "You aren't following anyone yet",
    description: 'Follow a school or teacher to hear about their new events.',
    findSchools: 'Find schools',
    findTeachers: 'Find teachers',
    signedOut: 'Sign in to see who you follow',
  },
  deletion: {
    open: 'Delete account',
    introduction: "This deletes the Korak account {{email}} straight away. It can't be undone.",
    signedOut:
      "To delete your Korak account, first sign in with its e-mail address. Deleting takes effect straight away and can't be undone.",
    summary: "What you'll lose",
    item: {
      account: {
        title: 'Your account',
        description: 'Your name, e-mail address, settings and inbox.',
      },
      registrations: {
        title: 'Your registrations',
        description: 'Your places go to the next dancers on the waitlist.',
      },
      follows: {title: 'Everything you follow', description: 'Events, schools and teachers.'},
      profiles: {
        title: 'Teacher profiles and team roles',
        description:
          "Upcoming events that your profiles host are cancelled. A school's events and photos stay.",
      },
    },
    soleAdmin: {
      title_one: "You're the only admin of {{count}} school",
      title_other: "You're the only admin of {{count}} schools",
      message: 'First make someone else an admin, or delete the school in the Organizer area.',
      openTeam: 'Open the team',
    },
    events: {
      title_one: '{{count, number}} upcoming event will be cancelled',
      title_other: '{{count, number}} upcoming events will be cancelled',
      message: "We'll notify everyone who is registered or following.",
    },
    downloadHint: 'Keep a copy before you go.',
    submit: 'Delete my account',
    confirm: {
      title: 'Delete your account?',
      message: "We won't be able to bring it back.",
      submit: 'Yes, delete',
    },
    done: {
      title: 'Your account has been deleted',
      description: 'Thanks for dancing with us. You can keep browsing as a guest.',
    },
  },
};
