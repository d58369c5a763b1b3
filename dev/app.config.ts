// Expo transpiles only this file; the import lets it load another TypeScript file.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import appConfig from '../app.config';

// Expo Go would request the launcher icons from this directory, where they do not exist.
const config: ExpoConfig = {
  ...appConfig,
  icon: undefined,
  android: { ...appConfig.android, adaptiveIcon: undefined },
};

export default config;
