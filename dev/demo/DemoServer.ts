import type { CallableInput, CallableName, CallableOutput } from '@/domain/callables';
import type { Role } from '@/domain/permissions';
import type { EpochMs } from '@/domain/time';
import { CALLABLE_HANDLERS } from '@/functions/src/callables';
import type { RequestContext, ServerServices } from '@/functions/src/core/context';

import { createHandlerTransport } from '../simulator/handlerTransport';
import { DEMO_LOGINS } from './demoLogins';

/** Runs the real handlers in this process at a past time, so the seed obeys the server's rules. */
export class DemoServer {
  readonly transport = createHandlerTransport(() => this.getContext());

  constructor(
    readonly services: ServerServices,
    public now: EpochMs,
  ) {}

  getContext(): RequestContext {
    return { ...this.services, now: this.now };
  }

  callFunction<Name extends CallableName>(
    role: Role,
    callableName: Name,
    input: CallableInput<Name>,
  ): Promise<CallableOutput<Name>> {
    const { userId, email } = DEMO_LOGINS[role];
    const caller = { userId, email, isEmailVerified: true, authenticatedAt: this.now };
    // Lists are ordered by time, so no two calls share one.
    this.now += 1;
    return CALLABLE_HANDLERS[callableName](input, { ...this.getContext(), caller });
  }
}
