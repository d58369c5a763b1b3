export interface AppSettings {
  /** The address that a user types into a controller. */
  deviceApiUrl: string;
  /** The address of the web build, for invite links and hosted sign-in. No trailing slash. */
  websiteUrl: string;
}

interface Environment {
  firebaseOptions: { apiKey: string; projectId: string };
  settings: AppSettings;
}

function requireSetting(name: string, value: string | undefined): string {
  const trimmedValue = value?.trim() ?? '';
  if (trimmedValue === '') throw new Error(`Environment variable ${name} is not set`);
  return trimmedValue;
}

function requireHttpsUrl(name: string, value: string | undefined): string {
  const url = requireSetting(name, value);
  if (!url.startsWith('https://')) {
    throw new Error(`Environment variable ${name} must start with https://, but is ${url}`);
  }
  return url.replace(/\/+$/, '');
}

/** Expo inlines a variable only where the code spells out `process.env.EXPO_PUBLIC_NAME`. */
export function readEnvironment(): Environment {
  return {
    firebaseOptions: {
      apiKey: requireSetting(
        'EXPO_PUBLIC_FIREBASE_API_KEY',
        process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      ),
      projectId: requireSetting(
        'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
        process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      ),
    },
    settings: {
      deviceApiUrl: requireHttpsUrl(
        'EXPO_PUBLIC_DEVICE_API_URL',
        process.env.EXPO_PUBLIC_DEVICE_API_URL,
      ),
      websiteUrl: requireHttpsUrl('EXPO_PUBLIC_WEBSITE_URL', process.env.EXPO_PUBLIC_WEBSITE_URL),
    },
  };
}
