import { test as baseTest, expect } from '@playwright/test';
import { createAccount } from '../../dev/api/account.mjs';
import { seedDemo } from '../../dev/demo/seedDemo.mjs';
import { startPreviewServer } from '../../dev/previewServer.mjs';
import { startTestBackend } from '../../dev/testBackend.mjs';
import { launchPhone } from './Phone';

/** Saturday 10:52 at Spa, during the demo's live weekend and the builders' default event. */
export const DEMO_NOW = '2027-05-08T08:52:00.000Z';

const SCREENSHOT_SCALE_FACTOR = 2;

let demoCount = 0;

function seedNextDemo(backend, { today = DEMO_NOW.slice(0, 10) } = {}) {
  demoCount += 1;
  return seedDemo(backend, { today, emailSuffix: demoCount === 1 ? '' : String(demoCount) });
}

export const test = baseTest.extend({
  /** The real server and database of this worker; see dev/testBackend.mjs. */
  backend: [
    async ({}, use) => {
      const backend = await startTestBackend();
      await use(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  previewUrl: [
    async ({ backend }, use) => {
      const outputDirectory = process.env.PREVIEW_DIRECTORY;
      const server = await startPreviewServer({ outputDirectory, apiUrl: backend.apiUrl });
      await use(server.url);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** The demo at DEMO_NOW, shared by the worker's tests. A test that writes uses `createDemo`. */
  demo: [
    ({ backend }, use) => seedNextDemo(backend).then(use),
    { scope: 'worker', timeout: 120_000 },
  ],

  createDemo: ({ backend }, use) => use(options => seedNextDemo(backend, options)),

  createAccount: ({ backend }, use) => use(options => createAccount(backend, options)),

  /**
   * `openPhone(account?, options?)`; see Phone.js. After a passing test, each phone must have had no
   * uncaught error, and in a flow its last screen must pass the accessibility check.
   */
  openPhone: async ({ browser, previewUrl }, use, testInfo) => {
    const isFlow = testInfo.project.name === 'flows';
    const deviceScaleFactor = isFlow ? 1 : SCREENSHOT_SCALE_FACTOR;
    const phones = [];

    await use(async (account, options) => {
      const environment = { browser, previewUrl, deviceScaleFactor };
      const phone = await launchPhone(environment, { account, ...options });
      phones.push(phone);
      return phone;
    });

    try {
      for (const phone of phones) {
        expect(phone.uncaughtErrors, 'uncaught errors').toEqual([]);
        if (isFlow && testInfo.status === 'passed') {
          await phone.expectAccessible();
        }
      }
    } finally {
      await Promise.all(phones.map(phone => phone.page.context().close()));
    }
  },
});

export { expect };
