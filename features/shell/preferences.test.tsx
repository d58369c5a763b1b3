import { act, screen } from '@testing-library/react-native';

import { usePreferences } from '@/hooks/usePreferences';
import { useTheme } from '@/hooks/useTheme';
import { pressControl } from '@/test/app/interactions';
import { renderAppHook, renderShell } from '@/test/app/renderShell';
import { buildUser } from '@/test/builders/organisation';

it.each([
  ['th', 'th'],
  ['ja', 'en'],
])('starts a phone in language %s with locale %s', async (locale, expected) => {
  const app = await renderAppHook(usePreferences, { locale });
  expect(app.getResult().locale).toBe(expected);
});

it('keeps the language chosen on Sign in after a restart', async () => {
  const app = await renderShell('/sign-in', { isSignedIn: false });
  await pressControl('radio', 'ไทย');
  await app.restart('/sign-in');
  expect(screen.getByRole('button', { name: 'เข้าสู่ระบบ' })).toBeOnTheScreen();
});

it('saves the language to the User document', async () => {
  const app = await renderAppHook(usePreferences);
  await act(async () => app.getResult().setLocale('th'));
  expect(app.backend.updateUserPreferences.mock.calls).toEqual([['owner', { locale: 'th' }]]);
});

it('queues no write when the language changes offline', async () => {
  const app = await renderAppHook(usePreferences);
  await app.setIsConnected(false);
  await act(async () => app.getResult().setLocale('th'));
  expect(app.backend.updateUserPreferences).not.toHaveBeenCalled();
});

it('keeps the language of push when the app opens in another language', async () => {
  const app = await renderShell('/', { documents: { users: [buildUser({ locale: 'th' })] } });

  expect(app.backend.updateUserPreferences).not.toHaveBeenCalled();
});

it('saves a language chosen offline after a restart with a connection', async () => {
  const app = await renderAppHook(usePreferences);
  await app.setIsConnected(false);
  await act(async () => app.getResult().setLocale('th'));
  await app.restart('/', { isConnected: false });

  await app.setIsConnected(true);

  expect(app.backend.updateUserPreferences.mock.calls).toEqual([['owner', { locale: 'th' }]]);
});

it('does not save a chosen language again at the next launch', async () => {
  const app = await renderAppHook(usePreferences);
  await act(async () => app.getResult().setLocale('th'));
  await app.setDocuments({ users: [buildUser({ locale: 'en' })] });

  await app.restart('/');

  expect(app.backend.updateUserPreferences).toHaveBeenCalledTimes(1);
});

it('does not undo a language that another phone saves', async () => {
  const app = await renderShell('/');
  await app.setDocuments({ users: [buildUser({ locale: 'th' })] });
  expect(app.backend.updateUserPreferences).not.toHaveBeenCalled();
});

it('keeps the chosen appearance after a restart', async () => {
  const app = await renderAppHook(() => ({ ...usePreferences(), theme: useTheme() }));
  await act(async () => app.getResult().setAppearance('dark'));
  await app.restart('/');
  expect(app.getResult().theme.colorScheme).toBe('dark');
});
