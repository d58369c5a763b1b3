import { randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

import {
  buildHostedSignInUrl,
  parseSignInCode,
  SIGN_IN_REDIRECT_URI,
} from '@/domain/teams/hostedSignIn';
import { logError } from '@/platform/logError';

import { createCodeChallenge, createCodeVerifier } from './pkce';

export const HOSTED_SIGN_IN_PATH = '/hosted-sign-in';

export type BrowserFailure = 'browserUnavailable' | 'unexpectedRedirect';

type SignInCodeResult =
  | { status: 'received'; code: string; codeVerifier: string }
  | { status: 'cancelled' }
  | { status: 'failed'; failure: BrowserFailure };

/** Opens the hosted page in the system browser, and resolves when the user returns. */
export async function requestSignInCode(websiteUrl: string): Promise<SignInCodeResult> {
  const state = randomUUID();
  const codeVerifier = await createCodeVerifier();
  const codeChallenge = await createCodeChallenge(codeVerifier);
  const pageUrl = buildHostedSignInUrl(websiteUrl + HOSTED_SIGN_IN_PATH, { state, codeChallenge });

  try {
    // On iOS, an ephemeral session needs no consent prompt and leaves nothing in Safari.
    const result = await openAuthSessionAsync(pageUrl, SIGN_IN_REDIRECT_URI, {
      preferEphemeralSession: true,
    });
    if (result.type !== 'success') return { status: 'cancelled' };

    const code = parseSignInCode(result.url, state);
    if (code === null) return { status: 'failed', failure: 'unexpectedRedirect' };
    return { status: 'received', code, codeVerifier };
  } catch (error) {
    logError('openAuthSessionAsync', error);
    return { status: 'failed', failure: 'browserUnavailable' };
  }
}
