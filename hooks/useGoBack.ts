import { router, usePathname } from 'expo-router';

/** Path segments that group routes and have no screen of their own. */
const GROUPING_SEGMENTS = ['greenhouses', 'devices', 'equipment', 'invite'];

export function getParentPath(pathname: string): string {
  const parentSegments = pathname.split('/').slice(1, -1);
  if (GROUPING_SEGMENTS.includes(parentSegments.at(-1) ?? '')) parentSegments.pop();
  return `/${parentSegments.join('/')}`;
}

/** After a reload or a deep link there is no history, so the function opens the parent screen. */
export function useGoBack(): () => void {
  const pathname = usePathname();
  return () => (router.canGoBack() ? router.back() : router.replace(getParentPath(pathname)));
}
