import { test as baseTest, expect } from '@playwright/test';

import { callDevFunction } from '@/dev/emulators/callableClient';
import { getWebUrl } from '@/dev/emulators/environments';
import { PUSH_PERMISSION_KEY } from '@/dev/fakes/pushStorageKeys';
import type { Role } from '@/domain/permissions';
import type { Locale } from '@/domain/teams/types';
import type { EpochMs } from '@/domain/time';
import type { ScheduledJobName } from '@/functions/src/scheduledJobs';
import type { PushPermission } from '@/platform/pushGateway';

import { adminServices } from './adminServices';
import { ENVIRONMENT, EXCLUSIVE_TAG } from './settings';
import { createTestOrganisation, type TestOrganisation } from './TestOrganisation';
import type { TestUser } from './TestUser';

interface SignInOptions {
  /** Any role but `owner` adds a member to the test's organisation. Ignored if `user` is set. */
  role?: Role;
  user?: TestUser;
  locale?: Locale;
  path?: string;
  pushPermission?: PushPermission;
}

interface Fixtures {
  /** A new organisation with only its Owner. */
  organisation: TestOrganisation;
  /** Opens `path` in `page` with a stored session, and returns the signed-in user. */
  signIn: (options?: SignInOptions) => Promise<TestUser>;
  /** A job covers every organisation, so only a test with `EXCLUSIVE_TAG` can use this. */
  runJob: (jobName: ScheduledJobName, now?: EpochMs) => Promise<unknown>;
  /** Every console error or warning that matches no declared pattern fails the test. */
  allowConsoleMessage: (pattern: RegExp) => void;
}

/**
 * The Firestore SDK closes its channels at a sign-out or reconnection without waiting for its last
 * request. The emulator can then refuse that request, which Chromium logs and the SDK ignores.
 */
const CLOSED_CHANNEL_PATTERN = /status of 400 .*\.Firestore\/(Listen|Write)\/channel\?/;

export const test = baseTest.extend<Fixtures>({
  context: async ({ context }, provide) => {
    // Without Metro's sockets, an edit to a source file cannot reload the page during a test.
    if (ENVIRONMENT.name === 'dev') await context.routeWebSocket(/./, () => undefined);
    await provide(context);
  },

  allowConsoleMessage: [
    async ({ context }, provide) => {
      const messages: string[] = [];
      const allowedPatterns = [CLOSED_CHANNEL_PATTERN];
      context.on('weberror', (webError) => messages.push(String(webError.error().stack)));
      context.on('console', (message) => {
        if (!['error', 'warning'].includes(message.type())) return;
        messages.push(`${message.text()} (${message.location().url})`);
      });
      await provide((pattern) => allowedPatterns.push(pattern));
      const unexpectedMessages = messages.filter(
        (message) => !allowedPatterns.some((pattern) => pattern.test(message)),
      );
      expect(unexpectedMessages, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  organisation: async ({}, provide) => {
    await provide(await createTestOrganisation());
  },

  signIn: async ({ context, page, organisation }, provide) => {
    const getMember = (role: Role) =>
      role === 'owner' ? organisation.owner : organisation.addMember(role);

    await provide(async (options = {}) => {
      const { role = 'owner', locale = 'en', path = '/', pushPermission = 'granted' } = options;
      const user = options.user ?? (await getMember(role));
      // The app saves only a language that the user chooses on screen.
      const userReference = adminServices.firestore.collection('users').doc(user.userId);
      if ((await userReference.get()).exists) await userReference.update({ locale });
      const localStorage = [
        user.getSessionEntry(),
        { name: 'locale', value: JSON.stringify(locale) },
        { name: PUSH_PERMISSION_KEY, value: pushPermission },
      ];
      await context.setStorageState({
        cookies: [],
        origins: [{ origin: getWebUrl(ENVIRONMENT), localStorage }],
      });
      await page.goto(path);
      return user;
    });
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  runJob: async ({}, provide, { tags }) => {
    expect(tags, `a test that uses runJob needs the tag ${EXCLUSIVE_TAG}`).toContain(EXCLUSIVE_TAG);
    await provide((jobName, now = Date.now()) =>
      callDevFunction(ENVIRONMENT, 'runJobAt', { jobName, now }),
    );
  },
});

export { expect };
