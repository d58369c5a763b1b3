import type { AlertCallables, AlertErrorReason } from './alerts/contract';
import type { Callable } from './callableTypes';
import type { ControlCallables, ControlErrorReason } from './control/contract';
import type { DeviceCallables, DeviceErrorReason } from './devices/contract';
import type { GreenhouseCallables, GreenhouseErrorReason } from './greenhouses/contract';
import type { ReadingCallables, ReadingErrorReason } from './readings/contract';
import type { TeamCallables, TeamErrorReason } from './teams/contract';

export const FUNCTIONS_REGION = 'asia-southeast1';

interface Callables
  extends
    AlertCallables,
    ControlCallables,
    DeviceCallables,
    GreenhouseCallables,
    ReadingCallables,
    TeamCallables {
  /** `serverTime` is ISO 8601. The app corrects a wrong phone clock with it. */
  getServerTime: Callable<Record<string, never>, { serverTime: string }>;
}

export type CallableName = keyof Callables;
export type CallableInput<Name extends CallableName> = Callables[Name]['input'];
export type CallableOutput<Name extends CallableName> = Callables[Name]['output'];

export type CommonErrorReason =
  | 'unauthenticated'
  | 'permissionDenied'
  | 'notFound'
  | 'invalidInput'
  | 'rateLimited'
  | 'serverUnavailable';

/** A refused call carries its reason in `details.reason`; the app translates it. */
export type ErrorReason =
  | CommonErrorReason
  | AlertErrorReason
  | ControlErrorReason
  | DeviceErrorReason
  | GreenhouseErrorReason
  | ReadingErrorReason
  | TeamErrorReason;
