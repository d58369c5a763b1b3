export const hostedSignIn = {
  open: 'Sign in with the browser',
  failures: {
    browserUnavailable: 'The browser could not be opened. Sign in with your email and password.',
    unexpectedRedirect: 'The browser sign-in was interrupted. Start it again.',
  },
  title: 'Sign in to the Tonkla app',
  warning: 'Continue only if you have just started signing in from the Tonkla app on this phone.',
  confirm: 'Continue to the app',
  done: {
    title: 'Return to the app',
    message: 'The app should open by itself. For your safety, this browser has been signed out.',
    openApp: 'Open the app',
  },
  invalidLink: {
    title: 'This sign-in link does not work',
    message: 'Go back to the Tonkla app and tap “Sign in with the browser” again.',
    openWebsite: 'Use the website',
  },
};
