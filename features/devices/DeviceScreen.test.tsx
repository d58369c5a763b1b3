import { screen } from '@testing-library/react-native';

import type { Role } from '@/domain/permissions';
import { fillFields, pressButton } from '@/test/app/interactions';
import { renderApp } from '@/test/app/renderApp';
import { buildEquipment } from '@/test/builders/control';
import { buildDevice, buildDeviceWithFault } from '@/test/builders/devices';
import { NOW } from '@/test/builders/organisation';

function renderDevice(role: Role = 'owner') {
  return renderApp('/greenhouses/melon-house/devices/K7M4X9PA', {
    role,
    documents: { devices: [buildDevice()] },
  });
}

async function rotateSecret() {
  const app = await renderDevice();
  app.backend.setCallResult('rotateDeviceSecret', { deviceSecret: 'new-device-secret' });
  await pressButton(/Replace secret/);
  await pressButton('Replace');
}

describe('Device screen', () => {
  it("hides the Owner's actions from a Manager", async () => {
    await renderDevice('manager');

    expect(
      screen.queryByRole('button', { name: /Rename|Pair again|Replace secret|Remove device/ }),
    ).toBeNull();
  });

  it('gives the reason for a rejected value', async () => {
    const app = await renderDevice();

    await app.setDocuments({ devices: [buildDeviceWithFault('soilPh', 'outOfRange', 15)] });

    expect(screen.getByText('Soil pH · Impossible value: 15')).toBeOnTheScreen();
  });

  it('renames the device', async () => {
    const app = await renderDevice();
    await pressButton(/Rename/);
    fillFields({ 'Device name': 'South controller' });

    await pressButton('Save');

    expect(app.backend.listCallInputs('renameDevice')).toEqual([
      { deviceId: 'K7M4X9PA', name: 'South controller' },
    ]);
  });

  it('shows the new code of an online device before its document has changed', async () => {
    const app = await renderDevice();
    app.backend.setCallResult('renewPairingCode', {
      pairingCode: 'FHJK6789',
      issuedAt: '2027-01-11T05:00:01Z',
    });

    await pressButton(/Pair again/);

    expect(screen.getByText('FHJK-6789')).toBeOnTheScreen();
  });

  it('shows a rotated secret', async () => {
    await rotateSecret();

    expect(screen.getByText('new-device-secret')).toBeOnTheScreen();
  });

  it('does not show a rotated secret a second time', async () => {
    await rotateSecret();
    await pressButton('Done');

    await pressButton(/Replace secret/);

    expect(screen.queryByText('new-device-secret')).toBeNull();
  });

  it("names only the device's own equipment before a removal", async () => {
    const app = await renderDevice();
    const otherEquipment = buildEquipment({ id: 'pump', name: 'Pump', deviceId: 'other-device' });
    await app.setDocuments({ equipment: [buildEquipment(), otherEquipment] });

    await pressButton(/Remove device/);

    expect(screen.getByText('Also removed, with their rules: Exhaust fan')).toBeOnTheScreen();
  });

  it('returns to the greenhouse after a removal', async () => {
    const app = await renderDevice();
    await pressButton(/Remove device/);

    await pressButton('Remove');

    expect(app.getPathname()).toBe('/greenhouses/melon-house');
  });

  it('says so when someone else removes the device', async () => {
    const app = await renderDevice();

    await app.setDocuments({ devices: [buildDevice({ removedAt: NOW })] });

    expect(screen.getByText('This device is not available')).toBeOnTheScreen();
  });

  it('disables every change while offline', async () => {
    const app = await renderDevice();

    await app.setIsConnected(false);

    expect(
      screen.getAllByRole('button', {
        name: /Not adjusted|Rename|Pair again|Replace secret|Remove device/,
        disabled: true,
      }),
    ).toHaveLength(10);
  });
});
