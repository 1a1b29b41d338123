import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import Share from 'react-native-share';

// react-native-share's Android file provider exposes the cache directory. Backups exclude it.
const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;
const RETENTION_MS = 10 * 60_000;
// At four bytes each, this many code points stay within the file systems' limit of 255 bytes.
const MAX_STEM_CODE_POINTS = 60;

function sanitizeFileName(fileName) {
  const [, stem, extension = ''] = fileName.match(/^(.*?)(\.\w{1,8})?$/s);
  const safeStem = stem.replace(/[/\\:*?"<>|#%\p{Cc}]|^\.+/gu, '_');
  return [...safeStem].slice(0, MAX_STEM_CODE_POINTS).join('') + extension;
}

export function createSharing({ recordError }) {
  // A file that cannot be removed now is removed at the next launch.
  const removeDirectory = directory => unlink(directory).catch(recordError);

  // Each share has a directory named for its creation time in epoch milliseconds.
  async function scheduleLeftoverRemoval() {
    const launchTimeMs = Date.now();
    const names = (await exists(SHARE_DIRECTORY)) ? await readdir(SHARE_DIRECTORY) : [];
    for (const name of names) {
      const delayMs = Math.min(Number(name) + RETENTION_MS - launchTimeMs, RETENTION_MS);
      setTimeout(() => removeDirectory(`${SHARE_DIRECTORY}/${name}`), Math.max(delayMs, 0));
    }
  }
  const leftoverScan = scheduleLeftoverRemoval().catch(recordError);

  return {
    async shareText({ title, message }) {
      await Share.open({ title, subject: title, message, failOnCancel: false });
    },

    async shareFile({ fileName, mimeType, content }) {
      await leftoverScan;
      const directory = `${SHARE_DIRECTORY}/${Date.now()}`;
      const filePath = `${directory}/${sanitizeFileName(fileName)}`;
      await mkdir(directory);
      try {
        await writeFile(filePath, content, 'utf8');
        await Share.open({
          url: `file://${encodeURI(filePath)}`,
          type: mimeType,
          failOnCancel: false,
        });
      } finally {
        // iOS resolves when the receiving app has finished. Android can resolve as soon as the
        // user picks an app, which reads the file later.
        if (Platform.OS === 'ios') {
          await removeDirectory(directory);
        } else {
          setTimeout(() => removeDirectory(directory), RETENTION_MS);
        }
      }
    },
  };
}
