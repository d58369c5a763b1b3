import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { isTopLevelPath } from './drawer/topLevelRoutes';

export function StackLayout(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack
      screenOptions={({ route }) => {
        const isTopLevel = isTopLevelPath(`/${route.name.replace(/\/?index$/, '')}`);
        // On a top-level screen, a swipe from the edge opens the drawer.
        return {
          headerShown: false,
          animation: isTopLevel || isMotionReduced ? 'fade' : 'default',
          gestureEnabled: !isTopLevel,
        };
      }}
    />
  );
}
