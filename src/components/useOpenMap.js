import { useServices } from '../hooks/useServices';
import { i18n } from '../i18n/i18n';
import { showToast } from './Toast';

/** Returns `openMap({ address, latitude, longitude })`, which tells the user when it fails. */
export function useOpenMap() {
  const { links } = useServices();
  return function openMap(location) {
    return links
      .openMap(location)
      .catch(() => showToast({ isError: true, message: i18n.t('weekend.venue.mapFailed') }));
  };
}
