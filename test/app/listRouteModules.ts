import path from 'node:path';

import { getMockContext } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

/** Screens by their path under app/, without the extension. */
export type RouteOverrides = Record<string, () => ReactElement | null>;

/**
 * The modules of app/, each loaded on first use. The `overrides` option of `renderRouter` drops the
 * file extensions, after which the router rejects `+native-intent`.
 */
export function listRouteModules(overrides: RouteOverrides) {
  const appContext = getMockContext(path.resolve(__dirname, '../../app'));
  const routeModules = { ...overrides };
  for (const fileName of appContext.keys()) {
    const routeName = fileName.replace(/^\.\/|\.tsx?$/g, '');
    if (routeName in overrides) continue;
    Object.defineProperty(routeModules, routeName, {
      enumerable: true,
      get: () => appContext(fileName),
    });
  }
  return routeModules;
}
