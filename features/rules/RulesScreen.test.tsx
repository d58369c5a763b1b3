import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@/test/app/interactions';
import { renderApp } from '@/test/app/renderApp';
import {
  buildEquipment,
  buildMoistureRule,
  buildSchedule,
  buildSensorRule,
} from '@/test/builders/control';
import { ControlScenario } from '@/test/builders/ControlScenario';
import { buildDevice } from '@/test/builders/devices';

function renderRules(documents = {}) {
  return renderApp('/greenhouses/melon-house/rules', {
    role: 'manager',
    documents: {
      devices: [buildDevice()],
      equipment: [buildEquipment()],
      rules: [buildSensorRule()],
      ...documents,
    },
  });
}

function renderRunningPumpRule() {
  const rules = [buildMoistureRule()];
  const scenario = new ControlScenario('pump', rules);
  scenario.sendReading({ soilMoisturePct: 20 });
  scenario.confirmCommand();
  return renderRules({
    rules,
    devices: [scenario.device],
    equipment: [{ ...scenario.equipment, name: 'Drip pump' }],
  });
}

it('leads from the empty list to the editor', async () => {
  const app = await renderRules({ rules: [] });

  await pressButton('Add rule');

  expect(app.getPathname()).toBe('/greenhouses/melon-house/rules/new');
});

it('says that a rule needs equipment', async () => {
  await renderRules({ rules: [], equipment: [] });

  expect(screen.getByText(/Ask an Owner to add one/)).toBeVisible();
});

it.each([
  [{ activeTo: '18:00' }, 'Turns off at 18:00'],
  [{ activeTo: '09:00' }, 'Turns on Tue at 06:00'],
])('gives the next switch of a schedule with %j at noon on Monday', async (overrides, expected) => {
  await renderRules({ rules: [buildSchedule(overrides)] });

  expect(screen.getByText(expected)).toBeVisible();
});

it('offers auto mode for a rule whose equipment is in manual mode', async () => {
  const app = await renderRules({ equipment: [buildEquipment({ mode: 'manual' })] });

  await pressButton('Set to auto');

  expect(app.backend.listCallInputs('setEquipmentMode')).toEqual([
    { equipmentId: 'exhaust-fan', mode: 'auto' },
  ]);
});

it('disables edits while offline', async () => {
  const app = await renderRules();

  await app.setIsConnected(false);

  expect(screen.getByRole('switch')).toBeDisabled();
  expect(screen.getByRole('button', { name: /^Delete Exhaust fan/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Add rule' })).toBeDisabled();
});

describe('the enable toggle', () => {
  it('disables a rule', async () => {
    const app = await renderRules();

    await pressControl('switch', /Exhaust fan/);

    expect(app.backend.listCallInputs('setRuleEnabled')).toEqual([
      { ruleId: 'heat-rule', enabled: false },
    ]);
  });

  it('reverts when the server refuses', async () => {
    const app = await renderRules();
    app.backend.setCallFailure('setRuleEnabled', 'permissionDenied');

    await pressControl('switch', /Exhaust fan/);

    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('asks before it stops a pump', async () => {
    const app = await renderRunningPumpRule();

    await pressControl('switch', /Drip pump/);

    expect(screen.getByText('This will stop a running pump')).toBeVisible();
    expect(app.backend.listCallInputs('setRuleEnabled')).toEqual([]);
  });
});

describe('deleting a rule', () => {
  it('deletes it after a confirmation', async () => {
    const app = await renderRules();
    await pressButton(/^Delete Exhaust fan/);

    await pressButton('Delete');

    expect(app.backend.listCallInputs('deleteRule')).toEqual([{ ruleId: 'heat-rule' }]);
  });

  it('names the pump that will stop', async () => {
    await renderRunningPumpRule();

    await pressButton(/^Delete Drip pump/);

    expect(screen.getByText(/no rule or schedule keeps Drip pump on/)).toBeVisible();
  });
});
