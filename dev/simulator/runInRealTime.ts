import { setTimeout as sleep } from 'node:timers/promises';

import type { EquipmentKind } from '@/domain/control/equipment/types';

import type { ClimateModel } from './ClimateModel';
import type { RelayStates } from './RelayBank';
import type { SimulatedController } from './SimulatedController';

/** How every simulated controller is wired. The other channels do not affect the climate. */
export const CHANNELS_BY_KIND: Record<EquipmentKind, number> = { fan: 1, pump: 2, led: 3 };

const LOOP_INTERVAL_MS = 200;

function listRunningKinds(relayStates: RelayStates): EquipmentKind[] {
  const kinds = Object.keys(CHANNELS_BY_KIND) as EquipmentKind[];
  return kinds.filter((kind) => relayStates[CHANNELS_BY_KIND[kind]] === 'on');
}

/** Keeps `climate` at the current time, under the influence of the relays of `controllers`. */
export function startClimate(climate: ClimateModel, controllers: SimulatedController[]): void {
  setInterval(() => {
    const relayStates = controllers.map((controller) => controller.getRelayStates());
    climate.advanceTo(Date.now(), relayStates.flatMap(listRunningKinds));
  }, LOOP_INTERVAL_MS);
}

/** Runs until `signal` aborts or the server refuses the controller's credential. */
export async function runController(
  controller: SimulatedController,
  signal?: AbortSignal,
): Promise<void> {
  while (!signal?.aborted) {
    await controller.runLoopOnce();
    await sleep(LOOP_INTERVAL_MS);
  }
}
