import { expect } from '@playwright/test';
import { storeSignIn } from '../../dev/api/storeSignIn.js';
import { findAccessibilityViolations } from './accessibility.js';
import { captureScreenshots, PHONE_VIEWPORT } from './screenshots.js';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** The app's code loads after the page's `load` event. */
const waitForMount = page => page.waitForFunction(() => window.preview, null, { polling: 100 });

/** One device: a browser context with its own storage and SQLite files. `page` is Playwright's. */
class Phone {
  uncaughtErrors = [];

  constructor(page, devTools) {
    this.page = page;
    this.devTools = devTools;
    page.on('pageerror', error => this.uncaughtErrors.push(error.stack));
  }

  /** Stores emulated device state where the preview reads it after a restart. */
  updateDevice(values) {
    return this.page.evaluate(update => {
      const device = JSON.parse(localStorage.getItem('device'));
      localStorage.setItem('device', JSON.stringify({ ...device, ...update }));
    }, values);
  }

  async setConnected(isConnected) {
    await this.updateDevice({ isOffline: !isConnected });
    await this.page.evaluate(
      value => window.preview.services.connectivity.setConnected(value),
      isConnected,
    );
  }

  /** Airplane mode: every API request fails and connectivity is false, also after `restart`. */
  goOffline() {
    return this.setConnected(false);
  }

  goOnline() {
    return this.setConnected(true);
  }

  /** Kills the app and opens it again. */
  async restart() {
    await this.page.reload();
    await waitForMount(this.page);
  }

  /** Sends the app to the background and back, which also triggers a sync. */
  resume() {
    return this.page.evaluate(() => {
      for (const value of ['hidden', 'visible']) {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }
    });
  }

  /** Moves the device's clock to the ISO instant `now`, and resumes the app so that it notices. */
  async setNow(now) {
    await this.updateDevice({ clockOffsetMs: Date.parse(now) - Date.now() });
    await this.page.evaluate(instant => window.preview.services.clock.setNow(instant), now);
    await this.resume();
  }

  /** Changes the device's zone until the next restart, and resumes the app. */
  async setTimeZone(timeZone) {
    await this.page.evaluate(zone => window.preview.services.clock.setTimeZone(zone), timeZone);
    await this.resume();
  }

  querySqlite(sql, params) {
    return this.page.evaluate(
      parameters => window.preview.services.sqlite.queryOpenDatabase(...parameters),
      [sql, params],
    );
  }

  /** Rows show while the first sync is still running; this waits until all of it is stored. */
  async waitUntilFirstSynced() {
    const sql = "SELECT value FROM sync_state WHERE name = 'lastSyncedAt'";
    await expect(async () => expect(await this.querySqlite(sql)).toHaveLength(1)).toPass();
  }

  listDatabaseNames() {
    return this.page.evaluate(() => window.preview.services.sqlite.listNames());
  }

  /** The arguments of each call, since the last restart, of a fake's method such as 'shareFile'. */
  getCalls(methodName) {
    return this.page.evaluate(name => window.preview.services.calls[name], methodName);
  }

  /** Enters 'YYYY-MM-DD' or 'HH:mm' in the open date or time picker and confirms it. */
  async confirmPicker(value) {
    const picker = this.page.getByTestId('date-time-picker');
    await picker.getByRole('textbox').fill(value);
    await picker.getByRole('button', { name: 'Done' }).click();
  }

  async expectAccessible() {
    await expect.poll(() => findAccessibilityViolations(this.page)).toEqual([]);
  }

  capture(name, options) {
    return captureScreenshots(this.page, name, options);
  }
}

async function getInitialStorage(account, device) {
  const items = [{ name: 'device', value: JSON.stringify(device) }];
  if (account) {
    const createStorage = namespace => ({
      setItem: (key, value) => items.push({ name: `${namespace}:${key}`, value }),
    });
    await storeSignIn(
      { secureStorage: createStorage('secure'), settingsStorage: createStorage('settings') },
      account,
    );
  }
  return items;
}

/**
 * Opens the app, signed in as `account` if there is one. `now` sets only the app's clock service,
 * which then keeps running, so timers, animations and token expiry are unaffected.
 */
export async function launchPhone(
  { browser, previewUrl, deviceScaleFactor },
  { account, now, timeZone = 'Europe/Berlin', colorScheme = 'light', isOffline, beforeLaunch },
) {
  const clockOffsetMs = now ? Date.parse(now) - Date.now() : 0;
  const storageItems = await getInitialStorage(account, { clockOffsetMs, isOffline });
  const context = await browser.newContext({
    colorScheme,
    deviceScaleFactor,
    locale: 'en-GB',
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage: storageItems }] },
    timezoneId: timeZone,
    viewport: PHONE_VIEWPORT,
  });
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  const phone = new Phone(page, devTools);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await beforeLaunch?.(page);
  await page.goto(previewUrl);
  await waitForMount(page);
  return phone;
}
