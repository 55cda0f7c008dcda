export default {
  newTitle: {school: 'New school', teacher: 'New teacher profile'},
  editTitle: 'Edit profile',
  create: 'Create profile',
  created: 'Profile created',
  saved: 'Profile saved',
  sections: {location: 'Where to find you', about: 'About'},
  name: {school: 'School name', teacher: 'Name'},
  role: 'Role',
  photo: {label: 'Photo (optional)', placeholder: 'Without a photo, dancers see your initials.'},
  bio: {
    label: 'Bio (optional)',
    school: 'What you teach, who it is for and what a first visit is like',
    teacher: 'Your background, and what dancers can expect from you',
  },
  deletion: {
    action: 'Delete profile',
    title: 'Delete {{name}}?',
    futureEvents_one:
      '{{count, number}} upcoming event will be cancelled, and its attendees notified.',
    futureEvents_other:
      '{{count, number}} upcoming events will be cancelled, and their attendees notified.',
    noFutureEvents: 'This profile hosts no upcoming events.',
    permanent: "This can't be undone.",
    keep: 'Keep profile',
    done: 'Profile deleted',
  },
  forbidden: {
    title: "You can't edit this profile",
    school: "Only the school's admins can.",
    teacher: 'Only its owner can.',
  },
};
