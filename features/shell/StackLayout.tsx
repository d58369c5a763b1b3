import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { isTopLevelPath } from './drawer/topLevelRoutes';

export function StackLayout(): ReactElement {
  return (
    <Stack
      screenOptions={({ route }) => {
        const isTopLevel = isTopLevelPath(`/${route.name.replace(/\/?index$/, '')}`);
        // On a top-level screen, a swipe from the edge opens the drawer.
        return {
          headerShown: false,
          animation: isTopLevel ? 'fade' : 'default',
          gestureEnabled: !isTopLevel,
        };
      }}
    />
  );
}
