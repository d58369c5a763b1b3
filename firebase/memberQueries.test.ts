import { buildMembership, ORG_ID } from '@/test/builders/organisation';

import type { DocumentQuery } from './documentQuery';
import { buildMemberQueries } from './memberQueries';

const ORG_FILTER = ['orgId', '==', ORG_ID];

function getChunkSizes(greenhouseCount: number, filters: DocumentQuery<'alerts'>['filters']) {
  const greenhouseIds = Array.from({ length: greenhouseCount }, (_, index) => `house-${index}`);
  const member = buildMembership({ role: 'viewer', greenhouseIds });
  return buildMemberQueries(member, { collectionName: 'alerts', filters }).map(
    (query) => (query.filters.at(-1)?.[2] as string[]).length,
  );
}

it.each([
  ['viewer', []],
  ['owner', ['melon-house']],
] as const)('filters only by orgId for role %s with greenhouseIds %j', (role, greenhouseIds) => {
  const member = buildMembership({ role, greenhouseIds: [...greenhouseIds] });
  expect(buildMemberQueries(member, { collectionName: 'devices', filters: [] })).toEqual([
    { collectionName: 'devices', filters: [ORG_FILTER] },
  ]);
});

it.each([
  ['greenhouses', 'id'],
  ['devices', 'greenhouseId'],
] as const)('filters %s by %s for a restricted member', (collectionName, field) => {
  const member = buildMembership({ role: 'viewer', greenhouseIds: ['melon-house'] });
  expect(buildMemberQueries(member, { collectionName, filters: [] })).toEqual([
    { collectionName, filters: [ORG_FILTER, [field, 'in', ['melon-house']]] },
  ]);
});

it.each([
  [30, [30]],
  [31, [30, 1]],
])('splits %i greenhouse IDs into chunks of %j', (greenhouseCount, expected) => {
  expect(getChunkSizes(greenhouseCount, [])).toEqual(expected);
});

it('makes the chunks smaller when the query has another in filter', () => {
  expect(getChunkSizes(30, [['status', 'in', ['open', 'acknowledged']]])).toEqual([15, 15]);
});
