export default {
  report: {
    event: 'Report event',
    profile: 'Report profile',
    reason: "What's wrong?",
    comment: 'Details (optional)',
    confidentiality: "They won't see who reported them.",
    send: 'Send report',
    sent: "Thanks for telling us. We'll take a look.",
  },
  reason: {
    spam: 'Spam or a scam',
    misleading: 'Wrong or misleading information',
    offensive: 'Offensive, hateful or illegal',
    impersonation: 'Pretends to be someone else',
    other: 'Something else',
  },
  block: {
    action: 'Block',
    confirmTitle: 'Block {{name}}?',
    confirmMessage:
      "You won't see their events or notifications, except for events you're registered for. They won't be told.",
    done: 'Blocked: {{name}}',
  },
  unblock: {
    action: 'Unblock',
    label: 'Unblock {{name}}',
    done: 'Unblocked: {{name}}',
  },
  banner: {
    title: 'You blocked this profile',
    message: 'Its events and notifications are hidden from you.',
  },
  blocked: {
    emptyTitle: "You haven't blocked anyone",
    emptyDescription: 'To block a school or teacher, open the menu at the top of their page.',
    signIn: 'Sign in to see who you blocked',
  },
};
