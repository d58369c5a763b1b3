import { act, screen } from '@testing-library/react-native';

import { pressButton } from '@/test/app/interactions';
import { advanceTime } from '@/test/app/phone';
import { renderShell } from '@/test/app/renderShell';
import { buildAlert } from '@/test/builders/alerts';

function getRefreshControlProps() {
  return screen.getByTestId('body').props.refreshControl.props;
}

describe('the bell', () => {
  it('counts open alerts but not acknowledged ones', async () => {
    const alerts = [buildAlert({ id: 'a' }), buildAlert({ id: 'b', status: 'acknowledged' })];
    await renderShell('/', { documents: { alerts } });
    expect(screen.getByRole('button', { name: 'Alerts, 1 open' })).toBeOnTheScreen();
  });

  it('opens Alerts', async () => {
    const app = await renderShell('/');
    await pressButton('Alerts');
    expect(app.getPathname()).toBe('/alerts');
  });
});

it('goes back to the parent screen when there is no history', async () => {
  const app = await renderShell('/greenhouses/melon-house/thresholds');
  await pressButton('Back');
  expect(app.getPathname()).toBe('/greenhouses/melon-house');
});

describe('pull to refresh', () => {
  it('reconnects', async () => {
    const app = await renderShell('/');
    await act(() => getRefreshControlProps().onRefresh());
    expect(app.backend.reconnect).toHaveBeenCalledTimes(1);
  });

  it.each([
    [9_999, true],
    [10_000, false],
  ])('after %i ms without an answer has refreshing %s', async (durationMs, expected) => {
    const app = await renderShell('/');
    app.backend.setIsReachable(false);
    await act(async () => void getRefreshControlProps().onRefresh());

    await advanceTime(durationMs);

    expect(getRefreshControlProps().refreshing).toBe(expected);
  });
});
