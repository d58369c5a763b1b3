import { SECOND_MS, type EpochMs } from '../../time';
import type { OriginalCause, RuleCause, SwitchCause, SwitchRequest } from './types';

/** A run that ends sooner than this is not started, because it would only pulse the relay. */
const MIN_RUN_MS = 10 * SECOND_MS;

export function createStopRequest(cause: SwitchCause): SwitchRequest {
  return { action: 'off', cause, endsAt: null, durationMin: null, offlineTimeoutSeconds: null };
}

export function hasRunTimeLeft({ endsAt }: SwitchRequest, now: EpochMs): boolean {
  return endsAt === null || endsAt - now >= MIN_RUN_MS;
}

export function getOriginalCause(cause: SwitchCause): OriginalCause {
  return cause.kind === 'restore' ? cause.originalCause : cause;
}

/** The rule or schedule that `cause` refers to, directly or through a restore. */
export function getRuleCause(cause: SwitchCause | null): RuleCause | null {
  const originalCause = cause && getOriginalCause(cause);
  return originalCause !== null && 'ruleId' in originalCause ? originalCause : null;
}
