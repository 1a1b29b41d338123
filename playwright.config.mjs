import { defineConfig } from '@playwright/test';
import { requireChromium } from './dev/prerequisites.mjs';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.js',
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 300_000 },
  ],
  // Each worker runs a server and a browser, so the default of one worker for two cores applies.
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: requireChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
});
