import fc from 'fast-check';

import { buildGreenhouse } from '@/test/builders/organisation';

import { parseAccessDraft } from './accessDraft';

const GREENHOUSES = [buildGreenhouse({ id: 'a' }), buildGreenhouse({ id: 'b' })];

describe('parseAccessDraft', () => {
  it.each([
    ['viewer', 'all', ['a'], []],
    ['owner', 'selected', ['a'], []],
    ['viewer', 'selected', ['a', 'b'], ['a', 'b']],
    ['viewer', 'selected', ['deleted', 'a'], ['a']],
    ['viewer', 'selected', ['deleted'], ['deleted']],
  ] as const)('converts a %s with scope %s and IDs %j to %j', (role, scope, ids, expected) => {
    expect(parseAccessDraft({ role, scope, selectedIds: [...ids] }, GREENHOUSES)).toEqual({
      status: 'valid',
      access: { role, greenhouseIds: expected },
    });
  });

  it.each([
    [0, { error: 'greenhouseRequired' }],
    [30, { status: 'valid' }],
    [31, { error: 'tooManyGreenhouses' }],
  ])('returns, for %i selected greenhouses, %j', (count, expected) => {
    const selectedIds = Array.from({ length: count }, (_, index) => `greenhouse-${index}`);
    const greenhouses = selectedIds.map((id) => buildGreenhouse({ id }));
    const draft = { role: 'viewer', scope: 'selected', selectedIds } as const;
    expect(parseAccessDraft(draft, greenhouses)).toMatchObject(expected);
  });

  it('never converts a selection to the empty list that means all', () => {
    fc.assert(
      fc.property(
        fc.constantFrom('manager', 'operator', 'viewer'),
        fc.subarray(['a', 'b', 'deleted']),
        fc.subarray(GREENHOUSES),
        (role, selectedIds, greenhouses) => {
          const result = parseAccessDraft({ role, scope: 'selected', selectedIds }, greenhouses);
          expect(result).not.toMatchObject({ access: { greenhouseIds: [] } });
        },
      ),
      { seed: 1 },
    );
  });
});
