import fc from 'fast-check';
import type { HttpsError } from 'firebase-functions/https';

import type { CallableInput, CallableName } from '@/domain/callables';
import { RULE_ID } from '@/test/builders/control';
import { DEVICE_ID } from '@/test/builders/devices';
import { GREENHOUSE_ID } from '@/test/builders/organisation';
import { CALLABLE_TABLE } from '@/test/security/callableTable';
import { createCallableContext } from '@/test/security/securityContext';

import { recordWrites } from './commits';
import { createMutationArbitrary } from './mutations';

const RUN_COUNT = 40;

/** The optional and nested fields that the inputs of `CALLABLE_TABLE` omit. */
const ADDITIONAL_FIELDS: { [Name in CallableName]?: Partial<CallableInput<Name>> } = {
  createOrganisation: { displayName: 'Test owner', locale: 'th' },
  acceptInvite: { displayName: 'Test student', locale: 'th' },
  createDevice: { requestId: 'request' },
  createInvite: { greenhouseIds: [GREENHOUSE_ID] },
  updateMember: { greenhouseIds: [GREENHOUSE_ID] },
  switchEquipment: { durationMin: 5, supersededRequestIds: ['earlier-request'] },
  saveRule: { ruleId: RULE_ID, durationMin: 5, cooldownMin: 10, sourceDeviceId: DEVICE_ID },
  saveSchedule: { ruleId: RULE_ID, cycle: { onMin: 15, offMin: 45 } },
  exportReadings: { cursor: null },
  updateThresholds: {
    dayHours: { from: '07:00', to: '19:00' },
    thresholds: [
      {
        metric: 'soilPh',
        min: 5,
        max: 7,
        enabled: true,
        nightLimits: { min: 4, max: 8 },
        delayMin: 9,
      },
    ],
  },
};

function getHttpStatus(output: Promise<unknown>) {
  return output.then(
    () => 200,
    (error: Partial<HttpsError>) => error.httpErrorCode?.status ?? 500,
  );
}

it.each(Object.keys(CALLABLE_TABLE) as CallableName[])(
  '%s accepts generated input, or refuses it with 4xx and no write',
  async (callableName) => {
    const { allowedCallers, input: validInput } = CALLABLE_TABLE[callableName];
    const context = await createCallableContext(callableName);
    const inputArbitrary = createMutationArbitrary({
      ...validInput,
      ...ADDITIONAL_FIELDS[callableName],
    });

    await fc.assert(
      fc.asyncProperty(inputArbitrary, async (input) => {
        const { result: status, writes } = await recordWrites(() =>
          getHttpStatus(context.callAs(allowedCallers[0], callableName, input)),
        );

        expect(status).toBeLessThan(500);
        if (status !== 200) expect(writes).toEqual([]);
      }),
      { seed: 1, numRuns: RUN_COUNT },
    );
  },
);
