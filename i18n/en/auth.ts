export const auth = {
  tagline: 'Your greenhouse, wherever you are',
  email: 'Email',
  password: 'Password',
  passwordHint: 'At least 8 characters',
  displayName: 'Your name',
  organisationName: 'Farm or school name',
  signIn: 'Sign in',
  createAccount: 'Create account',
  signUpTitle: 'Create your account',
  signUpMessage: 'You become the Owner, and can invite others later.',
  backToSignIn: 'Back to sign in',
  useAnotherAccount: 'Use another account',
  forgotPassword: 'Forgot password?',
  timedOut: 'This is taking longer than usual. Check your connection.',
  reset: {
    title: 'Reset your password',
    message: 'We will email you a link to choose a new one.',
    submit: 'Send link',
    sentTitle: 'Check your email',
    sentMessage:
      'If {{email}} has an account, the link is on its way. Look in the spam folder too.',
  },
};
