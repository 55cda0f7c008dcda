export default {
  sessionExpired: 'Your session has ended. Sign in again to carry on where you were.',
  email: {
    title: 'Sign in to Korak',
    description: "We'll e-mail you a one-time code. New here? The same code creates your account.",
    label: 'E-mail address',
    placeholder: 'name@example.com',
    submit: 'Send code',
    rateLimited: "You've asked for too many codes. Use the latest one, or try again later.",
    enterCode: 'I already have a code',
    agreement: 'By continuing you accept the terms. The privacy page says what we store.',
    terms: 'Terms of use',
    privacy: 'Privacy',
  },
  code: {
    title: 'Check your e-mail',
    description: 'We sent a 6-digit code to <address/>. It works for 10 minutes.',
    label: 'One-time code',
    resend: 'Send a new code',
    resendIn: 'Send again in {{time}}',
    resent: 'We sent you a new code.',
    changeEmail: 'Change e-mail',
  },
  name: {
    title: "What's your name?",
    description: 'Organizers see it when you register for an event. You can change it later.',
    label: 'Your name',
  },
};
