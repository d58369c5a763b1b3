/** Fixed, so that no link can make the hosted page send a code anywhere else. */
export const SIGN_IN_REDIRECT_URI = 'tonkla://sign-in';

/** RFC 7636, sections 4.1 and 4.2. */
export const CODE_VERIFIER_PATTERN = /^[\w.~-]{43,128}$/;
export const CODE_CHALLENGE_PATTERN = /^[\w-]{43}$/;

const STATE_PATTERN = /^[\w-]{16,128}$/;

export interface SignInRequest {
  state: string;
  codeChallenge: string;
}

export function buildHostedSignInUrl(pageUrl: string, request: SignInRequest): string {
  const url = new URL(pageUrl);
  url.searchParams.set('state', request.state);
  url.searchParams.set('codeChallenge', request.codeChallenge);
  return url.toString();
}

/** Returns null unless the hosted page's query parameters hold a well-formed request. */
export function parseSignInRequest({
  state,
  codeChallenge,
}: Record<string, unknown>): SignInRequest | null {
  if (typeof state !== 'string' || typeof codeChallenge !== 'string') return null;
  const isValid = STATE_PATTERN.test(state) && CODE_CHALLENGE_PATTERN.test(codeChallenge);
  return isValid ? { state, codeChallenge } : null;
}

export function buildSignInRedirectUrl(state: string, code: string): string {
  return `${SIGN_IN_REDIRECT_URI}?${new URLSearchParams({ state, code }).toString()}`;
}

export function isSignInRedirectUrl(url: string): boolean {
  return url.startsWith(`${SIGN_IN_REDIRECT_URI}?`);
}

/** Returns null unless `redirectUrl` answers the request that had `expectedState`. */
export function parseSignInCode(redirectUrl: string, expectedState: string): string | null {
  if (!isSignInRedirectUrl(redirectUrl)) return null;
  const { searchParams } = new URL(redirectUrl);
  return searchParams.get('state') === expectedState ? searchParams.get('code') : null;
}
