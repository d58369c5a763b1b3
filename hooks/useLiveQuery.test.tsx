import { act, screen } from '@testing-library/react-native';

import type { DocumentQuery } from '@/firebase/documentQuery';
import { advanceTime } from '@/test/app/phone';
import { renderAppHook } from '@/test/app/renderShell';
import { buildSensorRule } from '@/test/builders/control';

import { getQueryData } from './queries/queryState';
import { useLiveQuery } from './useLiveQuery';

const RULES_QUERY: DocumentQuery<'rules'> = { collectionName: 'rules', filters: [] };
const RULES = [buildSensorRule({ id: 'a' }), buildSensorRule({ id: 'b' })];

function renderRulesQuery() {
  return renderAppHook(() => useLiveQuery({ ...RULES_QUERY }), { documents: { rules: RULES } });
}

it('returns the documents', async () => {
  const app = await renderRulesQuery();
  expect(app.getResult()).toEqual({ status: 'ready', data: RULES });
});

it('shares one listener between equal queries', async () => {
  const app = await renderAppHook(() => [
    useLiveQuery(RULES_QUERY),
    useLiveQuery({ ...RULES_QUERY }),
  ]);
  expect(app.backend.listListeners('rules')).toHaveLength(1);
});

it('keeps the identity of a document when another one changes', async () => {
  const app = await renderRulesQuery();
  const [unchangedRule] = getQueryData(app.getResult()) ?? [];

  await app.setDocuments({ rules: [buildSensorRule({ id: 'b', enabled: false })] });

  const [first, second] = getQueryData(app.getResult()) ?? [];
  expect(first).toBe(unchangedRule);
  expect(second?.enabled).toBe(false);
});

it('is an offline error when there is neither a connection nor a copy', async () => {
  const app = await renderRulesQuery();
  await app.restart('/', { isConnected: false });
  expect(app.getResult()).toEqual({ status: 'error', reason: 'offline' });
});

it('stops its listener on sign-out', async () => {
  const app = await renderRulesQuery();
  await act(() => app.backend.auth.signOut());
  expect(app.backend.listListeners('rules')).toEqual([]);
});

describe('after a listener error', () => {
  it('shows a toast', async () => {
    const app = await renderRulesQuery();
    await act(async () => app.backend.setReadState('rules', 'serverUnavailable'));
    expect(screen.getByText(/The server is not answering/)).toBeOnTheScreen();
  });

  it.each([
    ['serverUnavailable', { status: 'ready', data: RULES }],
    ['permissionDenied', { status: 'error', reason: 'permissionDenied' }],
  ] as const)(
    'keeps the documents only if they may still be read: %s',
    async (reason, expected) => {
      const app = await renderRulesQuery();
      await act(async () => app.backend.setReadState('rules', reason));
      expect(app.getResult()).toEqual(expected);
    },
  );

  it('subscribes again after 1, 2 and 4 seconds', async () => {
    const app = await renderRulesQuery();
    const subscribe = jest.spyOn(app.backend, 'subscribeToDocuments');
    await act(async () => app.backend.setReadState('rules', 'serverUnavailable'));

    await advanceTime(14_999);

    expect(subscribe).toHaveBeenCalledTimes(3);
  });

  it('reconnects after a refusal, to receive the membership change that caused it', async () => {
    const app = await renderRulesQuery();
    await act(async () => app.backend.setReadState('rules', 'permissionDenied'));

    await advanceTime(100);

    expect(app.backend.reconnect).toHaveBeenCalledTimes(1);
  });

  it.each([
    [2_999, 0],
    [3_000, 1],
  ])('shows, %i ms after a refusal, %i toasts', async (elapsedMs, expectedCount) => {
    const app = await renderRulesQuery();
    await act(async () => app.backend.setReadState('rules', 'permissionDenied'));

    await advanceTime(elapsedMs);

    expect(screen.queryAllByText(/Access was refused/)).toHaveLength(expectedCount);
  });

  it('recovers by itself', async () => {
    const app = await renderRulesQuery();
    await act(async () => app.backend.setReadState('rules', 'permissionDenied'));
    app.backend.setReadState('rules', 'ready');

    await advanceTime(1_000);

    expect(app.getResult()).toEqual({ status: 'ready', data: RULES });
  });
});
