import type { Page } from '@playwright/test';

import { FUNCTIONS_REGION, type CallableName } from '@/domain/callables';
import { NOW } from '@/test/builders/organisation';

import { insertIds, type SeededFarm } from './farms/seedFarm';
import type { Scene } from './types';

/** The calls that the app makes by itself. The server time sets the app's clock to `NOW`. */
const BACKGROUND_CALL_RESULTS: Scene['callResults'] = {
  getServerTime: { serverTime: new Date(NOW).toISOString() },
  listPendingInvites: { state: 'emailVerified', invites: [] },
  registerPushToken: null,
  requestFastPolling: null,
};

/** No call reaches the server, so scenes can share a farm. */
export async function interceptCalls(page: Page, scene: Scene, farm: SeededFarm) {
  const results = { ...BACKGROUND_CALL_RESULTS, ...scene.callResults };
  await page.route(`**/${FUNCTIONS_REGION}/*`, async (route) => {
    const callableName = route.request().url().split('/').at(-1) as CallableName;
    const reason = scene.callRefusals?.[callableName];
    if (reason !== undefined) {
      const error = { status: 'FAILED_PRECONDITION', message: reason, details: { reason } };
      await route.fulfill({ status: 400, json: { error } });
    } else if (callableName in results) {
      const body = insertIds(JSON.stringify({ result: results[callableName] }), farm);
      await route.fulfill({ contentType: 'application/json', body });
    }
  });
}

/** How a query names its collection in the body of a request to Firestore's Listen channel. */
function encodeCollectionSelector(collectionName: string) {
  return encodeURIComponent(`"collectionId":"${collectionName}"`);
}

export async function interceptQueries(page: Page, scene: Scene) {
  const collectionName = scene.pendingCollection ?? scene.failingCollection;
  if (collectionName === undefined) return;
  const selector = encodeCollectionSelector(collectionName);
  await page.route(/\/Listen\/channel/, async (route) => {
    const body = route.request().postData() ?? '';
    if (!body.includes(selector)) {
      await route.continue();
    } else if (scene.failingCollection !== undefined) {
      // The security rules refuse a collection that they do not list.
      const postData = body.replaceAll(selector, encodeCollectionSelector('unlisted'));
      await route.continue({ postData });
    }
  });
}
