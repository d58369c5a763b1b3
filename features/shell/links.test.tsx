import { act, screen } from '@testing-library/react-native';

import { advanceTime } from '@/test/app/phone';
import { renderShell } from '@/test/app/renderShell';

const GREENHOUSE_PATH = '/greenhouses/melon-house';

it('opens a link after a session that takes a minute to load', async () => {
  const { backend } = await renderShell(GREENHOUSE_PATH, {
    setUp: (services) => services.backend.setIsReachable(false),
  });
  await advanceTime(60_000);

  await act(async () => backend.setIsReachable(true));
  await advanceTime(0);

  expect(screen.getByRole('heading', { name: 'Melon House' })).toBeOnTheScreen();
});

it('returns to the open screen when the session loads a second time', async () => {
  const { backend } = await renderShell(GREENHOUSE_PATH);
  await act(async () => backend.setReadState('organisations', 'permissionDenied'));
  await advanceTime(0);

  backend.setReadState('organisations', 'ready');
  await advanceTime(5_000);

  expect(screen.getByRole('heading', { name: 'Melon House' })).toBeOnTheScreen();
});

it('keeps a link for after sign-in when the stored session has expired', async () => {
  const app = await renderShell('/');
  const { auth } = app.backend;
  auth.subscribeToAccount.mockReturnValue(() => undefined);
  await app.restart(GREENHOUSE_PATH);

  await act(async () => auth.subscribeToAccount.mock.lastCall?.[0](null));

  expect(app.getSearchParams()).toEqual({ returnTo: GREENHOUSE_PATH });
});
