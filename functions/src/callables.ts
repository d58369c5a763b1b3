import type { CallableName } from '@/domain/callables';

import { alertCallables } from './alerts/callables';
import { controlCallables } from './control/callables';
import { defineCallable, type CallableHandler } from './core/defineCallable';
import { deviceCallables } from './devices/callables';
import { greenhouseCallables } from './greenhouses/callables';
import { readingCallables } from './readings/callables';
import { teamCallables } from './teams/callables';

const getServerTime = defineCallable<'getServerTime'>({}, (_input, { now }) =>
  Promise.resolve({ serverTime: new Date(now).toISOString() }),
);

export const CALLABLE_HANDLERS: { [Name in CallableName]: CallableHandler<Name> } = {
  ...alertCallables,
  ...controlCallables,
  ...deviceCallables,
  ...greenhouseCallables,
  ...readingCallables,
  ...teamCallables,
  getServerTime,
};
