import { defineConfig } from '@playwright/test';

import testConfig from './playwright.config';

export default defineConfig({
  ...testConfig,
  projects: [{ name: 'screenshots', testMatch: 'scenes/captureScreenshots.ts' }],
});
