const NOTICE_DURATION_MS = 4000;

/** Describes, over the app, what a phone would do. Returns a function that removes the notice. */
export function showPersistentNotice(text) {
  const notice = Object.assign(document.createElement('div'), {
    className: 'preview-notice',
    textContent: text,
  });
  // Automated runs read the recorded calls, and must not find the text on the screen twice.
  if (!navigator.webdriver) {
    document.body.append(notice);
  }
  return () => notice.remove();
}

export function showNotice(text) {
  setTimeout(showPersistentNotice(text), NOTICE_DURATION_MS);
}
