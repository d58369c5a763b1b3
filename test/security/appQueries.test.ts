import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { MAX_GREENHOUSES_PER_MEMBER } from '@/domain/teams/limits';
import { getFailureReason } from '@/firebase/backendError';
import { createDatabaseClient } from '@/firebase/sdk/databaseClient';
import { buildMembership, GREENHOUSE_ID } from '@/test/builders/organisation';
import { checkSourceIndex } from '@/test/indexes/checkQueryIndex';

import { MEMBER_QUERY_TABLE, OWNER_QUERY_TABLE, type Source } from './appQueryTable';
import type { CallerName } from './callers';
import { createClientEnvironment, type ClientEnvironment } from './clientEnvironment';

const BUILDER_DIRECTORY = join(__dirname, '../../firebase');
const QUERY_TABLE = { ...MEMBER_QUERY_TABLE, ...OWNER_QUERY_TABLE };

/** Has the longest allowed list, in which every ID but one is of a deleted greenhouse. */
const restrictedViewer = buildMembership({
  userId: 'viewer',
  role: 'viewer',
  greenhouseIds: [
    GREENHOUSE_ID,
    ...Array.from({ length: MAX_GREENHOUSES_PER_MEMBER - 1 }, (_, index) => `deleted-${index}`),
  ],
});

let environment: ClientEnvironment;
beforeAll(async () => {
  environment = await createClientEnvironment();
  await environment.context.addMember('viewer', { greenhouseIds: restrictedViewer.greenhouseIds });
});
afterAll(() => environment.closeClients());

function listBuilderNames() {
  return readdirSync(BUILDER_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => readFileSync(join(BUILDER_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => source.match(/(?<=^export (function|const) )build\w+/gm) ?? []);
}

/** Returns the distinct outcomes of fetching `sources` through the app's own client. */
async function listOutcomes(callerName: CallerName, sources: Source[]) {
  const { fetchDocuments } = createDatabaseClient(environment.getClient(callerName));
  sources.forEach(checkSourceIndex);
  const outcomes = await Promise.all(
    sources.map((source) => fetchDocuments(source).then(() => 'allowed', getFailureReason)),
  );
  return [...new Set(outcomes)];
}

it('has a row for every builder', () => {
  expect(Object.keys(QUERY_TABLE).sort()).toEqual(listBuilderNames().sort());
});

it.each(Object.entries(QUERY_TABLE))('allows an Owner %s', async (_, buildSources) => {
  expect(await listOutcomes('owner', buildSources(buildMembership()))).toEqual(['allowed']);
});

it.each(Object.entries(MEMBER_QUERY_TABLE))(
  'allows a restricted Viewer %s',
  async (_, buildSources) => {
    expect(await listOutcomes('viewer', buildSources(restrictedViewer))).toEqual(['allowed']);
  },
);

it.each(Object.entries(OWNER_QUERY_TABLE))(
  'denies a restricted Viewer %s',
  async (_, buildSources) => {
    expect(await listOutcomes('viewer', buildSources(restrictedViewer))).toEqual([
      'permissionDenied',
    ]);
  },
);
