import { DocumentDirectoryPath, exists, mkdir, moveFile, unlink } from '@dr.pogodin/react-native-fs';

export function getAbsolutePath(relativePath: string): string {
  return `${DocumentDirectoryPath}/${relativePath}`;
}

export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export async function createParentDirectory(absolutePath: string): Promise<void> {
  await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')), { NSURLIsExcludedFromBackupKey: true });
}

export async function removeIfPresent(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

/** `moveFile` refuses an existing destination on iOS. */
export async function replaceFile(sourcePath: string, destinationPath: string): Promise<void> {
  await removeIfPresent(destinationPath);
  await moveFile(sourcePath, destinationPath);
}
