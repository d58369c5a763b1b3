import { isSignInRedirectUrl } from '@/domain/teams/hostedSignIn';

/**
 * Android delivers the sign-in redirect to the router as well as to the auth session. Returning
 * null keeps the router on the current screen, which holds the verifier and the return path.
 */
export function redirectSystemPath(link: { path: string; initial: boolean }): string | null {
  return !link.initial && isSignInRedirectUrl(link.path) ? null : link.path;
}
