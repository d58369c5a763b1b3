import type { Callable, IdempotentInput } from '../callableTypes';
import type { GreenhouseSettings } from './types';

export interface GreenhouseCallables {
  createGreenhouse: Callable<
    GreenhouseSettings & IdempotentInput & { orgId: string },
    { greenhouseId: string }
  >;
  updateGreenhouse: Callable<GreenhouseSettings & { greenhouseId: string }>;
  deleteGreenhouse: Callable<{ greenhouseId: string }>;
}

export type GreenhouseErrorReason = 'greenhouseLimitReached';

export interface GreenhouseLogDetails {
  createGreenhouse: { after: GreenhouseSettings };
  updateGreenhouse: { before: GreenhouseSettings; after: GreenhouseSettings };
  deleteGreenhouse: { before: GreenhouseSettings };
}
