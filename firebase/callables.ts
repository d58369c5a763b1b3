import type { CallableInput, CallableName } from '@/domain/callables';

type DeclaredKey<Input> = string extends keyof Input ? never : keyof Input;

type IdempotentCallableName = {
  [Name in CallableName]: 'requestId' extends DeclaredKey<CallableInput<Name>> ? Name : never;
}[CallableName];

/** The compiler keeps this table equal to the contract. */
const IDEMPOTENT_CALLABLES: Record<IdempotentCallableName, true> = {
  createDevice: true,
  createEquipment: true,
  createGreenhouse: true,
  createInvite: true,
  createOrganisation: true,
  exportReadings: true,
  saveRule: true,
  saveSchedule: true,
  switchEquipment: true,
};

/** Returns `input` unchanged for a callable that would refuse `requestId` as an unknown field. */
export function addRequestId<Name extends CallableName>(
  name: Name,
  input: CallableInput<Name>,
  requestId: string,
): CallableInput<Name> {
  return name in IDEMPOTENT_CALLABLES ? { requestId, ...input } : input;
}
