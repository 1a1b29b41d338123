const QUIET_PERIOD_MS = 200;
// An endless animation, such as a loading skeleton, never becomes quiet.
const MAX_WAIT_MS = 2000;

/** Waits for fonts, finite CSS animations, and a period without any DOM change. */
export function waitUntilSettled(page) {
  return page.evaluate(
    async ([quietPeriodMs, maxWaitMs]) => {
      await document.fonts.ready;
      await new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
      await new Promise(resolve => {
        const observer = new MutationObserver(restartQuietPeriod);
        let quietTimer;
        function finish() {
          observer.disconnect();
          resolve();
        }
        function restartQuietPeriod() {
          clearTimeout(quietTimer);
          quietTimer = setTimeout(finish, quietPeriodMs);
        }
        observer.observe(document.body, { attributes: true, childList: true, subtree: true });
        restartQuietPeriod();
        setTimeout(finish, maxWaitMs);
      });
      const finiteAnimations = document
        .getAnimations()
        .filter(animation => animation.effect.getComputedTiming().endTime !== Infinity);
      await Promise.allSettled(finiteAnimations.map(animation => animation.finished));
    },
    [QUIET_PERIOD_MS, MAX_WAIT_MS],
  );
}
