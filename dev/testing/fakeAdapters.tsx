import { View } from 'react-native';

import type { TokenPair } from '../../src/api/types';
import type {
  Adapters,
  Connectivity,
  FileStorage,
  KeyValueStorage,
  TokenStorage,
} from '../../src/platform/adapters';
import { FakePushGateway } from '../fakes/FakePushGateway';

import { FakeWebSocket } from './FakeWebSocket';

export const API_URL = 'https://api.test';

export class FakeConnectivity implements Connectivity {
  private isConnected = true;
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  readonly subscribe: Connectivity['subscribe'] = listener => {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => this.listeners.delete(listener);
  };

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.listeners.forEach(listener => listener(isConnected));
  }
}

export class FakeFileStorage implements FileStorage {
  /** Content by path. An imported file's content is its source URI. */
  readonly files = new Map<string, string>();

  async listDirectory(path: string): Promise<string[]> {
    return [
      ...new Set(this.listPaths(path).map(filePath => filePath.slice(path.length + 1).replace(/\/.*/, ''))),
    ];
  }

  async readText(path: string): Promise<string | null> {
    return this.files.get(path) ?? null;
  }

  async writeText(path: string, text: string): Promise<void> {
    this.files.set(path, text);
  }

  async importFile(sourceUri: string, path: string): Promise<void> {
    this.files.set(path, sourceUri);
  }

  async getUri(path: string): Promise<string | null> {
    return this.files.has(path) ? `file:///${path}` : null;
  }

  async remove(path: string): Promise<void> {
    [path, ...this.listPaths(path)].forEach(filePath => this.files.delete(filePath));
  }

  private listPaths(directory: string): string[] {
    return [...this.files.keys()].filter(filePath => filePath.startsWith(`${directory}/`));
  }
}

function createTokenStorage(): TokenStorage {
  let storedTokens: TokenPair | null = null;
  return {
    readTokens: async () => storedTokens,
    async writeTokens(tokens) {
      storedTokens = tokens;
    },
    async clearTokens() {
      storedTokens = null;
    },
  };
}

function createKeyValueStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}

export interface FakeAdapters extends Adapters {
  connectivity: FakeConnectivity;
  fileStorage: FakeFileStorage;
  pushGateway: FakePushGateway;
  webSocket: FakeWebSocket;
}

/** One phone. Its storage outlives a render, so a second render with the same adapters is a cold start. */
export function createFakeAdapters(): FakeAdapters {
  const fileStorage = new FakeFileStorage();
  return {
    apiUrl: API_URL,
    signIn: { authorize: jest.fn(async () => 'id-token') },
    tokenStorage: createTokenStorage(),
    keyValueStorage: createKeyValueStorage(),
    fileStorage,
    fileTransfer: {
      appendFile: async (form, fieldName, file) => form.append(fieldName, file.name),
      downloadFile: jest.fn(async (url, _headers, path) => {
        await fileStorage.writeText(path, url);
        return 200;
      }),
    },
    connectivity: new FakeConnectivity(),
    filePicker: {
      pickFile: jest.fn(async () => ({
        outcome: 'picked' as const,
        file: {
          uri: 'file:///temporary/lease.pdf',
          name: 'lease.pdf',
          mime: 'application/pdf',
          sizeBytes: 2048,
        },
      })),
    },
    permissions: { openSettings: jest.fn() },
    printing: { printPdf: jest.fn() },
    sharing: { sharePdf: jest.fn(), shareText: jest.fn() },
    calendar: { addEvent: jest.fn(async () => 'saved' as const) },
    links: { openUrl: jest.fn(async () => undefined), onOpen: jest.fn(() => jest.fn()) },
    pushGateway: new FakePushGateway(),
    webSocket: new FakeWebSocket(),
    layoutDirection: { applyDirection: jest.fn() },
    appearance: { setColorScheme: jest.fn() },
    screenReader: { focusView: jest.fn() },
    datePicker: { presentation: 'dialog', Component: () => <View /> },
    WebView: ({ title }) => <View aria-label={title} />,
    PdfView: ({ label }) => <View aria-label={label} />,
  };
}
