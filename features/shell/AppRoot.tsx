import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesContext, type AppServices } from '@/hooks/useServices';

const routeContext = require.context('../../app', true, /\.tsx$/);

export function AppRoot({ services }: { services: AppServices }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
