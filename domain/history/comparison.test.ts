import { buildGreenhouse } from '@/test/builders/organisation';

import { selectComparedGreenhouses } from './comparison';

const GREENHOUSES = ['a', 'b', 'c', 'd', 'e'].map((id) => buildGreenhouse({ id }));

describe('selectComparedGreenhouses', () => {
  it.each([
    ['defaults to the first two', [], ['a', 'b']],
    ['keeps the requested order', ['d', 'b', 'c'], ['d', 'b', 'c']],
    ['replaces a greenhouse that no longer exists', ['c', 'deleted'], ['c', 'a']],
    ['ignores a repeated ID', ['a', 'a'], ['a', 'b']],
    ['stops at four', ['e', 'd', 'c', 'b', 'a'], ['e', 'd', 'c', 'b']],
  ])('%s', (_description, requestedIds, expectedIds) => {
    expect(selectComparedGreenhouses(GREENHOUSES, requestedIds).map(({ id }) => id)).toEqual(
      expectedIds,
    );
  });
});
