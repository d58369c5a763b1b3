import { CODE_CHALLENGE } from '@/test/builders/teams';

import {
  buildHostedSignInUrl,
  buildSignInRedirectUrl,
  parseSignInCode,
  parseSignInRequest,
} from './hostedSignIn';

const request = { state: '0123456789abcdef', codeChallenge: CODE_CHALLENGE };

describe('parseSignInRequest', () => {
  it('reads the request from the URL that buildHostedSignInUrl returns', () => {
    const url = new URL(buildHostedSignInUrl('https://example.com/hosted-sign-in', request));

    expect(parseSignInRequest(Object.fromEntries(url.searchParams))).toEqual(request);
  });

  it('drops a redirect address that the link supplies', () => {
    expect(parseSignInRequest({ ...request, redirectUri: 'https://example.org' })).toEqual(request);
  });

  it.each([{ state: undefined }, { state: 'short' }, { state: ['a', 'b'] }, { codeChallenge: '' }])(
    'rejects %o',
    (overrides) => {
      expect(parseSignInRequest({ ...request, ...overrides })).toBeNull();
    },
  );
});

describe('buildSignInRedirectUrl', () => {
  it('sends only state and code, to the fixed app URI', () => {
    expect(buildSignInRedirectUrl('abc', 'xyz')).toBe('tonkla://sign-in?state=abc&code=xyz');
  });
});

describe('parseSignInCode', () => {
  it.each([
    ['tonkla://sign-in?state=abc&code=xyz', 'xyz'],
    ['tonkla://sign-in?state=other&code=xyz', null],
    ['tonkla://sign-in?code=xyz', null],
    ['tonkla://sign-in?state=abc', null],
    ['https://example.org/?state=abc&code=xyz', null],
  ])('maps %s to %s when the expected state is abc', (redirectUrl, expected) => {
    expect(parseSignInCode(redirectUrl, 'abc')).toBe(expected);
  });
});
