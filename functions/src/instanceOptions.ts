import type { GlobalOptions } from 'firebase-functions/options';

import type { CallableName } from '@/domain/callables';

type InstanceOptions = Pick<GlobalOptions, 'cpu' | 'memory' | 'concurrency' | 'maxInstances'>;

/** A project with the lowest Cloud Run quota cannot deploy a function with a higher cap. */
const MAX_INSTANCE_COUNT = 10;

export const FULL_CPU_OPTIONS: InstanceOptions = {
  cpu: 1,
  memory: '512MiB',
  concurrency: 80,
  maxInstances: MAX_INSTANCE_COUNT,
};

/**
 * One sixth of a vCPU. A deployment starts an instance of every function, and a new project's
 * regional quota can be 20 vCPUs. Below one vCPU, Cloud Run requires a concurrency of 1.
 */
const FRACTIONAL_CPU_OPTIONS: InstanceOptions = {
  cpu: 'gcf_gen1',
  memory: '256MiB',
  concurrency: 1,
  maxInstances: MAX_INSTANCE_COUNT,
};

/** The callables that are urgent, arrive in bursts or are CPU-bound. */
const CALLABLE_OPTIONS: Partial<Record<CallableName, InstanceOptions>> = {
  switchEquipment: FULL_CPU_OPTIONS,
  requestFastPolling: FULL_CPU_OPTIONS,
  getServerTime: FULL_CPU_OPTIONS,
  createInvite: FULL_CPU_OPTIONS,
  // An instance has the memory for one export page.
  exportReadings: { ...FULL_CPU_OPTIONS, memory: '256MiB', concurrency: 1 },
};

export function getCallableOptions(callableName: CallableName): InstanceOptions {
  return CALLABLE_OPTIONS[callableName] ?? FRACTIONAL_CPU_OPTIONS;
}
