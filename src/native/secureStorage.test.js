import { nativeModules, resetNativeModules, stores } from '../../dev/testing/nativeModules';
import { createSecureStorage } from './secureStorage';
import { settingsStorage } from './settingsStorage';

const launchApp = () => createSecureStorage(settingsStorage);

beforeEach(resetNativeModules);

test('returns null for a missing key', async () => {
  expect(await launchApp().getItem('tokens')).toBeNull();
});

test('keeps a value across launches', async () => {
  await launchApp().setItem('tokens', 'secret');

  expect(await launchApp().getItem('tokens')).toBe('secret');
});

test('removes only the given key', async () => {
  const storage = launchApp();
  await Promise.all([storage.setItem('first', '1'), storage.setItem('second', '2')]);

  await storage.removeItem('first');

  expect([await storage.getItem('first'), await storage.getItem('second')]).toEqual([null, '2']);
});

test('stores values for this device only, without biometrics', async () => {
  await launchApp().setItem('tokens', 'secret');

  expect(stores.keychain.get('app.gridcall.tokens').options).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('discards tokens left by an earlier installation', async () => {
  await launchApp().setItem('tokens', 'secret');
  stores.settings.clear();

  expect(await launchApp().getItem('tokens')).toBeNull();
});

test("keeps other libraries' keychain items on a first launch", async () => {
  stores.keychain.set('com.firebase.FIRInstallations', { password: 'id' });

  await launchApp().getItem('tokens');

  expect([...stores.keychain.keys()]).toEqual(['com.firebase.FIRInstallations']);
});

test('keeps the tokens when the settings are unreadable once', async () => {
  await launchApp().setItem('tokens', 'secret');
  jest
    .spyOn(nativeModules.RNAsyncStorage, 'legacy_multiGet')
    .mockRejectedValueOnce(new Error('read failed'));
  const storage = launchApp();

  await expect(storage.getItem('tokens')).rejects.toThrow('read failed');
  expect(await storage.getItem('tokens')).toBe('secret');
});

test('rejects when the keychain does not store the value', async () => {
  jest
    .spyOn(nativeModules.RNKeychainManager, 'setGenericPasswordForOptions')
    .mockResolvedValueOnce(false);

  await expect(launchApp().setItem('tokens', 'secret')).rejects.toThrow('did not store');
});
