import { Platform } from 'react-native';

import { nativeModules, resetNativeModules, stores } from '../../dev/testing/nativeModules';
import { createSharing } from './sharing';

const MINUTE_MS = 60_000;
const EXPORT_FILE = { fileName: 'my data.json', mimeType: 'application/json', content: '"Hôtel"' };

const openShareSheet = nativeModules.RNShare.open;
const launchApp = () => createSharing({ recordError: jest.fn() });

beforeEach(() => {
  resetNativeModules();
  jest.useFakeTimers({ now: 1_000_000 });
  jest.replaceProperty(Platform, 'OS', 'ios');
});

test('shares text with its title as the subject', async () => {
  await launchApp().shareText({ title: 'Saturday', message: '09:00 Practice' });

  expect(openShareSheet).toHaveBeenCalledWith(
    expect.objectContaining({ subject: 'Saturday', message: '09:00 Practice' }),
  );
});

test.each([
  ['shareText', { title: 'Saturday', message: '09:00 Practice' }],
  ['shareFile', EXPORT_FILE],
])('%s resolves when the user cancels', async (methodName, content) => {
  openShareSheet.mockResolvedValueOnce({ success: false, message: 'CANCELED' });

  await expect(launchApp()[methodName](content)).resolves.toBeUndefined();
});

test('hands over a UTF-8 file by its encoded URL', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await launchApp().shareFile(EXPORT_FILE);

  expect([...stores.files]).toEqual([['/caches/shared/1000000/my data.json', '"Hôtel"']]);
  expect(openShareSheet).toHaveBeenCalledWith({
    url: 'file:///caches/shared/1000000/my%20data.json',
    type: 'application/json',
    failOnCancel: false,
  });
});

test.each([
  ['../Spa 24/7: #1?.ics', '__Spa 24_7_ _1_.ics'],
  [`${'🏁'.repeat(80)}.csv`, `${'🏁'.repeat(60)}.csv`],
])('writes the file name %s as %s', async (fileName, expectedName) => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await launchApp().shareFile({ ...EXPORT_FILE, fileName });

  expect([...stores.files.keys()]).toEqual([`/caches/shared/1000000/${expectedName}`]);
});

test('removes the file when the iOS share sheet finishes', async () => {
  await launchApp().shareFile(EXPORT_FILE);

  expect(stores.files.size).toBe(0);
});

test('removes the file and rejects when sharing fails', async () => {
  openShareSheet.mockRejectedValueOnce(new Error('activityError'));

  await expect(launchApp().shareFile(EXPORT_FILE)).rejects.toThrow('activityError');
  expect(stores.files.size).toBe(0);
});

test("keeps the file ten minutes for Android's receiving app", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await launchApp().shareFile(EXPORT_FILE);

  await jest.advanceTimersByTimeAsync(9 * MINUTE_MS);
  expect(stores.files.size).toBe(1);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(stores.files.size).toBe(0);
});

test('removes the files of an earlier launch once they are ten minutes old', async () => {
  stores.files.set('/caches/shared/1000/expired.json', '');
  stores.files.set('/caches/shared/940000/recent.json', '');
  launchApp();

  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect([...stores.files.keys()]).toEqual(['/caches/shared/940000/recent.json']);
  await jest.advanceTimersByTimeAsync(8 * MINUTE_MS);
  expect(stores.files.size).toBe(0);
});
