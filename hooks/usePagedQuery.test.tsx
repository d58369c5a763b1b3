import { act } from '@testing-library/react-native';
import { useState } from 'react';

import { buildResolvedAlertQueries } from '@/firebase/alerts';
import { renderAppHook } from '@/test/app/renderShell';
import { buildAlert } from '@/test/builders/alerts';
import { buildMembership } from '@/test/builders/organisation';

import { getQueryData } from './queries/queryState';
import { usePagedQuery } from './usePagedQuery';

/** Five alerts with the same time, which alternate between two greenhouses. */
const ALERTS = ['a', 'b', 'c', 'd', 'e'].map((id, index) =>
  buildAlert({
    id,
    status: 'resolved',
    resolvedAt: 100,
    greenhouseId: index % 2 === 0 ? 'even' : 'odd',
  }),
);

function useAlertPages() {
  const [greenhouseIds, setGreenhouseIds] = useState(['even', 'odd']);
  const pages = usePagedQuery<'alerts'>(
    greenhouseIds.flatMap((greenhouseId) =>
      buildResolvedAlertQueries(buildMembership(), { greenhouseId, kind: null }),
    ),
    { orderBy: ['resolvedAt', 'desc'], pageSize: 2 },
  );
  return { ...pages, setGreenhouseIds };
}

async function renderPages() {
  const app = await renderAppHook(useAlertPages, { documents: { alerts: ALERTS } });
  return {
    ...app,
    loadNextPage: () => act(async () => app.getResult().loadNextPage()),
    getSummary: () => [
      getQueryData(app.getResult().state)
        ?.map(({ id }) => id)
        .join(''),
      app.getResult().nextPageStatus,
    ],
  };
}

it('starts with one page of the merged queries', async () => {
  const app = await renderPages();
  expect(app.getSummary()).toEqual(['ed', 'available']);
});

it('returns each document once although their times are equal', async () => {
  const app = await renderPages();
  await app.loadNextPage();
  await app.loadNextPage();
  expect(app.getSummary()).toEqual(['edcba', 'none']);
});

it('loses no document between pages when a new one arrives', async () => {
  const app = await renderPages();
  await app.loadNextPage();
  await app.setDocuments({
    alerts: [buildAlert({ id: 'f', status: 'resolved', resolvedAt: 200, greenhouseId: 'odd' })],
  });
  expect(app.getSummary()).toEqual(['fedcb', 'available']);
});

it('keeps the loaded documents while the next page loads', async () => {
  const app = await renderPages();
  app.backend.setReadState('alerts', 'pending');
  await app.loadNextPage();
  expect(app.getSummary()).toEqual(['ed', 'loading']);
});

it('returns to the first page when the queries change', async () => {
  const app = await renderPages();
  await app.loadNextPage();
  await act(async () => app.getResult().setGreenhouseIds(['even']));
  expect(app.getSummary()).toEqual(['ec', 'available']);
});
