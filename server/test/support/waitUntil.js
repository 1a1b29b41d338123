import { vi } from 'vitest';

const TIMEOUT_MS = 30_000;
const INTERVAL_MS = 20;

/** Calls `assertion` until it stops throwing, and resolves with its result. */
export function waitUntil(assertion) {
  return vi.waitFor(assertion, { timeout: TIMEOUT_MS, interval: INTERVAL_MS });
}
