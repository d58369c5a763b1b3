import { parseReturnPath } from './useReturnPath';

it.each(['/', '/invite/abc', '/greenhouses/a/history?metric=soilPh'])('accepts %s', (path) => {
  expect(parseReturnPath(path)).toBe(path);
});

it.each([
  'https://example.com',
  '//example.com',
  '/\\example.com',
  '/\t/example.com',
  '',
  undefined,
])('rejects %j', (returnTo) => {
  expect(parseReturnPath(returnTo)).toBeUndefined();
});
