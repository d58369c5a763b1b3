import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { pressButton } from '@/test/app/interactions';
import { renderShell } from '@/test/app/renderShell';

import { PushedScreen } from './PushedScreen';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

function FormScreen({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const { discardDialog, allowLeaving } = useUnsavedChangesGuard(hasUnsavedChanges);
  function saveForm() {
    allowLeaving();
    router.back();
  }
  return (
    <PushedScreen title="Form">
      <Button label="Save" onPress={saveForm} />
      {discardDialog}
    </PushedScreen>
  );
}

async function openForm({ hasUnsavedChanges = true, initialUrl = '/' } = {}) {
  const routes = {
    '(drawer)/(stack)/form': () => <FormScreen hasUnsavedChanges={hasUnsavedChanges} />,
  };
  const app = await renderShell(initialUrl, { routes, windowWidth: 1024 });
  await act(async () => router.navigate('/form'));
  return app;
}

it('leaves an unchanged form at once', async () => {
  const app = await openForm({ hasUnsavedChanges: false });
  await pressButton('Back');
  expect(app.getPathname()).toBe('/');
});

it.each([
  ['Back', '/'],
  ['Back', '/form'],
  ['Settings', '/'],
])('asks before %s leaves a changed form in an app opened at %s', async (name, initialUrl) => {
  await openForm({ initialUrl });
  await pressButton(name);
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it.each([
  ['Keep editing', '/form'],
  ['Discard', '/'],
])('after %s is at %s', async (answer, expected) => {
  const app = await openForm();
  await pressButton('Back');
  await pressButton(answer);
  expect(app.getPathname()).toBe(expected);
});

it('leaves without asking after allowLeaving', async () => {
  const app = await openForm();
  await pressButton('Save');
  expect(app.getPathname()).toBe('/');
});
