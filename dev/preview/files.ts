// Files live in the browser's Cache Storage, so they survive a reload as a phone's survive a restart.
import type { FilePicker, FileStorage, FileTransfer } from '../../src/platform/adapters';

const cache = await caches.open('files');

function getKey(path: string): string {
  return `${location.origin}/${path}`;
}

async function listKeys(directory: string): Promise<string[]> {
  return (await cache.keys())
    .map(request => request.url)
    .filter(url => url.startsWith(`${getKey(directory)}/`));
}

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export const fileStorage: FileStorage = {
  async listDirectory(path) {
    const relativePaths = (await listKeys(path)).map(key => key.slice(getKey(path).length + 1));
    return [...new Set(relativePaths.map(relativePath => relativePath.replace(/\/.*/, '')))];
  },
  readText: async path => (await cache.match(getKey(path)))?.text() ?? null,
  writeText: (path, text) => cache.put(getKey(path), new Response(text)),
  importFile: async (sourceUri, path) => cache.put(getKey(path), new Response(await readBlob(sourceUri))),
  async getUri(path) {
    const response = await cache.match(getKey(path));
    return response ? URL.createObjectURL(await response.blob()) : null;
  },
  async remove(path) {
    await Promise.all([getKey(path), ...(await listKeys(path))].map(key => cache.delete(key)));
  },
};

export const fileTransfer: FileTransfer = {
  async appendFile(form, fieldName, file) {
    form.append(fieldName, await readBlob(file.uri), file.name);
  },
  async downloadFile(url, headers, path) {
    const response = await fetch(url, { headers });
    if (response.status === 200) {
      await cache.put(getKey(path), new Response(await response.blob()));
    }
    return response.status;
  },
};

export const filePicker: FilePicker = {
  pickFile: (source, mimeTypes) =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = source === 'files' ? mimeTypes.join() : 'image/*';
      input.oncancel = () => resolve({ outcome: 'cancelled' });
      input.onchange = () => {
        for (const file of input.files ?? []) {
          resolve({
            outcome: 'picked',
            file: { uri: URL.createObjectURL(file), name: file.name, mime: file.type, sizeBytes: file.size },
          });
        }
      };
      input.click();
    }),
};
