import type { ComponentType } from 'react';
import type { View } from 'react-native';

import type { Language, ProviderName, Schemas, TokenPair } from '../api/types';
import type { ColorScheme } from '../theme';

export interface SignInAdapter {
  /** Resolves to the provider's ID token, or to null if the user cancels. */
  authorize(provider: ProviderName, nonce: string): Promise<string | null>;
}

export interface TokenStorage {
  readTokens(): Promise<TokenPair | null>;
  writeTokens(tokens: TokenPair): Promise<void>;
  clearTokens(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Private files. Paths are relative, because iOS moves the app's container on an update. */
export interface FileStorage {
  /** Resolves to the names of the entries, or to none if the directory is missing. */
  listDirectory(path: string): Promise<string[]>;
  readText(path: string): Promise<string | null>;
  /** Atomic: after a crash, `readText` returns the whole old text or the whole new text. */
  writeText(path: string, text: string): Promise<void>;
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Resolves to a URI that views can load, or to null if the file is missing. */
  getUri(path: string): Promise<string | null>;
  /** Removes a file or a directory tree, if it exists. */
  remove(path: string): Promise<void>;
}

export interface LocalFile {
  uri: string;
  name: string;
  mime: string;
}

export interface FileTransfer {
  appendFile(form: FormData, fieldName: string, file: LocalFile): Promise<void>;
  /** Resolves to the HTTP status. Only a complete response with status 200 is stored at `path`. */
  downloadFile(url: string, headers: Record<string, string>, path: string): Promise<number>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and with each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export type FileSource = 'camera' | 'photos' | 'files';

export interface PickedFile extends LocalFile {
  sizeBytes: number;
}

export type PickResult = { outcome: 'picked'; file: PickedFile } | { outcome: 'cancelled' | 'denied' };

export interface FilePicker {
  pickFile(source: FileSource, mimeTypes: string[]): Promise<PickResult>;
}

export interface Permissions {
  openSettings(): Promise<void>;
}

/** Resolves when the system dialog closes, whether or not the user printed. */
export interface Printing {
  printPdf(uri: string, fileName: string): Promise<void>;
}

/** Resolves when the system sheet closes, whether or not the user shared. */
export interface Sharing {
  sharePdf(uri: string, fileName: string): Promise<void>;
  shareText(subject: string, text: string): Promise<void>;
}

export interface CalendarEvent {
  title: string;
  location: string;
  notes: string;
  startsAt: string;
  endsAt: string;
}

export interface Calendar {
  /** Opens the system's event editor, prefilled. */
  addEvent(event: CalendarEvent): Promise<'saved' | 'cancelled' | 'denied'>;
}

export interface Links {
  /** Opens a web, `tel:` or `mailto:` URL in another app. Rejects if none handles it. */
  openUrl(url: string): Promise<void>;
  /** Reports the URL that started the app, and each later one. Returns the unsubscribe function. */
  onOpen(listener: (url: string) => void): () => void;
}

export interface PushData {
  notificationId: string;
  applicationId: string | null;
  licenceId: string | null;
}

export interface LocalNotification {
  title: string;
  body: string;
  data: PushData;
}

/** `onMessage` and `onOpen` return their unsubscribe functions. */
export interface PushGateway {
  checkPermission(): Promise<boolean>;
  /** Shows the system's dialog, unless the user has already refused it. */
  requestPermission(): Promise<boolean>;
  /** Resolves to null if the device can have no push token. */
  register(): Promise<Schemas['DeviceRequest'] | null>;
  /** Has no effect without the permission. */
  showNotification(notification: LocalNotification): void;
  /** Reports a notification that arrives in the foreground. */
  onMessage(listener: (data: PushData) => void): () => void;
  /** Reports a tapped notification, including the one that started the app. */
  onOpen(listener: (data: PushData) => void): () => void;
}

export interface SocketListeners {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also follows a failed connection attempt. */
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  /** No listener is called afterwards. */
  close(): void;
}

export interface WebSocketAdapter {
  connect(url: string, listeners: SocketListeners): Socket;
}

export interface LayoutDirection {
  /** Restarts the app if the running layout has the other direction. */
  applyDirection(isRightToLeft: boolean): void;
}

export interface Appearance {
  /** Sets the colours of what the system draws for the app, such as pickers and dialogs. */
  setColorScheme(colorScheme: ColorScheme | 'unspecified'): void;
}

export interface ScreenReader {
  focusView(view: View): void;
}

export interface DatePickerProps {
  /** A calendar date as `YYYY-MM-DD`. */
  value: string;
  label: string;
  language: Language;
  colorScheme: ColorScheme;
  onChange(value: string): void;
  onDismiss(): void;
}

export interface DatePickerAdapter {
  /** A `dialog` presents and confirms itself; an `inline` calendar needs a sheet around it. */
  presentation: 'dialog' | 'inline';
  Component: ComponentType<DatePickerProps>;
}

export interface WebViewProps {
  url: string;
  title: string;
  onNavigate(url: string): void;
  onError(): void;
}

export interface PdfViewProps {
  uri: string;
  label: string;
  onError(): void;
}

/** Everything that differs between a phone, the browser preview and a test. An entry point supplies it. */
export interface Adapters {
  apiUrl: string;
  signIn: SignInAdapter;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
  fileTransfer: FileTransfer;
  connectivity: Connectivity;
  filePicker: FilePicker;
  permissions: Permissions;
  printing: Printing;
  sharing: Sharing;
  calendar: Calendar;
  links: Links;
  pushGateway: PushGateway;
  webSocket: WebSocketAdapter;
  layoutDirection: LayoutDirection;
  appearance: Appearance;
  screenReader: ScreenReader;
  datePicker: DatePickerAdapter;
  WebView: ComponentType<WebViewProps>;
  PdfView: ComponentType<PdfViewProps>;
}
