import type { RemoteFile } from '../api/files';
import type { ApplicationDocument } from '../api/types';
import type { IconName } from '../components/Icon';
import { formatFileSize } from '../i18n/numbers';
import { isolateText } from '../i18n/text';

export function getFileIcon(mime: string): IconName {
  return mime.startsWith('image/') ? 'image-outline' : 'document-text-outline';
}

/** `lease.pdf · 1.2 MB` */
export function describeFile({
  fileName,
  sizeBytes,
}: Pick<ApplicationDocument, 'fileName' | 'sizeBytes'>): string {
  return `${isolateText(fileName)} · ${formatFileSize(sizeBytes)}`;
}

export function convertToRemoteFile({ fileUrl, fileName, mime }: ApplicationDocument): RemoteFile {
  return { url: fileUrl, name: fileName, mime };
}
