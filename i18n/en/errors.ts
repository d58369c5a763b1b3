/** Keyed by the error codes of validators and by the reasons of refused calls. */
export const errors = {
  offline: 'No internet connection',
  unknown: 'Something went wrong. Try again.',
  unauthenticated: 'You have been signed out. Sign in again.',
  permissionDenied: 'Your role does not allow this. Ask an Owner for access.',
  notFound: 'This no longer exists. Someone may have deleted it.',
  invalidInput: 'Some of the values were not accepted. Check them and try again.',
  rateLimited: 'Too many attempts. Wait a moment and try again.',
  serverUnavailable: 'The server is not answering. Try again in a moment.',

  formInvalid: 'Check the fields marked in red.',
  choiceRequired: 'Choose one.',
  nameRequired: 'Enter a name.',
  nameTooLong: 'Use 60 characters or fewer.',
  numberRequired: 'Enter a number.',
  numberInvalid: 'Use digits only, such as 25 or 6.5.',
  numberAmbiguous: 'This could mean thousands or decimals. Write it like 1500 or 1.5.',
  numberNotInteger: 'Enter a whole number.',
  numberOutOfRange: 'Enter a number from {{min}} to {{max}}.',
};
