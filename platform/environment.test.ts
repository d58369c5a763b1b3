import { readEnvironment } from './environment';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'farm-project',
  EXPO_PUBLIC_DEVICE_API_URL: 'https://api.example.com/handleDeviceRequest',
  EXPO_PUBLIC_WEBSITE_URL: ' https://app.example.com/ ',
};

beforeEach(() => {
  Object.assign(process.env, VARIABLES);
});

it('reads the settings without outer spaces or a trailing slash', () => {
  expect(readEnvironment()).toEqual({
    firebaseOptions: { apiKey: 'api-key', projectId: 'farm-project' },
    settings: {
      deviceApiUrl: 'https://api.example.com/handleDeviceRequest',
      websiteUrl: 'https://app.example.com',
    },
  });
});

it.each(Object.keys(VARIABLES))('names %s when it is empty', (name) => {
  Object.assign(process.env, { [name]: '' });
  expect(readEnvironment).toThrow(`Environment variable ${name} is not set`);
});

it('rejects an unencrypted address', () => {
  process.env.EXPO_PUBLIC_WEBSITE_URL = 'http://app.example.com';
  expect(readEnvironment).toThrow('EXPO_PUBLIC_WEBSITE_URL must start with https://');
});
