import { screen } from '@testing-library/react-native';

import type { Equipment } from '@/domain/control/equipment/types';
import { MINUTE_MS } from '@/domain/time';
import { createDeferred } from '@/test/app/createDeferred';
import { fillFields, pressButton, pressControl } from '@/test/app/interactions';
import { suspendApp } from '@/test/app/phone';
import { renderApp } from '@/test/app/renderApp';
import { buildEquipment, buildMoistureRule, buildSensorRule } from '@/test/builders/control';
import { ControlScenario } from '@/test/builders/ControlScenario';
import { buildDevice } from '@/test/builders/devices';

async function renderEquipment(equipment: Equipment = buildEquipment()) {
  const documents = { devices: [buildDevice()], equipment: [equipment] };
  const app = await renderApp('/greenhouses/melon-house', { role: 'operator', documents });
  app.backend.setCallResult('switchEquipment', { commandId: 'new-command' });
  return app;
}

function renderPump({ equipment }: ControlScenario) {
  return renderEquipment({ ...equipment, name: 'Drip pump' });
}

function getToggle() {
  return screen.getByRole('switch', { name: 'Exhaust fan' });
}

describe('a manual switch', () => {
  it('moves the toggle before the server answers', async () => {
    const app = await renderEquipment();
    app.backend.setCallResult('switchEquipment', createDeferred<never>().promise);

    await pressControl('switch', 'Exhaust fan');

    expect(getToggle()).toBeChecked();
    expect(screen.getByText('Switching on…')).toBeVisible();
  });

  it('shows the time and the user once the device confirms', async () => {
    const scenario = new ControlScenario('fan');
    const app = await renderEquipment();
    await pressControl('switch', 'Exhaust fan');
    scenario.switchEquipment('on');
    scenario.confirmCommand();

    await app.setDocuments({ equipment: [scenario.equipment] });

    expect(screen.getByText('On since 12:00 · by Test owner')).toBeVisible();
  });

  it('reverts when the server refuses', async () => {
    const app = await renderEquipment();
    app.backend.setCallFailure('switchEquipment', 'permissionDenied');

    await pressControl('switch', 'Exhaust fan');

    expect(getToggle()).not.toBeChecked();
  });

  it('shows the reason when the server refuses', async () => {
    const app = await renderEquipment();
    app.backend.setCallFailure('switchEquipment', 'permissionDenied');

    await pressControl('switch', 'Exhaust fan');

    expect(screen.getByRole('alert')).toHaveTextContent(/Access was refused/);
  });

  it('reverts with "Device did not respond" after 6 minutes', async () => {
    const scenario = new ControlScenario('fan');
    scenario.switchEquipment('on');
    await renderEquipment(scenario.equipment);

    await suspendApp(6 * MINUTE_MS);

    expect(getToggle()).not.toBeChecked();
    expect(screen.getByText('Device did not respond')).toBeVisible();
  });

  it('commands off while an "on" is queued', async () => {
    const scenario = new ControlScenario('fan');
    scenario.switchEquipment('on');
    const app = await renderEquipment(scenario.equipment);

    await pressControl('switch', 'Exhaust fan');

    expect(app.backend.listCallInputs('switchEquipment')).toMatchObject([{ action: 'off' }]);
  });

  it('sends "off" at once, superseding the unanswered "on" before it', async () => {
    const app = await renderEquipment();
    app.backend.setCallResult('switchEquipment', createDeferred<never>().promise);
    await pressControl('switch', 'Exhaust fan');

    await pressControl('switch', 'Exhaust fan');

    const [onInput, offInput] = app.backend.listCallInputs('switchEquipment');
    expect(offInput).toMatchObject({ action: 'off', supersededRequestIds: [onInput?.requestId] });
  });

  it('offers an "off" that supersedes an "on" that timed out', async () => {
    const app = await renderEquipment();
    app.backend.setCallFailure('switchEquipment', 'serverUnavailable');
    await pressControl('switch', 'Exhaust fan');

    await pressButton('Turn off');

    const [onInput, offInput] = app.backend.listCallInputs('switchEquipment');
    expect(offInput).toMatchObject({ action: 'off', supersededRequestIds: [onInput?.requestId] });
  });

  it('keeps the warning when the "off" after a timed-out "on" also fails', async () => {
    const app = await renderEquipment();
    app.backend.setCallFailure('switchEquipment', 'serverUnavailable');
    await pressControl('switch', 'Exhaust fan');

    await pressButton('Turn off');

    expect(screen.getByText(/It may still be running/)).toBeVisible();
  });

  it('does not supersede a call that the server has confirmed', async () => {
    const app = await renderEquipment();
    await pressControl('switch', 'Exhaust fan');

    await pressControl('switch', 'Exhaust fan');

    expect(app.backend.listCallInputs('switchEquipment')[1]?.supersededRequestIds).toEqual([]);
  });

  it('gives a repeat of a failed call a new requestId', async () => {
    const app = await renderEquipment();
    app.backend.setCallFailure('switchEquipment', 'serverUnavailable');
    await pressControl('switch', 'Exhaust fan');

    await pressButton('Retry Exhaust fan');

    const requestIds = app.backend
      .listCallInputs('switchEquipment')
      .map(({ requestId }) => requestId);
    expect(new Set(requestIds).size).toBe(2);
  });

  it('warns that equipment may be running after a failed "off"', async () => {
    const scenario = new ControlScenario('fan');
    scenario.switchEquipment('on');
    scenario.confirmCommand();
    scenario.switchEquipment('off');
    scenario.failCommand();

    await renderEquipment(scenario.equipment);

    expect(getToggle()).toBeChecked();
    expect(screen.getByText(/It may still be running/)).toBeVisible();
  });
});

it.each([
  [null, 1],
  [5, 0],
])(
  'with durationMin %p, a running pump has %d "No timer" warnings',
  async (durationMin, expected) => {
    const scenario = new ControlScenario('pump');
    scenario.switchEquipment('on', durationMin);
    scenario.confirmCommand();

    await renderPump(scenario);

    expect(screen.queryAllByText('No timer: it runs until you turn it off.')).toHaveLength(
      expected,
    );
  },
);

describe('a timed run', () => {
  it('starts a pump with one tap', async () => {
    const app = await renderPump(new ControlScenario('pump'));

    await pressButton('Turn on Drip pump for 15 min');

    expect(app.backend.listCallInputs('switchEquipment')).toMatchObject([
      { action: 'on', durationMin: 15 },
    ]);
  });

  it('sends one command for a double tap', async () => {
    const app = await renderPump(new ControlScenario('pump'));
    await pressButton('Turn on Drip pump for 15 min');

    await pressButton('Turn on Drip pump for 15 min');

    expect(app.backend.listCallInputs('switchEquipment')).toHaveLength(1);
  });

  it('takes a typed duration', async () => {
    const app = await renderEquipment();
    await pressButton('Run Exhaust fan for a set time');
    fillFields({ 'Other run time': ' ๔๕ ' });

    await pressButton('Turn on');

    expect(app.backend.listCallInputs('switchEquipment')).toMatchObject([{ durationMin: 45 }]);
  });

  it('does not start without a duration', async () => {
    const app = await renderEquipment();
    await pressButton('Run Exhaust fan for a set time');
    fillFields({ 'Other run time': '' });

    await pressButton('Turn on');

    expect(screen.getByText('Enter a number.')).toBeVisible();
    expect(app.backend.listCallInputs('switchEquipment')).toEqual([]);
  });

  it.each([
    [2, '3 min left'],
    [4.5, '30 s left'],
    [5, 'Time is up. Waiting for the device to confirm that it is off.'],
  ])('of 5 minutes says, after %d, "%s"', async (elapsedMin, expected) => {
    const scenario = new ControlScenario('pump');
    scenario.switchEquipment('on', 5);
    scenario.confirmCommand();
    await renderPump(scenario);

    await suspendApp(elapsedMin * MINUTE_MS);

    expect(screen.getByText(expected)).toBeVisible();
  });

  it('keeps its duration on Retry', async () => {
    const scenario = new ControlScenario('pump');
    scenario.switchEquipment('on', 5);
    scenario.failCommand();
    const app = await renderPump(scenario);

    await pressButton('Retry Drip pump');

    expect(app.backend.listCallInputs('switchEquipment')).toMatchObject([
      { action: 'on', durationMin: 5 },
    ]);
  });

  it('asks for the duration on Retry when the start was delivered but never confirmed', async () => {
    const scenario = new ControlScenario('pump');
    scenario.switchEquipment('on', 30);
    scenario.pollCommand();
    scenario.advanceMinutes(6);
    await renderPump(scenario);

    await pressButton('Retry Drip pump');

    expect(screen.getByLabelText('Other run time')).toBeVisible();
  });
});

describe('an automatic switch', () => {
  it('names the limit that caused it', async () => {
    const scenario = new ControlScenario('fan', [buildSensorRule()]);
    scenario.replayReadings('airTempC', [33]);

    await renderEquipment(scenario.equipment);

    expect(screen.getByText('On since 12:00 · air temp above 32 °C')).toBeVisible();
  });

  it('offers no Retry after a failure', async () => {
    const scenario = new ControlScenario('pump', [buildMoistureRule()]);
    scenario.sendReading({ soilMoisturePct: 20 });
    scenario.failCommand();

    await renderPump(scenario);

    expect(screen.getByText('Device could not turn it on')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Retry Drip pump' })).toBeNull();
  });
});
