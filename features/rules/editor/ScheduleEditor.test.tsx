import { screen } from '@testing-library/react-native';

import type { Schedule } from '@/domain/control/rules/types';
import { fillFields, pressButton, pressControl } from '@/test/app/interactions';
import { advanceTime } from '@/test/app/phone';
import { renderApp } from '@/test/app/renderApp';
import { buildEquipment, buildSchedule } from '@/test/builders/control';
import { buildDevice } from '@/test/builders/devices';

import { DEBOUNCE_DELAY_MS } from './useDebouncedValue';

function renderEditor(schedule?: Schedule) {
  return renderApp(`/greenhouses/melon-house/rules/${schedule?.id ?? 'new-schedule'}`, {
    role: 'manager',
    documents: {
      devices: [buildDevice()],
      equipment: [buildEquipment()],
      rules: schedule ? [schedule] : [],
    },
  });
}

it('saves the chosen weekdays', async () => {
  const app = await renderEditor();
  await pressControl('checkbox', 'Sunday');

  await pressButton('Save schedule');

  expect(app.backend.listCallInputs('saveSchedule')).toMatchObject([
    { weekdays: [1, 2, 3, 4, 5, 6], cycle: null },
  ]);
});

it('saves a cycle', async () => {
  const app = await renderEditor();
  await pressControl('switch', 'Run in cycles');
  fillFields({ 'On for': '10', 'Off for': '20' });

  await pressButton('Save schedule');

  expect(app.backend.listCallInputs('saveSchedule')).toMatchObject([
    { cycle: { onMin: 10, offMin: 20 } },
  ]);
});

it('saves "All day and night" as midnight to midnight', async () => {
  const app = await renderEditor();
  await pressControl('switch', 'All day and night');

  await pressButton('Save schedule');

  expect(app.backend.listCallInputs('saveSchedule')).toMatchObject([
    { activeFrom: '00:00', activeTo: '00:00' },
  ]);
});

it.each(['00:00', '06:00'])('keeps the hours of a 24-hour schedule from %s', async (time) => {
  const hours = { activeFrom: time, activeTo: time };
  const app = await renderEditor(buildSchedule(hours));

  await pressButton('Save schedule');

  expect(app.backend.listCallInputs('saveSchedule')).toMatchObject([hours]);
});

it('updates the next switch when today is deselected', async () => {
  await renderEditor();

  await pressControl('checkbox', 'Monday');
  await advanceTime(DEBOUNCE_DELAY_MS);

  expect(screen.getByText('Turns on Tue at 06:00')).toBeVisible();
});

it('requires a weekday', async () => {
  await renderEditor(buildSchedule({ weekdays: [1] }));

  await pressControl('checkbox', 'Monday');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day.');
});

it('refuses a cycle that is as long as the hours', async () => {
  await renderEditor();
  await pressControl('switch', 'Run in cycles');
  fillFields({ 'On for': '720' });

  await pressButton('Save schedule');

  expect(screen.getByText('Make this shorter than the schedule’s hours.')).toBeVisible();
});

it('returns to the list after a deletion, also with unsaved changes', async () => {
  const app = await renderEditor(buildSchedule());
  await pressControl('checkbox', 'Sunday');
  await pressButton('Delete schedule');

  await pressButton('Delete');

  expect(app.getPathname()).toBe('/greenhouses/melon-house/rules');
});

it('says when someone else has deleted the schedule', async () => {
  const app = await renderEditor(buildSchedule());

  await app.deleteDocument('rules', 'day-schedule');

  expect(screen.getByText('This rule is no longer here')).toBeVisible();
});

it('leads from a deleted schedule to Rules', async () => {
  const app = await renderEditor(buildSchedule());
  await app.deleteDocument('rules', 'day-schedule');

  await pressButton('Go to Rules');

  expect(app.getPathname()).toBe('/greenhouses/melon-house/rules');
});
