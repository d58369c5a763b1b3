import { screen } from '@testing-library/react-native';

import { RELAY_CHANNELS } from '@/domain/control/limits';
import { fillFields, pressButton, pressControl } from '@/test/app/interactions';
import { advanceTime } from '@/test/app/phone';
import { renderApp } from '@/test/app/renderApp';
import { buildEquipment, buildSchedule, buildSensorRule } from '@/test/builders/control';
import { buildDevice, DEVICE_ID } from '@/test/builders/devices';

import { STOP_TIMEOUT_MS } from './RemovalDialog';

const RUNNING_FAN = buildEquipment({ state: 'on' });

function renderForm(segment: string, documents = {}) {
  return renderApp(`/greenhouses/melon-house/equipment/${segment}`, {
    documents: { devices: [buildDevice()], equipment: [buildEquipment()], ...documents },
  });
}

describe('adding equipment', () => {
  it('uses the first free channel', async () => {
    const app = await renderForm('new');
    await pressControl('radio', 'Pump');
    fillFields({ Name: ' Drip pump ' });

    await pressButton('Save equipment');

    expect(app.backend.listCallInputs('createEquipment')).toMatchObject([
      { name: 'Drip pump', kind: 'pump', deviceId: DEVICE_ID, channel: 2 },
    ]);
  });

  it('shows a used channel as taken', async () => {
    await renderForm('new');

    expect(screen.getByRole('radio', { name: 'Channel 1, used by Exhaust fan' })).toBeDisabled();
  });

  it('selects a free channel of another device', async () => {
    await renderForm('new', {
      devices: [buildDevice(), buildDevice({ id: 'south', name: 'South' })],
    });
    await pressButton('Device: North controller');

    await pressControl('radio', 'South');

    expect(screen.getByRole('radio', { name: 'Channel 1' })).toBeChecked();
  });

  it('says when the device has no free channel', async () => {
    const equipment = RELAY_CHANNELS.map((channel) =>
      buildEquipment({ id: `fan-${channel}`, channel }),
    );
    await renderForm('new', { equipment });

    await pressButton('Save equipment');

    expect(screen.getByText(/Every channel of this device is in use/)).toBeVisible();
  });

  it('requires a name', async () => {
    const app = await renderForm('new');

    await pressButton('Save equipment');

    expect(screen.getByText('Enter a name.')).toBeVisible();
    expect(app.backend.listCallInputs('createEquipment')).toEqual([]);
  });

  it('leads to Add device when there is none', async () => {
    const app = await renderForm('new', { devices: [], equipment: [] });

    await pressButton('Add device');

    expect(app.getPathname()).toBe('/greenhouses/melon-house/devices/new');
  });
});

describe('editing equipment', () => {
  it('renames it while it runs', async () => {
    const app = await renderForm('exhaust-fan', { equipment: [RUNNING_FAN] });
    fillFields({ Name: 'East fan' });

    await pressButton('Save equipment');

    expect(app.backend.listCallInputs('updateEquipment')).toEqual([
      {
        equipmentId: 'exhaust-fan',
        name: 'East fan',
        kind: 'fan',
        deviceId: DEVICE_ID,
        channel: 1,
      },
    ]);
  });

  it('does not move it to another channel while it runs', async () => {
    await renderForm('exhaust-fan', { equipment: [RUNNING_FAN] });

    await pressControl('radio', 'Channel 2');

    expect(screen.getByText(/Turn Exhaust fan off before you change/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save equipment' })).toBeDisabled();
  });

  it('says when someone else has removed it', async () => {
    const app = await renderForm('exhaust-fan');

    await app.deleteDocument('equipment', 'exhaust-fan');

    expect(screen.getByText('This equipment is no longer here')).toBeVisible();
  });
});

describe('removing equipment', () => {
  async function confirmRemoval(equipment = RUNNING_FAN) {
    const app = await renderForm('exhaust-fan', { equipment: [equipment] });
    await pressButton('Remove equipment');
    await pressButton('Remove');
    return app;
  }

  it('counts the rules that are deleted with it', async () => {
    await renderForm('exhaust-fan', { rules: [buildSensorRule(), buildSchedule()] });

    await pressButton('Remove equipment');

    expect(screen.getByText(/Its 2 rules and schedules are deleted too/)).toBeVisible();
  });

  it('removes it at once when it is off', async () => {
    const app = await confirmRemoval(buildEquipment());

    expect(app.backend.listCallInputs('removeEquipment')).toEqual([{ equipmentId: 'exhaust-fan' }]);
  });

  it('first commands running equipment off', async () => {
    const app = await confirmRemoval();

    expect(app.backend.listCallInputs('switchEquipment')).toMatchObject([{ action: 'off' }]);
    expect(app.backend.listCallInputs('removeEquipment')).toEqual([]);
  });

  it('removes it when the device confirms "off"', async () => {
    const app = await confirmRemoval();

    await app.setDocuments({ equipment: [buildEquipment({ state: 'off' })] });

    expect(app.backend.listCallInputs('removeEquipment')).toHaveLength(1);
  });

  it('keeps it when the user cancels before the confirmation', async () => {
    const app = await confirmRemoval();
    await pressButton('Cancel');

    await app.setDocuments({ equipment: [buildEquipment({ state: 'off' })] });

    expect(app.backend.listCallInputs('removeEquipment')).toEqual([]);
  });

  it('warns when "off" is not confirmed', async () => {
    await confirmRemoval();

    await advanceTime(STOP_TIMEOUT_MS);

    expect(screen.getByText('Not confirmed off: Exhaust fan')).toBeVisible();
  });

  it('keeps it when "off" is not confirmed', async () => {
    const app = await confirmRemoval();

    await advanceTime(STOP_TIMEOUT_MS);

    expect(app.backend.listCallInputs('removeEquipment')).toEqual([]);
  });

  it('lets the Owner remove it anyway', async () => {
    const app = await confirmRemoval();
    await advanceTime(STOP_TIMEOUT_MS);

    await pressButton('Remove anyway');

    expect(app.backend.listCallInputs('removeEquipment')).toHaveLength(1);
  });
});
