/** The Season row of an event. The hero's button does not have the row's colour bar. */
export function getSeasonRow(page, eventName) {
  return page.getByRole('button', { name: eventName }).filter({ has: page.getByRole('img') });
}

/** The rows of the weekend's timeline, whose names start with their time. */
export function getTimelineRows(page) {
  return page.getByRole('button', { name: /^(\d\d:\d\d|until|TBC)/ });
}

/** The text of each element from top to bottom. A recycling list reorders its DOM nodes. */
export function listTextsInVisualOrder(locator) {
  return locator.evaluateAll(elements =>
    elements
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map(element => element.innerText.replace(/\s+/g, ' ').trim()),
  );
}
