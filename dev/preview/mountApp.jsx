import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createBrowserServices } from '../fakes/browser/browserServices';
import { FontScaleProvider, installDisplayEmulation, setFontScale } from './displayEmulation';

/** Renders the app with the browser's fakes. `sqlite` is a result of `createBrowserSqlite`. */
export function mountApp(sqlite) {
  // End-to-end tests keep the emulated device state here so that it survives a reload.
  const device = JSON.parse(localStorage.getItem('device') ?? '{}');
  const services = { ...createBrowserServices(device), sqlite };

  installDisplayEmulation();

  // For end-to-end tests and the browser console.
  window.preview = { services, setFontScale };

  // The start of the benchmark's mount time.
  performance.mark('mount');
  createRoot(document.getElementById('root')).render(
    <FontScaleProvider>
      <App services={services} />
    </FontScaleProvider>,
  );
}
