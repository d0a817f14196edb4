import { CachesDirectoryPath, copyFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type { Sharing } from '../adapters';

import { convertUriToPath, removeIfPresent } from './fileSystem';

export const sharing: Sharing = {
  async sharePdf(uri, fileName) {
    // The library's Android file provider exposes the cache directory, not the app's files.
    const cachePath = `${CachesDirectoryPath}/${fileName}`;
    await removeIfPresent(cachePath);
    await copyFile(convertUriToPath(uri), cachePath);
    await Share.open({ url: `file://${encodeURI(cachePath)}`, type: 'application/pdf', failOnCancel: false });
  },

  async shareText(subject, text) {
    await Share.open({ subject, message: text, failOnCancel: false });
  },
};
