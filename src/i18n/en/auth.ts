export const auth = {
  signIn: {
    headline: 'Say what you did.',
    headlineAccent: 'It’s logged.',
    email: 'Email address',
    invalidEmail: 'Enter an email address, like sam@example.com.',
    submit: 'Email me a code',
  },
  social: { divider: 'or', apple: 'Continue with Apple', google: 'Continue with Google' },
  example: {
    note: 'Bench 100 for 5',
    exercise: 'Bench press',
    metric: 'Estimated 1RM',
  },
  verify: {
    headline: 'Check your',
    headlineAccent: 'inbox.',
    description: 'We sent a six-digit code to %{email}.',
    hint: 'It works for 10 minutes. If you can’t see it, look in spam.',
    code: 'Six-digit code',
    incompleteCode: 'Enter all six digits.',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendCountdown: 'You can ask for a new code in %{seconds} s',
    resent: 'A new code is on its way.',
  },
};
