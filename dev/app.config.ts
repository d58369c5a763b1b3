// Expo transpiles only this file; the import lets it load another TypeScript file.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import appConfig from '../app.config';

/** The app's config, with its asset paths made relative to this directory. */
export default JSON.parse(
  JSON.stringify(appConfig).replaceAll('"./assets/', '"../assets/'),
) as ExpoConfig;
