import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import type { ShareSheet } from '../device';

/** The share library's Android file provider exposes only the cache directory. */
const EXPORT_DIRECTORY = `${Dirs.CacheDir}/exports`;
const UNSAFE_FILE_NAME_CHARACTER = /[^\w.-]/g;

export const shareSheet: ShareSheet = {
  async shareUrl(url) {
    await Share.open({ url, failOnCancel: false });
  },
  async shareFile({ fileName, mimeType, text }) {
    // The receiving app may read a file after the sheet closes, so it is removed by the next export.
    if (await FileSystem.exists(EXPORT_DIRECTORY)) {
      await FileSystem.unlink(EXPORT_DIRECTORY);
    }
    await FileSystem.mkdir(EXPORT_DIRECTORY);
    const path = `${EXPORT_DIRECTORY}/${fileName.replace(UNSAFE_FILE_NAME_CHARACTER, '_')}`;
    await FileSystem.writeFile(path, text);
    await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
  },
};
