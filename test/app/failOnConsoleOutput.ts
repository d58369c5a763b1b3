import { format } from 'node:util';

// Throwing from console.error itself would be caught by the code under test, so the messages are
// collected. A test that expects one replaces the method with jest.spyOn.
const messages: string[] = [];

beforeEach(() => {
  for (const method of ['error', 'warn'] as const) {
    console[method] = (...args) => messages.push(`console.${method}: ${format(...args)}`);
  }
});

afterEach(() => {
  if (messages.length > 0) throw new Error(messages.splice(0).join('\n\n'));
});
