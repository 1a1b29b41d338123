import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE_PREFIX = 'app.gridcall.';
const INSTALLATION_MARKER_KEY = 'isKeychainInitialized';

const WRITE_OPTIONS = {
  // Never restored to another phone, and writable when the screen locks during a token refresh.
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

// The iOS keychain outlives an uninstall and the settings do not, so a missing marker means that
// the stored tokens belong to an earlier installation.
async function discardEarlierInstallation(settingsStorage) {
  if ((await settingsStorage.getItem(INSTALLATION_MARKER_KEY)) !== null) {
    return;
  }
  const services = await getAllGenericPasswordServices();
  const ownServices = services.filter(service => service.startsWith(SERVICE_PREFIX));
  await Promise.all(ownServices.map(service => resetGenericPassword({ service })));
  await settingsStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
}

export function createSecureStorage(settingsStorage) {
  let initialization = null;

  async function getService(key) {
    initialization ??= discardEarlierInstallation(settingsStorage).catch(error => {
      initialization = null;
      throw error;
    });
    await initialization;
    return SERVICE_PREFIX + key;
  }

  return {
    async getItem(key) {
      const credentials = await getGenericPassword({ service: await getService(key) });
      return credentials ? credentials.password : null;
    },

    async setItem(key, value) {
      const service = await getService(key);
      if (!(await setGenericPassword(key, value, { service, ...WRITE_OPTIONS }))) {
        throw new Error(`The keychain did not store key "${key}"`);
      }
    },

    async removeItem(key) {
      await resetGenericPassword({ service: await getService(key) });
    },
  };
}
