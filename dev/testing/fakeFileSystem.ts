// An in-memory @dr.pogodin/react-native-fs with iOS's rules: a move or a copy refuses an existing destination.
export const DocumentDirectoryPath = '/app/Documents';
export const CachesDirectoryPath = '/app/Caches';

export const files = new Map<string, string>();

function listPaths(path: string): string[] {
  return [...files.keys()].filter(filePath => filePath === path || filePath.startsWith(`${path}/`));
}

async function transferFile(sourcePath: string, destinationPath: string): Promise<void> {
  if (files.has(destinationPath)) {
    throw new Error(`EEXIST: ${destinationPath}`);
  }
  files.set(destinationPath, await readFile(sourcePath));
}

export async function exists(path: string): Promise<boolean> {
  return listPaths(path).length > 0;
}

export async function readdir(path: string): Promise<string[]> {
  return [...new Set(listPaths(path).map(filePath => filePath.slice(path.length + 1).replace(/\/.*/, '')))];
}

export async function readFile(path: string): Promise<string> {
  const content = files.get(path);
  if (content === undefined) {
    throw new Error(`ENOENT: ${path}`);
  }
  return content;
}

export async function unlink(path: string): Promise<void> {
  if (!(await exists(path))) {
    throw new Error(`ENOENT: ${path}`);
  }
  listPaths(path).forEach(filePath => files.delete(filePath));
}

export const copyFile = transferFile;
export const mkdir = jest.fn();

export const writeFile = jest.fn(async (path: string, content: string) => {
  files.set(path, content);
});

export const moveFile = jest.fn(async (sourcePath: string, destinationPath: string) => {
  await transferFile(sourcePath, destinationPath);
  files.delete(sourcePath);
});

export const downloadFile = jest.fn(({ fromUrl, toFile }: { fromUrl: string; toFile: string }) => {
  files.set(toFile, fromUrl);
  return { promise: Promise.resolve({ statusCode: 200 }) };
});
