import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { pressButton } from '@/test/app/interactions';
import { renderShell } from '@/test/app/renderShell';

it('leads from an unknown address to the Dashboard', async () => {
  const app = await renderShell('/no/such/page');
  await pressButton('Go to Dashboard');
  expect(app.getPathname()).toBe('/');
});

it('recovers from a rendering error through Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  let isBroken = true;
  function UnreliableScreen() {
    if (isBroken) throw new Error('Rendering failed');
    return <Text>Recovered</Text>;
  }
  await renderShell('/', { routes: { '(drawer)/(stack)/index': UnreliableScreen } });
  isBroken = false;

  await pressButton('Retry');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
