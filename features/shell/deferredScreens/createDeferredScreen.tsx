import type { ComponentType } from 'react';

import { DEFERRED_SCREENS, type DeferredScreenName } from './screens';

/** A phone has the whole bundle, so it defers nothing. */
export function createDeferredScreen(screenName: DeferredScreenName): ComponentType {
  return DEFERRED_SCREENS[screenName];
}
