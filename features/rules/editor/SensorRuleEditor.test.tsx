import { screen } from '@testing-library/react-native';

import { getRuleSettings } from '@/domain/control/rules/ruleSettings';
import { HOUR_MS } from '@/domain/time';
import { fillFields, pressButton, pressControl } from '@/test/app/interactions';
import { advanceTime } from '@/test/app/phone';
import { renderApp } from '@/test/app/renderApp';
import { buildEquipment, buildSensorRule, USER_CAUSE } from '@/test/builders/control';
import { buildDevice, DEVICE_ID } from '@/test/builders/devices';
import { NOW } from '@/test/builders/organisation';
import { buildDayDocuments, buildReadings } from '@/test/builders/readings';

import { DEBOUNCE_DELAY_MS } from './useDebouncedValue';

function renderEditor(documents = {}, segment = 'new') {
  return renderApp(`/greenhouses/melon-house/rules/${segment}`, {
    role: 'manager',
    documents: { devices: [buildDevice()], equipment: [buildEquipment()], ...documents },
  });
}

describe('saving', () => {
  it('sends null for each closed option', async () => {
    const app = await renderEditor();
    fillFields({ Value: '33,5', Hysteresis: '๑' });

    await pressButton('Save rule');

    expect(app.backend.listCallInputs('saveRule')).toMatchObject([
      {
        value: 33.5,
        hysteresis: 1,
        durationMin: null,
        cooldownMin: null,
        activeFrom: null,
        activeTo: null,
      },
    ]);
  });

  it('keeps every field of an unchanged rule', async () => {
    const rule = buildSensorRule({
      enabled: false,
      durationMin: 5,
      cooldownMin: 60,
      activeFrom: '18:00',
      activeTo: '06:00',
      sourceDeviceId: DEVICE_ID,
    });
    const { kind, ...expected } = getRuleSettings(rule);
    const app = await renderEditor({ rules: [rule] }, rule.id);

    await pressButton('Save rule');

    expect(app.backend.listCallInputs('saveRule')).toMatchObject([
      { ...expected, ruleId: 'heat-rule' },
    ]);
  });

  it('shows the reason when the server refuses', async () => {
    const app = await renderEditor();
    app.backend.setCallFailure('saveRule', 'ruleLimitReached');
    fillFields({ Value: '35' });

    await pressButton('Save rule');

    expect(screen.getByRole('alert')).toHaveTextContent(/No more rules can be added/);
  });

  it('keeps the typed values when the server refuses', async () => {
    const app = await renderEditor();
    app.backend.setCallFailure('saveRule', 'ruleLimitReached');
    fillFields({ Value: '35' });

    await pressButton('Save rule');

    expect(screen.getByLabelText('Value')).toHaveDisplayValue('35');
  });

  it.each<[Record<string, string>, string]>([
    [{ Value: '' }, 'Enter a number.'],
    [{ Value: '71' }, 'Enter a number from −20 to 70.'],
    [{ Hysteresis: '60' }, 'It would never turn off. Lower this, or set a time.'],
  ])('refuses %j', async (fields, expected) => {
    const app = await renderEditor();
    fillFields(fields);

    await pressButton('Save rule');

    expect(screen.getByText(expected)).toBeVisible();
    expect(app.backend.listCallInputs('saveRule')).toEqual([]);
  });

  it('ignores the error of an option that was closed again', async () => {
    const app = await renderEditor();
    await pressControl('switch', 'Only for a set time');
    fillFields({ Duration: '0' });
    await pressControl('switch', 'Only for a set time');

    await pressButton('Save rule');

    expect(app.getPathname()).toBe('/greenhouses/melon-house/rules');
  });
});

it('replaces the limit when the metric changes', async () => {
  await renderEditor();
  await pressButton('Metric: Air temp');

  await pressControl('radio', 'Soil moisture');

  expect(screen.getByText(/^When soil moisture falls below 35\s%/)).toBeVisible();
});

it('offers the source device when several report the metric', async () => {
  const probe = buildDevice({ id: 'probe', name: 'Bed 4 probe', createdAt: NOW + 1 });
  const app = await renderEditor({ devices: [buildDevice(), probe] });
  await pressButton('Read from: Default (North controller)');
  await pressControl('radio', 'Bed 4 probe');

  await pressButton('Save rule');

  expect(app.backend.listCallInputs('saveRule')).toMatchObject([{ sourceDeviceId: 'probe' }]);
});

it('says that the reverse of an "off" rule starts equipment', async () => {
  await renderEditor();

  await pressControl('radio', 'Turn off');

  expect(
    screen.getByText(/It turns Exhaust fan on whenever air temp is below 30\s°C/),
  ).toBeVisible();
});

it('names a conflicting rule', async () => {
  await renderEditor({ rules: [buildSensorRule({ metric: 'airHumidityPct', action: 'off' })] });

  expect(
    screen.getByText(/“When humidity rises above .+ the one triggered last wins/),
  ).toBeVisible();
});

it('asks before unsaved changes are lost', async () => {
  await renderEditor();
  fillFields({ Value: '35' });

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Keep editing' })).toBeVisible();
});

describe('for equipment in manual mode', () => {
  const runningPump = buildEquipment({
    kind: 'pump',
    mode: 'manual',
    state: 'on',
    stateCause: USER_CAUSE,
  });

  it('leaves the mode unless asked', async () => {
    const app = await renderEditor({ equipment: [runningPump] });

    await pressButton('Save rule');

    expect(app.backend.listCallInputs('saveRule')).toHaveLength(1);
    expect(app.backend.listCallInputs('setEquipmentMode')).toEqual([]);
  });

  it('asks before the change to auto mode stops a pump', async () => {
    const app = await renderEditor({ equipment: [runningPump] });
    await pressControl('switch', 'Set it to auto when saving');

    await pressButton('Save rule');

    expect(screen.getByText('This will stop a running pump')).toBeVisible();
    expect(app.backend.listCallInputs('saveRule')).toEqual([]);
  });

  it('sets auto mode with the confirmed save', async () => {
    const app = await renderEditor({ equipment: [runningPump] });
    await pressControl('switch', 'Set it to auto when saving');
    await pressButton('Save rule');

    await pressButton('Save and stop');

    expect(app.backend.listCallInputs('setEquipmentMode')).toMatchObject([{ mode: 'auto' }]);
  });

  it('says when the rule was saved but the mode was not', async () => {
    const app = await renderEditor({ equipment: [buildEquipment({ mode: 'manual' })] });
    app.backend.setCallFailure('setEquipmentMode', 'serverUnavailable');
    await pressControl('switch', 'Set it to auto when saving');

    await pressButton('Save rule');

    expect(
      screen.getByText('Saved, but the equipment could not be set to auto.'),
    ).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  function renderWithTemperatures(temperatures: number[]) {
    const readings = buildReadings(
      { startTime: NOW - HOUR_MS, count: temperatures.length },
      (index) => ({
        airTempC: temperatures[index],
      }),
    );
    return renderEditor({ readings: buildDayDocuments(readings) });
  }

  it('counts the runs and their time', async () => {
    await renderWithTemperatures([33, 31, 29, 33, 29]);

    expect(screen.getByText('Last 7 days: would have run 2 times, 9 min in all')).toBeVisible();
  });

  it('is not evaluated on each keystroke', async () => {
    await renderWithTemperatures([33, 29]);

    fillFields({ Value: '40' });

    expect(screen.getByText('Last 7 days: would have run once, for 3 min')).toBeVisible();
  });

  it('is evaluated again after typing pauses', async () => {
    await renderWithTemperatures([33, 29]);
    fillFields({ Value: '40' });

    await advanceTime(DEBOUNCE_DELAY_MS);

    expect(screen.getByText('Last 7 days: would not have run')).toBeVisible();
  });

  it('points out rapid cycling', async () => {
    await renderWithTemperatures([33, 29, 33, 29, 33, 29, 33, 29]);

    expect(screen.getByText(/Up to 4 starts in one hour/)).toBeVisible();
  });

  it('says when there are no readings', async () => {
    await renderEditor();

    expect(screen.getByText('No readings from the last 7 days to try this rule on')).toBeVisible();
  });
});
