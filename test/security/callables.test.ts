import type { CallableName } from '@/domain/callables';
import { SECOND_MS } from '@/domain/time';
import { CALLABLE_HANDLERS } from '@/functions/src/callables';

import { CALLABLE_TABLE } from './callableTable';
import { ALL_CALLERS, getOutcome, mapCallers, type CallerName } from './callers';
import { createCallableContext } from './securityContext';

const callableNames = Object.keys(CALLABLE_TABLE) as CallableName[];

/** The first deletes the usage log, and the second changes nothing that a user sees. */
const UNLOGGED_CALLABLE_NAMES: CallableName[] = ['deleteOrganisation', 'requestFastPolling'];

const loggedCallableNames = callableNames.filter((callableName) => {
  const { allowedCallers } = CALLABLE_TABLE[callableName];
  const needsMembership = allowedCallers.includes('owner') && !allowedCallers.includes('student');
  return needsMembership && !UNLOGGED_CALLABLE_NAMES.includes(callableName);
});

function getExpectedOutcome(callableName: CallableName, callerName: CallerName) {
  if (CALLABLE_TABLE[callableName].allowedCallers.includes(callerName)) return 'allowed';
  return callerName === 'signedOut' ? 'unauthenticated' : 'permission-denied';
}

it('has a row for every callable', () => {
  expect(Object.keys(CALLABLE_HANDLERS).filter((name) => !(name in CALLABLE_TABLE))).toEqual([]);
});

it.each(callableNames)('allows %s only for the callers in its row', async (callableName) => {
  const { allowedCallers, input } = CALLABLE_TABLE[callableName];
  const sharedContext = await createCallableContext(callableName);
  const expected = await mapCallers(ALL_CALLERS, (callerName) =>
    getExpectedOutcome(callableName, callerName),
  );

  const outcomes = await mapCallers(ALL_CALLERS, async (callerName) => {
    // An allowed call changes the data, so it gets its own copy.
    const isAllowed = allowedCallers.includes(callerName);
    const context = isAllowed ? await createCallableContext(callableName) : sharedContext;
    return getOutcome(context.callAs(callerName, callableName, input));
  });

  expect(outcomes).toEqual(expected);
});

it.each(loggedCallableNames)('logs the caller of %s', async (callableName) => {
  const context = await createCallableContext(callableName);
  context.advanceTime(SECOND_MS);

  await context.callAs('owner', callableName, CALLABLE_TABLE[callableName].input);

  expect(await context.listDocuments('logEntries')).toContainEqual(
    expect.objectContaining({ userId: 'owner', ts: context.now }),
  );
});
