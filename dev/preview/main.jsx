import '@fontsource-variable/inter';
import './preview.css';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createBrowserServices } from '../fakes/browser/browserServices';
import { showPersistentNotice } from '../fakes/browser/previewNotice';
import { installDisplayEmulation, setFontScale } from './displayEmulation';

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

// End-to-end tests keep the emulated device state here so that it survives a reload.
const device = JSON.parse(localStorage.getItem('device') ?? '{}');
const services = createBrowserServices(device);

installDisplayEmulation();
showNoticeWhileDatabaseIsLocked(services.sqlite);

// For end-to-end tests and the browser console.
window.preview = { services, setFontScale };

// The start of the benchmark's mount time.
performance.mark('mount');
createRoot(document.getElementById('root')).render(<App services={services} />);
