import { useLocalSearchParams } from 'expo-router';

/** One leading slash, and nothing that a browser could turn into a second one. */
const INTERNAL_PATH_PATTERN = /^\/(?!\/)[^\s\\]*$/;

/** Returns undefined for an address outside the app, so that a link cannot redirect to one. */
export function parseReturnPath(returnTo: unknown): string | undefined {
  return typeof returnTo === 'string' && INTERNAL_PATH_PATTERN.test(returnTo)
    ? returnTo
    : undefined;
}

/** The route parameter `returnTo`: the path that opens after sign-in. */
export function useReturnPath(): string | undefined {
  return parseReturnPath(useLocalSearchParams().returnTo);
}
