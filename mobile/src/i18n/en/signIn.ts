export const signIn = {
  language: 'Language',
  pitch: {
    watch: 'See the runs your watch recorded',
    share: 'Share your best routes',
    discover: 'Find new ones, at home or away',
  },
  email: 'E-mail address',
  emailExample: 'you@example.com',
  sendCode: 'Send code',
  noPassword: 'No password needed. We mail you a code to sign in.',
  sentTo: (email: string): string => `Enter the 6-digit code that we sent to ${email}.`,
  localCode: 'Local mode: use 000000 on this computer, or the code in the terminal.',
  code: 'Code',
  submit: 'Sign in',
  resend: 'Send a new code',
  resent: 'A new code is on its way',
  otherAddress: 'Use another address',
};
