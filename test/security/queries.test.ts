import { GREENHOUSE_ID, ORG_ID, OTHER_GREENHOUSE_ID } from '@/test/builders/organisation';

import { getOutcome, type CallerName } from './callers';
import { createClientEnvironment, type ClientEnvironment } from './clientEnvironment';

/** An array is compared with `in`, and a string with `==`. */
type Filters = Record<string, string | string[]>;

let environment: ClientEnvironment;
beforeAll(async () => {
  environment = await createClientEnvironment();
});
afterAll(() => environment.closeClients());

function getQueryOutcome(callerName: CallerName, collectionName: string, filters: Filters) {
  let query = environment.getClient(callerName).collection(collectionName).limit(10);
  for (const [field, value] of Object.entries(filters)) {
    query = query.where(field, Array.isArray(value) ? 'in' : '==', value);
  }
  return getOutcome(query.get());
}

describe.each([
  ['greenhouses', 'id'],
  ['devices', 'greenhouseId'],
])("a restricted member's query of %s", (collectionName, field) => {
  it.each<[Filters, string]>([
    [{ [field]: OTHER_GREENHOUSE_ID }, 'allowed'],
    [{ [field]: [OTHER_GREENHOUSE_ID] }, 'allowed'],
    [{ [field]: [OTHER_GREENHOUSE_ID, GREENHOUSE_ID] }, 'permission-denied'],
    [{}, 'permission-denied'],
  ])('with orgId and %j is %s', async (filters, expected) => {
    const outcome = await getQueryOutcome('restrictedMember', collectionName, {
      orgId: ORG_ID,
      ...filters,
    });

    expect(outcome).toBe(expected);
  });

  it('is allowed with the maximum of 30 greenhouses', async () => {
    const greenhouseIds = Array.from({ length: 30 }, (_, index) => `greenhouse-${index}`);
    await environment.context.addMember('operator', { greenhouseIds });

    const outcome = await getQueryOutcome('operator', collectionName, {
      orgId: ORG_ID,
      [field]: greenhouseIds,
    });

    expect(outcome).toBe('allowed');
  });
});

it.each<[CallerName, string, Filters, string]>([
  ['viewer', 'devices', { orgId: ORG_ID }, 'allowed'],
  ['viewer', 'devices', { greenhouseId: GREENHOUSE_ID }, 'permission-denied'],
  ['viewer', 'greenhouses', { orgId: ORG_ID }, 'allowed'],
  ['viewer', 'greenhouses', {}, 'permission-denied'],
  ['student', 'memberships', { userId: 'student' }, 'allowed'],
  ['owner', 'memberships', { userId: 'viewer' }, 'permission-denied'],
  ['owner', 'memberships', { orgId: ORG_ID }, 'allowed'],
  ['manager', 'memberships', { orgId: ORG_ID }, 'permission-denied'],
  ['owner', 'logEntries', { orgId: ORG_ID }, 'allowed'],
  ['owner', 'logEntries', { userId: 'owner' }, 'permission-denied'],
  ['owner', 'organisations', {}, 'permission-denied'],
  ['owner', 'users', {}, 'permission-denied'],
])('a query by %s of %s with %j is %s', async (callerName, collectionName, filters, expected) => {
  expect(await getQueryOutcome(callerName, collectionName, filters)).toBe(expected);
});

it('lets an Owner query every greenhouse whatever their greenhouseIds', async () => {
  await environment.context.addMember('owner', { greenhouseIds: [OTHER_GREENHOUSE_ID] });

  expect(await getQueryOutcome('owner', 'greenhouses', { orgId: ORG_ID })).toBe('allowed');
});
