import { format } from 'node:util';

/** react-native-drawer-layout, inside expo-router's drawer, causes this warning. */
const IGNORED_WARNING = 'InteractionManager has been deprecated';

// Throwing from console.error itself would be caught by the code under test, so the messages are
// collected. A test that expects one replaces the method with jest.spyOn.
const messages: string[] = [];

beforeEach(() => {
  for (const method of ['error', 'warn'] as const) {
    console[method] = (...args) => {
      const message = format(...args);
      if (!message.startsWith(IGNORED_WARNING)) messages.push(`console.${method}: ${message}`);
    };
  }
});

afterEach(() => {
  if (messages.length > 0) throw new Error(messages.splice(0).join('\n\n'));
});
