import axe from 'axe-core';
import { waitUntilSettled } from './waitUntilSettled.js';

const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  resultTypes: ['violations'],
  // These rules concern the browser's tab order and page title, which a phone does not have.
  rules: {
    'aria-hidden-focus': { enabled: false },
    'document-title': { enabled: false },
    'scrollable-region-focusable': { enabled: false },
  },
};

/** Runs axe's WCAG 2.2 AA rules on the settled page. Returns one line for each offending element. */
export async function findAccessibilityViolations(page) {
  await waitUntilSettled(page);
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  return page.evaluate(async options => {
    const { violations } = await window.axe.run(document, options);
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ target, failureSummary }) => {
        const element = document.querySelector(target[0]);
        const label = element?.ariaLabel ?? element?.textContent.slice(0, 60);
        const role = element?.role ?? element?.localName;
        return `${id}: ${role} "${label}": ${failureSummary.replace(/\s+/g, ' ')}`;
      }),
    );
  }, AXE_OPTIONS);
}
