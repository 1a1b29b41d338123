import { hasLiveEvent } from '../database/eventQueries.js';

const LIVE_INTERVAL_MS = 60_000;
const FIRST_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 300_000;

/** Exponential backoff with jitter: between half of the delay and all of it. */
function getBackoffMs(failureCount) {
  const delayMs = Math.min(FIRST_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Syncs `account` now, after each write, on reconnect and on foreground; while the app is in the
 * foreground, also after a failure's backoff and every minute during a live event.
 */
export function startScheduler({ account, services }) {
  const { clock, connectivity, crashReporter } = services;
  let isForeground = true;
  let isStopped = false;
  let wasConnected = null;
  let failureCount = 0;
  let retryTimer;
  let liveTimer;

  function clearTimers() {
    clearTimeout(retryTimer);
    clearInterval(liveTimer);
  }

  async function syncIfLive() {
    const isLive = await account.read(hasLiveEvent, {
      now: new Date(clock.getNow()).toISOString(),
      deviceTimeZone: clock.getTimeZone(),
    });
    if (isLive && !isStopped && !account.status.getState().isSyncing) {
      account.sync();
    }
  }

  function scheduleNextSync({ error }) {
    clearTimers();
    failureCount = error ? failureCount + 1 : 0;
    if (!isForeground) {
      return;
    }
    if (error) {
      const retryAfterMs = (error.details?.[0]?.retryAfterSeconds ?? 0) * 1000;
      retryTimer = setTimeout(account.sync, retryAfterMs + getBackoffMs(failureCount));
    }
    // Checked every minute, because an event can become live while the app is open.
    liveTimer = setInterval(
      () => syncIfLive().catch(readError => crashReporter.recordError(readError)),
      LIVE_INTERVAL_MS,
    );
  }

  // A report is only a hint: it sets the banner, and the next sync's outcome replaces it.
  function handleConnectivity(isConnected) {
    if (!isConnected) {
      account.status.setState({ isOffline: true });
    } else if (wasConnected === false) {
      failureCount = 0;
      account.sync();
    }
    wasConnected = isConnected;
  }

  const subscriptions = [
    account.subscribeToCompletions(scheduleNextSync),
    account.subscribeToSyncRequests(() => {
      account.sync();
    }),
    connectivity.subscribe(handleConnectivity),
  ];
  account.sync();

  return {
    setForeground(nextIsForeground) {
      const hasReturned = nextIsForeground && !isForeground;
      isForeground = nextIsForeground;
      if (hasReturned) {
        account.sync();
      } else if (!isForeground) {
        clearTimers();
      }
    },
    stop() {
      isStopped = true;
      clearTimers();
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
