import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { GREENHOUSE_ID } from '@/test/builders/organisation';
import { listReadings } from '@/test/server/readings';
import { createTestContext } from '@/test/server/testContext';

import { DeviceApiClient } from './DeviceApiClient';
import type { TransportRequest } from './deviceTransport';
import { createHandlerTransport } from './handlerTransport';
import { SimulatedController } from './SimulatedController';

const PUMP_CHANNEL = 2;
const POLL_INTERVAL_MS = 10 * SECOND_MS;

/** A paired controller with a pump, connected to the real handlers through a faulty network. */
async function createSimulation() {
  const context = await createTestContext();
  const { deviceId, pairingCode } = await context.callFunction('createDevice', {
    greenhouseId: GREENHOUSE_ID,
    name: 'Controller',
  });
  const { equipmentId } = await context.callFunction('createEquipment', {
    deviceId,
    name: 'Pump',
    kind: 'pump',
    channel: PUMP_CHANNEL,
  });
  const sendRequest = createHandlerTransport(() => context.getRequestContext());
  const network = { shouldDrop: (_request: TransportRequest) => false };
  const storeSecret = jest.fn();
  const client = new DeviceApiClient(
    deviceId,
    pairingCode,
    (request) =>
      network.shouldDrop(request) ? Promise.reject(new Error('No network')) : sendRequest(request),
    storeSecret,
  );
  const createController = () =>
    new SimulatedController({
      client,
      getTime: () => context.now,
      readSensors: () => ({ soilMoisturePct: 20 }),
      network: { ssid: 'Farm', rssi: -60 },
    });
  let controller = createController();
  await controller.runLoopOnce();

  async function runLoopAfter(delayMs: number) {
    context.advanceTime(delayMs);
    await controller.runLoopOnce();
  }

  return {
    context,
    deviceId,
    equipmentId,
    network,
    storeSecret,
    runLoopAfter,
    rebootController: () => (controller = createController()),
    getRelayState: () => controller.getRelayStates()[PUMP_CHANNEL],
    getStoredState: async () => (await context.getDocument('equipment', equipmentId))?.state,
    async startPump(durationMin: number | null) {
      await context.callFunction('switchEquipment', { equipmentId, action: 'on', durationMin });
      await runLoopAfter(POLL_INTERVAL_MS);
    },
  };
}

describe('a pump that is on for 5 minutes when WiFi goes down for 20', () => {
  it.each([
    [299, 'on'],
    [300, 'off'],
  ])('after %i s has its relay %s', async (elapsedSeconds, expectedState) => {
    const simulation = await createSimulation();
    await simulation.startPump(5);
    simulation.network.shouldDrop = () => true;

    await simulation.runLoopAfter(elapsedSeconds * SECOND_MS);

    expect(simulation.getRelayState()).toBe(expectedState);
  });

  it('is off on the server and the controller after reconnection', async () => {
    const simulation = await createSimulation();
    await simulation.startPump(5);
    simulation.network.shouldDrop = () => true;
    for (let minuteIndex = 0; minuteIndex < 20; minuteIndex += 1) {
      await simulation.runLoopAfter(MINUTE_MS);
      await simulation.context.runJob('runMinuteJob');
    }

    simulation.network.shouldDrop = () => false;
    await simulation.runLoopAfter(POLL_INTERVAL_MS);

    expect([await simulation.getStoredState(), simulation.getRelayState()]).toEqual(['off', 'off']);
  });
});

describe('a pump that a sensor rule started', () => {
  it.each([
    [539, 'on'],
    [540, 'off'],
  ])('after %i s without the server has its relay %s', async (elapsedSeconds, expectedState) => {
    const simulation = await createSimulation();
    await simulation.context.callFunction('saveRule', {
      greenhouseId: GREENHOUSE_ID,
      equipmentId: simulation.equipmentId,
      metric: 'soilMoisturePct',
      operator: 'lt',
      value: 30,
      hysteresis: 10,
      action: 'on',
      durationMin: null,
      activeFrom: null,
      activeTo: null,
      enabled: true,
    });
    await simulation.runLoopAfter(POLL_INTERVAL_MS);
    simulation.network.shouldDrop = () => true;

    await simulation.runLoopAfter(elapsedSeconds * SECOND_MS);

    expect(simulation.getRelayState()).toBe(expectedState);
  });
});

describe('SimulatedController', () => {
  it('stores one secret, which outlasts the pairing code', async () => {
    const simulation = await createSimulation();

    await simulation.runLoopAfter(11 * MINUTE_MS);

    expect(simulation.storeSecret).toHaveBeenCalledTimes(1);
  });

  it('sends a backlog that is larger than one batch', async () => {
    const simulation = await createSimulation();
    simulation.network.shouldDrop = () => true;
    for (let readingIndex = 0; readingIndex < 501; readingIndex += 1) {
      await simulation.runLoopAfter(3 * MINUTE_MS);
    }

    simulation.network.shouldDrop = () => false;
    await simulation.runLoopAfter(3 * MINUTE_MS);

    expect(await listReadings(simulation.context)).toHaveLength(503);
  });

  it('sends a lost result again', async () => {
    const simulation = await createSimulation();
    simulation.network.shouldDrop = ({ path }) => path === '/results';
    await simulation.startPump(null);

    simulation.network.shouldDrop = () => false;
    await simulation.runLoopAfter(POLL_INTERVAL_MS);

    expect(await simulation.getStoredState()).toBe('on');
  });

  it('ends a timed run that is redelivered after a reboot at its original time', async () => {
    const simulation = await createSimulation();
    simulation.network.shouldDrop = ({ path }) => path === '/results';
    await simulation.startPump(5);
    simulation.rebootController();
    await simulation.runLoopAfter(2 * MINUTE_MS);
    const redeliveredState = simulation.getRelayState();

    await simulation.runLoopAfter(3 * MINUTE_MS);

    expect([redeliveredState, simulation.getRelayState()]).toEqual(['on', 'off']);
  });

  it('reports its relays, so the server restores one after a reboot', async () => {
    const simulation = await createSimulation();
    await simulation.startPump(null);
    simulation.rebootController();

    await simulation.runLoopAfter(3 * MINUTE_MS);

    expect(simulation.getRelayState()).toBe('on');
  });

  it('stops when its device has been removed', async () => {
    const { context, deviceId, runLoopAfter } = await createSimulation();
    await context.callFunction('removeDevice', { deviceId });

    await expect(runLoopAfter(POLL_INTERVAL_MS)).rejects.toMatchObject({ status: 401 });
  });
});
