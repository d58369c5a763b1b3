import { screen } from '@testing-library/react-native';

import type { Role } from '@/domain/permissions';
import { MINUTE_MS } from '@/domain/time';
import { pressButton, pressControl } from '@/test/app/interactions';
import { suspendApp } from '@/test/app/phone';
import { renderApp } from '@/test/app/renderApp';
import { buildEquipment, buildSchedule, USER_CAUSE } from '@/test/builders/control';
import { buildDevice } from '@/test/builders/devices';

const RUNNING_PUMP = buildEquipment({
  kind: 'pump',
  mode: 'manual',
  state: 'on',
  stateCause: USER_CAUSE,
});

function renderGreenhouse(role: Role, documents = {}) {
  return renderApp('/greenhouses/melon-house', {
    role,
    documents: { devices: [buildDevice()], equipment: [buildEquipment()], ...documents },
  });
}

it('shows a Viewer the mode beside a disabled toggle', async () => {
  await renderGreenhouse('viewer');

  expect(screen.getByText('Auto · Off')).toBeVisible();
  expect(screen.getByRole('switch', { name: 'Exhaust fan' })).toBeDisabled();
});

it('disables every control while the phone is offline', async () => {
  const app = await renderGreenhouse('operator');

  await app.setIsConnected(false);

  expect(screen.getByRole('switch', { name: 'Exhaust fan' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: 'Manual' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Run Exhaust fan for a set time' })).toBeDisabled();
});

it('says that the device is offline', async () => {
  await renderGreenhouse('operator', { devices: [buildDevice({ status: 'offline' })] });

  expect(
    screen.getByText('North controller is offline. This is the last known state.'),
  ).toBeVisible();
});

it('does not call the device offline when it is the phone that is offline', async () => {
  const app = await renderGreenhouse('operator');
  await app.setIsConnected(false);

  await suspendApp(10 * MINUTE_MS);

  expect(screen.queryByText(/North controller is offline/)).toBeNull();
});

it('tells a Manager who can add equipment', async () => {
  await renderGreenhouse('manager', { equipment: [] });

  expect(screen.getByText('An Owner can add fans, pumps and lights.')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Add equipment' })).toBeNull();
});

describe('the mode control', () => {
  it('says that rules are paused in manual mode', async () => {
    await renderGreenhouse('operator', { equipment: [RUNNING_PUMP], rules: [buildSchedule()] });

    expect(screen.getByText('Its rules are paused until you choose Auto.')).toBeVisible();
  });

  it('asks before auto mode stops a pump', async () => {
    const app = await renderGreenhouse('operator', { equipment: [RUNNING_PUMP] });

    await pressControl('radio', 'Auto');

    expect(screen.getByText('Auto will stop this pump')).toBeVisible();
    expect(app.backend.listCallInputs('setEquipmentMode')).toEqual([]);
  });

  it('sets auto mode when the warning is confirmed', async () => {
    const app = await renderGreenhouse('operator', { equipment: [RUNNING_PUMP] });
    await pressControl('radio', 'Auto');

    await pressButton('Set to auto');

    expect(app.backend.listCallInputs('setEquipmentMode')).toMatchObject([{ mode: 'auto' }]);
  });

  it('does not ask when a schedule holds the pump on', async () => {
    const app = await renderGreenhouse('operator', {
      equipment: [RUNNING_PUMP],
      rules: [buildSchedule()],
    });

    await pressControl('radio', 'Auto');

    expect(app.backend.listCallInputs('setEquipmentMode')).toMatchObject([{ mode: 'auto' }]);
  });

  it('reverts when the server refuses', async () => {
    const app = await renderGreenhouse('operator');
    app.backend.setCallFailure('setEquipmentMode', 'permissionDenied');

    await pressControl('radio', 'Manual');

    expect(screen.getByRole('radio', { name: 'Auto' })).toBeChecked();
  });
});

describe('fast polling', () => {
  it.each<[Role, number]>([
    ['operator', 1],
    ['viewer', 0],
  ])('for the role %s is requested %d times on opening', async (role, expectedCount) => {
    const app = await renderGreenhouse(role);

    expect(app.backend.listCallInputs('requestFastPolling')).toHaveLength(expectedCount);
  });

  it('is requested again on return from the background', async () => {
    const app = await renderGreenhouse('operator');

    await suspendApp(3 * MINUTE_MS);

    expect(app.backend.listCallInputs('requestFastPolling')).toHaveLength(2);
  });

  it('is requested again on return from another screen', async () => {
    const app = await renderGreenhouse('owner');
    await pressButton('Add equipment');

    await pressButton('Back');

    expect(app.backend.listCallInputs('requestFastPolling')).toHaveLength(2);
  });
});
