import { buildDevice } from '@/test/builders/devices';
import { buildGreenhouse, NOW } from '@/test/builders/organisation';
import { buildReadings } from '@/test/builders/readings';
import { buildExportInput, exportAllPages, storeReadings } from '@/test/server/readings';
import { createTestContext } from '@/test/server/testContext';

import { EXPORT_PAGE_TIMEOUT_MS } from './exportSession';

const CURSOR_INVALID = { details: { reason: 'exportCursorInvalid' } };
const readings = buildReadings({ startTime: NOW, count: 15_000, intervalMs: 9000 });

/** Long names make the readings fill three pages. */
async function startThreePageExport() {
  const context = await createTestContext();
  const name = '🌱'.repeat(60);
  await Promise.all([
    context.setDocument('greenhouses', buildGreenhouse({ name })),
    context.setDocument('devices', buildDevice({ name })),
    storeReadings(context, readings),
  ]);
  const requestPage = (overrides, caller = context.owner) => {
    const input = buildExportInput({ metrics: ['soilPh'], requestId: 'first', ...overrides });
    return context.callFunction('exportReadings', input, caller);
  };
  const { nextCursor: cursor } = await requestPage({});
  return { context, requestPage, cursor };
}

describe('the LogEntry of an export', () => {
  it('records the user, range and metrics', async () => {
    const context = await createTestContext();

    await exportAllPages(context, { metrics: ['soilPh'] });

    expect(await context.listDocuments('logEntries')).toMatchObject([
      {
        action: 'exportReadings',
        userId: 'owner',
        targetName: 'Melon House',
        detail: {
          startTime: Date.parse('2027-01-10T00:00:00Z'),
          endTime: Date.parse('2027-01-13T00:00:00Z'),
          metrics: ['soilPh'],
        },
      },
    ]);
  });

  it('is written once for all pages', async () => {
    const { context, requestPage, cursor } = await startThreePageExport();
    const secondPage = await requestPage({ cursor });

    await requestPage({ cursor: secondPage.nextCursor });

    expect(await context.listDocuments('logEntries')).toHaveLength(1);
  });

  it.each([
    ['first', 1],
    ['second', 2],
    [undefined, 2],
  ])(
    'after another first page with requestId %s has a count of %d',
    async (requestId, expected) => {
      const { context, requestPage } = await startThreePageExport();

      await requestPage({ requestId });

      expect(await context.listDocuments('logEntries')).toHaveLength(expected);
    },
  );

  it('is written again when a requestId is reused after the first page', async () => {
    const { context, requestPage, cursor } = await startThreePageExport();
    await requestPage({ cursor });

    await requestPage({ requestId: 'first' });

    expect(await context.listDocuments('logEntries')).toHaveLength(2);
  });
});

describe('an export cursor', () => {
  it('returns the same page when it is retried', async () => {
    const { requestPage, cursor } = await startThreePageExport();
    const expected = await requestPage({ cursor });

    expect(await requestPage({ cursor })).toEqual(expected);
  });

  it.each([
    ['is malformed', () => '../x'],
    ['names an unknown session', (cursor) => cursor.replace(/^\w+/, '0'.repeat(64))],
    ['has a changed position', (cursor) => cursor.replace(/\.\d+\./, `.${NOW}.`)],
  ])('is refused when it %s', async (_description, changeCursor) => {
    const { requestPage, cursor } = await startThreePageExport();

    await expect(requestPage({ cursor: changeCursor(cursor) })).rejects.toMatchObject(
      CURSOR_INVALID,
    );
  });

  it.each([
    { metrics: ['lightLux'] },
    { endTime: '2027-02-01T00:00:00Z' },
    { greenhouseId: 'other-house' },
  ])('is refused with the changed input %j', async (overrides) => {
    const { context, requestPage, cursor } = await startThreePageExport();
    await context.setDocument('greenhouses', buildGreenhouse({ id: 'other-house' }));

    await expect(requestPage({ cursor, ...overrides })).rejects.toMatchObject(CURSOR_INVALID);
  });

  it('is refused for another user', async () => {
    const { context, requestPage, cursor } = await startThreePageExport();
    const manager = await context.addMember('manager');

    await expect(requestPage({ cursor }, manager)).rejects.toMatchObject(CURSOR_INVALID);
  });

  it('is refused after a later page was requested', async () => {
    const { requestPage, cursor } = await startThreePageExport();
    const secondPage = await requestPage({ cursor });
    await requestPage({ cursor: secondPage.nextCursor });

    await expect(requestPage({ cursor })).rejects.toMatchObject(CURSOR_INVALID);
  });

  it('expires although its page is retried', async () => {
    const { context, requestPage, cursor } = await startThreePageExport();
    await requestPage({ cursor });
    context.advanceTime(EXPORT_PAGE_TIMEOUT_MS - 1);
    await requestPage({ cursor });
    context.advanceTime(1);

    await expect(requestPage({ cursor })).rejects.toMatchObject(CURSOR_INVALID);
  });

  it('is refused after its user is demoted', async () => {
    const { context, requestPage, cursor } = await startThreePageExport();
    await context.addMember('operator', { user: { id: 'owner' } });

    await expect(requestPage({ cursor })).rejects.toMatchObject({ code: 'permission-denied' });
  });
});
