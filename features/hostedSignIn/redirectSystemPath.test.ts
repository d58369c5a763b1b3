import { redirectSystemPath } from '@/app/+native-intent';

const REDIRECT_URL = 'tonkla://sign-in?state=a&code=b';

it('does not navigate for the sign-in redirect in the running app', () => {
  expect(redirectSystemPath({ path: REDIRECT_URL, initial: false })).toBeNull();
});

it.each([
  [REDIRECT_URL, true],
  ['tonkla://invite/abc', false],
])('leaves %s unchanged when initial is %s', (path, initial) => {
  expect(redirectSystemPath({ path, initial })).toBe(path);
});
