import { screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { pressButton, pressControl } from '@/test/app/interactions';
import { renderApp, type RenderAppOptions } from '@/test/app/renderApp';
import { NOW } from '@/test/builders/organisation';
import { buildLogEntry } from '@/test/builders/teams';

const PUMP = {
  targetType: 'equipment',
  targetName: 'Drip pump',
  greenhouseName: 'Melon House',
} as const;

/** The user and the equipment of this entry no longer exist. */
const MANUAL_START = buildLogEntry(
  { action: 'switchEquipment', detail: { action: 'on', durationMin: 60 } },
  { ...PUMP, id: 'start', userId: 'operator', userName: 'Test operator', ts: NOW - 14 * HOUR_MS },
);
const AUTOMATIC_STOP = buildLogEntry(
  { action: 'switchAutomatically', detail: { action: 'off', cause: { kind: 'timerEnded' } } },
  { ...PUMP, id: 'stop', userId: null, userName: null, ts: NOW - 13 * HOUR_MS },
);
const RENAME = buildLogEntry(
  { action: 'renameOrganisation', detail: { before: 'Farm', after: 'Test Farm' } },
  { id: 'rename' },
);

function renderLog(query = '', options: RenderAppOptions = {}) {
  return renderApp(`/usage-log${query}`, {
    documents: { logEntries: [MANUAL_START, AUTOMATIC_STOP, RENAME] },
    ...options,
  });
}

function renderLogWithEntryCount(entryCount: number) {
  const logEntries = Array.from({ length: entryCount }, (_, index) => ({
    ...RENAME,
    id: `entry-${index}`,
    ts: NOW - index * MINUTE_MS,
  }));
  return renderLog('', { documents: { logEntries } });
}

async function countLogReads({ backend }: Awaited<ReturnType<typeof renderApp>>) {
  const listeners = backend.listListeners('logEntries');
  const results = await Promise.all(listeners.map(({ source }) => backend.fetchDocuments(source)));
  return results.flat().length;
}

function listEntryTimes() {
  return screen.queryAllByText(/^\d\d:\d\d$/).map(({ props }) => props.children);
}

describe('UsageLogScreen', () => {
  it("groups entries by day in the phone's time zone, newest first", async () => {
    await renderLog();

    const texts = screen
      .getAllByText(/^(Today|Yesterday|\d\d:\d\d)$/)
      .map(({ props }) => props.children);
    expect(texts).toEqual(['Today', '12:00', 'Yesterday', '23:00', '22:00']);
  });

  it('keeps an entry readable after its user and target are deleted', async () => {
    await renderLog();

    expect(screen.getByText('Test operator turned on Drip pump for 1 h')).toBeOnTheScreen();
  });

  it('adds a new entry while it is open', async () => {
    const app = await renderLog();

    await app.setDocuments({ logEntries: [{ ...RENAME, id: 'newest', ts: NOW + MINUTE_MS }] });

    expect(listEntryTimes()).toEqual(['12:01', '12:00', '23:00', '22:00']);
  });

  it.each([
    ['User: Everyone', /^Test owner/, ['12:00']],
    ['User: Everyone', /^Test operator/, ['22:00']],
    ['User: Everyone', /^Automatic/, ['23:00']],
    ['Type: All types', /Equipment/, ['23:00', '22:00']],
  ])('narrows %s to %s', async (filterName, optionName, expectedTimes) => {
    await renderLog();

    await pressButton(filterName);
    await pressControl('radio', optionName);

    expect(listEntryTimes()).toEqual(expectedTimes);
  });

  it('shows only manual switches after one tap', async () => {
    await renderLog();

    await pressControl('checkbox', 'Manual switches');

    expect(listEntryTimes()).toEqual(['22:00']);
  });

  it('sends both filters of a link to the server', async () => {
    const app = await renderLog('?actor=owner&type=rule');

    expect(app.backend.listListeners('logEntries').map(({ source }) => source)).toMatchObject([
      {
        filters: [
          ['orgId', '==', 'test-organisation'],
          ['userId', '==', 'owner'],
          ['targetType', '==', 'rule'],
        ],
      },
    ]);
  });

  it('clears the filters from the empty state', async () => {
    await renderLog('?actor=owner&type=rule');

    await pressButton('Show everything');

    expect(listEntryTimes()).toHaveLength(3);
  });

  it.each([100, 10_000])(
    'reads 41 documents for the first page of %i entries',
    async (entryCount) => {
      const app = await renderLogWithEntryCount(entryCount);

      expect(await countLogReads(app)).toBe(41);
    },
  );

  it('reads the next page on request', async () => {
    const app = await renderLogWithEntryCount(100);

    await pressButton('Show older entries');

    expect(app.backend.listListeners('logEntries').at(-1)?.source).toMatchObject({
      startAfter: [NOW - 39 * MINUTE_MS, 'entry-39'],
      limit: 41,
    });
  });

  it('explains an empty log', async () => {
    await renderLogWithEntryCount(0);

    expect(screen.getByText('Nothing has happened yet')).toBeOnTheScreen();
  });

  it('shows a skeleton while loading', async () => {
    await renderLog('', { setUp: ({ backend }) => backend.setReadState('logEntries', 'pending') });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads on Retry after a failed read', async () => {
    const app = await renderLog('', {
      setUp: ({ backend }) => backend.setReadState('logEntries', 'serverUnavailable'),
    });
    app.backend.setReadState('logEntries', 'ready');

    await pressButton('Retry');

    expect(listEntryTimes()).toHaveLength(3);
  });

  it('starts no query for a Manager', async () => {
    const app = await renderLog('', { role: 'manager' });

    expect(screen.getByText('You do not have access')).toBeOnTheScreen();
    expect(app.backend.listListeners('logEntries')).toEqual([]);
  });
});
