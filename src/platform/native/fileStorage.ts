import { copyFile, exists, readdir, readFile, writeFile } from '@dr.pogodin/react-native-fs';

import type { FileStorage } from '../adapters';

import {
  convertUriToPath,
  createParentDirectory,
  getAbsolutePath,
  removeIfPresent,
  replaceFile,
} from './fileSystem';

export const fileStorage: FileStorage = {
  async listDirectory(path) {
    const absolutePath = getAbsolutePath(path);
    return (await exists(absolutePath)) ? readdir(absolutePath) : [];
  },

  async readText(path) {
    const absolutePath = getAbsolutePath(path);
    // A `.complete` file remains if the process ended during the last step of writeText.
    if (await exists(`${absolutePath}.complete`)) {
      await replaceFile(`${absolutePath}.complete`, absolutePath);
    }
    return (await exists(absolutePath)) ? readFile(absolutePath, 'utf8') : null;
  },

  async writeText(path, text) {
    const absolutePath = getAbsolutePath(path);
    await createParentDirectory(absolutePath);
    await removeIfPresent(`${absolutePath}.partial`);
    await writeFile(`${absolutePath}.partial`, text, 'utf8');
    await replaceFile(`${absolutePath}.partial`, `${absolutePath}.complete`);
    await replaceFile(`${absolutePath}.complete`, absolutePath);
  },

  async importFile(sourceUri, path) {
    const absolutePath = getAbsolutePath(path);
    await createParentDirectory(absolutePath);
    await copyFile(convertUriToPath(sourceUri), absolutePath);
  },

  async getUri(path) {
    const absolutePath = getAbsolutePath(path);
    return (await exists(absolutePath)) ? `file://${encodeURI(absolutePath)}` : null;
  },

  remove: path => removeIfPresent(getAbsolutePath(path)),
};
