import { downloadFile } from '@dr.pogodin/react-native-fs';

import { REQUEST_TIMEOUT_MS } from '../../api/httpClient';
import type { FileTransfer } from '../adapters';

import { createParentDirectory, getAbsolutePath, removeIfPresent, replaceFile } from './fileSystem';

export const fileTransfer: FileTransfer = {
  async appendFile(form, fieldName, file) {
    form.append(fieldName, { uri: file.uri, name: file.name, type: file.mime });
  },

  async downloadFile(url, headers, path) {
    const absolutePath = getAbsolutePath(path);
    const partialPath = `${absolutePath}.partial`;
    await createParentDirectory(absolutePath);
    try {
      const { statusCode } = await downloadFile({
        fromUrl: url,
        toFile: partialPath,
        headers,
        connectionTimeout: REQUEST_TIMEOUT_MS,
        readTimeout: REQUEST_TIMEOUT_MS,
      }).promise;
      if (statusCode === 200) {
        await replaceFile(partialPath, absolutePath);
      }
      return statusCode;
    } finally {
      await removeIfPresent(partialPath);
    }
  },
};
