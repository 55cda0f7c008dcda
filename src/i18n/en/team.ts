export default {
  you: 'You',
  status: {pending: 'Pending', active: 'Active'},
  section: {
    pending: {title: 'Invited', hint: 'They join as soon as they sign up with this address.'},
    active: {title: 'Members', hint: "Their teacher profiles appear on the school's page."},
  },
  roleDescription: {
    teacher: 'Can edit the events that list them.',
    admin: 'Manages the profile, the team and all events.',
  },
  invite: {
    subtitle: 'Invite a teacher or another admin',
    role: 'Role',
    submit: 'Send invitation',
    done: {pending: 'Invitation sent', active: 'Added to the team'},
  },
  promote: {
    action: 'Make admin',
    title: 'Make them an admin?',
    message:
      '{{email}} will be able to edit or delete the school, manage the team and run all its events.',
    confirm: 'Yes, make admin',
    done: 'Role changed to admin',
  },
  demote: {
    action: 'Make teacher',
    title: 'Make them a teacher?',
    message:
      '{{email}} will no longer manage the school or the team, but can still edit the events that they created or that list them.',
    confirm: 'Yes, make teacher',
    done: 'Role changed to teacher',
  },
  demoteSelf: {
    action: 'Step down as admin',
    title: 'Step down as admin?',
    message:
      "You'll stay on the team as a teacher. Only another admin can make you an admin again.",
    confirm: 'Step down',
    done: "You're now a teacher at this school",
  },
  remove: {
    action: 'Remove from team',
    title: 'Remove from the team?',
    message:
      "{{email}} will be taken off the school's upcoming events. The events they created stay with the school.",
    confirm: 'Remove',
    done: 'Removed from the team',
  },
  withdraw: {
    action: 'Withdraw invitation',
    title: 'Withdraw the invitation?',
    message: '{{email}} will no longer join the team on signing up.',
    confirm: 'Withdraw',
    done: 'Invitation withdrawn',
  },
  leave: {
    action: 'Leave school',
    title: 'Leave this school?',
    message:
      "{{school}} keeps the events that you created, and you'll be taken off its upcoming ones. To come back, you'll need a new invitation.",
    confirm: 'Leave',
    done: 'You left the school',
  },
};
