import fc from 'fast-check';

import { canAccessGreenhouse, ROLES, type MemberAccess, type Role } from '../permissions';
import { getInviteState, mergeAccess } from './invites';

function buildAccess(role: Role, ...greenhouseIds: string[]) {
  return { role, greenhouseIds };
}

/** 0 without access to the greenhouse, and up to 4 for an Owner. */
function getPrivilegeLevel(access: MemberAccess, greenhouseId: string) {
  return canAccessGreenhouse(access, greenhouseId) ? ROLES.length - ROLES.indexOf(access.role) : 0;
}

describe('getInviteState', () => {
  it.each([
    ['pending', 999, 'pending'],
    ['pending', 1000, 'expired'],
    ['revoked', 1000, 'revoked'],
    ['accepted', 1000, 'accepted'],
  ] as const)('maps status %s at time %d to %s', (status, now, expected) => {
    expect(getInviteState({ status, expiresAt: 1000 }, now)).toBe(expected);
  });
});

describe('mergeAccess', () => {
  const accessArbitrary = fc.record({
    role: fc.constantFrom(...ROLES),
    greenhouseIds: fc.subarray(['a', 'b', 'c']),
  });
  const idArbitrary = fc.constantFrom('a', 'b', 'c', 'unlisted');

  it.each([
    [buildAccess('owner'), buildAccess('viewer', 'a'), buildAccess('owner')],
    [buildAccess('viewer', 'a'), buildAccess('manager'), buildAccess('manager')],
    [buildAccess('viewer', 'a'), buildAccess('manager', 'a'), buildAccess('manager', 'a')],
    [buildAccess('viewer', 'a'), buildAccess('viewer', 'b'), buildAccess('viewer', 'a', 'b')],
    [buildAccess('viewer'), buildAccess('viewer', 'b'), buildAccess('viewer')],
    [buildAccess('viewer'), buildAccess('manager', 'a'), buildAccess('viewer')],
    [buildAccess('manager', 'a'), buildAccess('viewer'), buildAccess('manager', 'a')],
  ])('merges %j and the invited %j into %j', (current, invited, expected) => {
    expect(mergeAccess(current, invited)).toEqual(expected);
  });

  it('keeps the current list when the union would exceed 30 greenhouses', () => {
    const current = buildAccess('viewer', ...Array.from({ length: 30 }, (_, index) => `${index}`));

    expect(mergeAccess(current, buildAccess('viewer', 'a'))).toEqual(current);
  });

  it('never lowers the current privilege in a greenhouse', () => {
    fc.assert(
      fc.property(accessArbitrary, accessArbitrary, idArbitrary, (current, invited, id) => {
        expect(getPrivilegeLevel(mergeAccess(current, invited), id)).toBeGreaterThanOrEqual(
          getPrivilegeLevel(current, id),
        );
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('never grants more in a greenhouse than one of its inputs does', () => {
    fc.assert(
      fc.property(accessArbitrary, accessArbitrary, idArbitrary, (current, invited, id) => {
        expect(getPrivilegeLevel(mergeAccess(current, invited), id)).toBeLessThanOrEqual(
          Math.max(getPrivilegeLevel(current, id), getPrivilegeLevel(invited, id)),
        );
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
