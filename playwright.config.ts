import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { getWebUrl, LOOPBACK_ADDRESS } from '@/dev/emulators/environments';
import { findChromiumPath } from '@/dev/scripts/prerequisites';
import { ENVIRONMENT, EXCLUSIVE_TAG, WEB_BUILD_DIRECTORY } from '@/e2e/support/settings';

/** More workers than this only queue at the emulators. */
const MAX_WORKER_COUNT = 4;

const DISABLED_CHROMIUM_FEATURES = [
  // Each browser context would preload these two pages, at about 1 s of CPU time per test.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Chromium reads only the last --disable-features, so these repeat Playwright's defaults.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

const baseURL = getWebUrl(ENVIRONMENT);
const exclusivePattern = new RegExp(EXCLUSIVE_TAG);
const staticServer = {
  command: `sirv ${WEB_BUILD_DIRECTORY} --single --quiet --host ${LOOPBACK_ADDRESS} --port ${ENVIRONMENT.webPort}`,
  url: baseURL,
};

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  retries: 0,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Asia/Bangkok',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [
        '--disable-background-networking',
        `--disable-features=${DISABLED_CHROMIUM_FEATURES.join(',')}`,
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_ADDRESS}`,
        '--no-proxy-server',
      ],
    },
  },
  projects: [
    // Exclusive tests come first, so that their jobs have no devices of other tests to process.
    // A teardown project runs even after a failure, which would skip a dependent project.
    { name: 'exclusive', grep: exclusivePattern, workers: 1, teardown: 'parallel' },
    { name: 'parallel', grepInvert: exclusivePattern },
  ],
  webServer: ENVIRONMENT.name === 'test' ? staticServer : undefined,
});
