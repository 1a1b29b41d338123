// A phone has SQLite and its font before the app's code runs. Here both load alongside that code.
import '@fontsource-variable/inter';
import './preview.css';
import { createBrowserSqlite } from '../fakes/browser/browserSqlite';
import { showPersistentNotice } from '../fakes/browser/previewNotice';

const TAB_NOTICE_DELAY_MS = 3000;

/** One browser profile is one phone, so its database serves one tab at a time. */
function showNoticeWhileDatabaseIsLocked(sqlite) {
  let removeNotice;
  const timer = setTimeout(() => {
    removeNotice = showPersistentNotice(
      'Waiting for the database. Close any other preview tab, or use a private window.',
    );
  }, TAB_NOTICE_DELAY_MS);
  sqlite.listNames().then(() => {
    clearTimeout(timer);
    removeNotice?.();
  });
}

const sqlite = createBrowserSqlite();
showNoticeWhileDatabaseIsLocked(sqlite);
document.fonts.load('1em "Inter Variable"');
import('./mountApp').then(({ mountApp }) => mountApp(sqlite));
