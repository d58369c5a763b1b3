import { defineConfig } from '@playwright/test';

import { getWebUrl, LOOPBACK_ADDRESS } from '@/dev/emulators/environments';
import { findChromiumPath } from '@/dev/scripts/prerequisites';
import { ENVIRONMENT, EXCLUSIVE_TAG, WEB_BUILD_DIRECTORY } from '@/e2e/support/settings';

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
  workers: 2,
  retries: 0,
  timeout: 90_000,
  expect: { timeout: 20_000 },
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
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_ADDRESS}`,
        '--no-proxy-server',
      ],
    },
  },
  projects: [
    { name: 'parallel', grepInvert: exclusivePattern },
    { name: 'exclusive', grep: exclusivePattern, workers: 1, dependencies: ['parallel'] },
  ],
  webServer: ENVIRONMENT.name === 'test' ? staticServer : undefined,
});
