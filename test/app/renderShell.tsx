import { Text } from 'react-native';

import { GreenhouseGuard } from '@/components/navigation/GreenhouseGuard';
import { PushedScreen } from '@/components/navigation/PushedScreen';
import { ScreenScrollView } from '@/components/navigation/ScreenBody';
import { TopLevelScreen } from '@/components/navigation/TopLevelScreen';
import type { Permission } from '@/domain/permissions';

import { renderApp, type RenderAppOptions } from './renderApp';

function TopLevelStub() {
  return (
    <TopLevelScreen title="Stub">
      <ScreenScrollView refreshable testID="body" />
    </TopLevelScreen>
  );
}

function GreenhouseStub({ permission }: { permission?: Permission }) {
  return (
    <GreenhouseGuard title="Stub" permission={permission}>
      {(greenhouse) => (
        <PushedScreen title={greenhouse.name}>
          <Text>Greenhouse content</Text>
        </PushedScreen>
      )}
    </GreenhouseGuard>
  );
}

/** Renders the app with stubs in place of the feature screens, for tests of what surrounds them. */
export function renderShell(url: string, options: RenderAppOptions = {}) {
  return renderApp(url, {
    ...options,
    routes: {
      welcome: () => null,
      '(drawer)/(stack)/index': TopLevelStub,
      '(drawer)/(stack)/alerts': TopLevelStub,
      '(drawer)/(stack)/settings': TopLevelStub,
      '(drawer)/(stack)/greenhouses/[greenhouseId]/index': () => <GreenhouseStub />,
      '(drawer)/(stack)/greenhouses/[greenhouseId]/thresholds': () => (
        <GreenhouseStub permission="editThresholds" />
      ),
      ...options.routes,
    },
  });
}

/** Calls `useHook` on a member's screen, under the app's real providers. */
export async function renderAppHook<Result>(useHook: () => Result, options: RenderAppOptions = {}) {
  const recordResult = jest.fn<undefined, [Result]>();
  function HookScreen() {
    recordResult(useHook());
    return null;
  }

  const app = await renderShell('/', {
    ...options,
    routes: { '(drawer)/(stack)/index': HookScreen },
  });
  return {
    ...app,
    getResult: () => recordResult.mock.lastCall?.[0] as Result,
    getRenderCount: () => recordResult.mock.calls.length,
  };
}
