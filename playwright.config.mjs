import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { requireChromium } from './dev/prerequisites.mjs';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.js',
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 300_000 },
  ],
  // Each worker runs a server and a browser. The cap keeps PostgreSQL below 100 connections.
  workers: Math.min(3, Math.ceil(availableParallelism() / 2)),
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
