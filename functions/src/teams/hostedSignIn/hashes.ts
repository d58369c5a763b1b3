import { createHash } from 'node:crypto';

export function getSignInCodeId(code: string): string {
  return createHash('sha256').update(code).digest('hex');
}

/** RFC 7636, method S256. */
export function getCodeChallenge(codeVerifier: string): string {
  return createHash('sha256').update(codeVerifier).digest('base64url');
}
