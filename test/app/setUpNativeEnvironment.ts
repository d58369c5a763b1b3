// Hermes lacks these APIs. Node has them, which would hide a crash or an English fallback.
for (const apiName of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
  'supportedValuesOf',
]) {
  Reflect.deleteProperty(Intl, apiName);
}

// React captures a stack for every element, and Jest raises Node's limit of 10 frames to 100.
Error.stackTraceLimit = 10;
// The preset's version is a mock function, which would record each call of React's scheduler.
performance.now = Date.now;

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// expo-router's testing library installs this mock too, so the missing hook is added to the mock itself.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));

// A test fires the iOS picker's events on the element, and reads Android's options from `open`.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageCode: 'en', languageTag: 'en-US' }]),
  getCalendars: jest.fn(() => [{ timeZone: 'Asia/Bangkok' }]),
}));

// Offline tests make background requests fail on purpose.
jest.mock('@/platform/logError');
