// Without these variables the Admin SDK would connect to Google's servers.
for (const variableName of ['FIRESTORE_EMULATOR_HOST', 'FIREBASE_AUTH_EMULATOR_HOST']) {
  if (!process.env[variableName]) {
    throw new Error(`${variableName} is not set; run the server tests with "npm test"`);
  }
}
process.env.METADATA_SERVER_DETECTION = 'none';
