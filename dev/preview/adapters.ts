import type { Adapters } from '../../src/platform/adapters';
import { webSocket } from '../../src/platform/native/webSocket';

import { calendar } from './calendar';
import { filePicker, fileStorage, fileTransfer } from './files';
import { links, pushGateway } from './notifications';
import { printing, sharing } from './pdf';
import { createSignIn } from './signIn';
import { showSystemDialog } from './systemDialog';
import { BrowserDatePicker, BrowserPdfView, BrowserWebView } from './views';

const apiUrl = `${location.origin}/api`;

export function getStoredDirection(): 'ltr' | 'rtl' {
  return localStorage.getItem('direction') === 'rtl' ? 'rtl' : 'ltr';
}

export const browserAdapters: Adapters = {
  apiUrl,
  signIn: createSignIn(apiUrl),
  tokenStorage: {
    readTokens: async () => JSON.parse(localStorage.getItem('tokens') ?? 'null'),
    writeTokens: async tokens => localStorage.setItem('tokens', JSON.stringify(tokens)),
    clearTokens: async () => localStorage.removeItem('tokens'),
  },
  keyValueStorage: {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
  },
  fileStorage,
  fileTransfer,
  connectivity: {
    subscribe(listener) {
      const abortController = new AbortController();
      for (const eventName of ['online', 'offline']) {
        window.addEventListener(eventName, () => listener(navigator.onLine), {
          signal: abortController.signal,
        });
      }
      listener(navigator.onLine);
      return () => abortController.abort();
    },
  },
  filePicker,
  permissions: {
    async openSettings() {
      await showSystemDialog('Phone settings', 'On a phone, the system settings open here.').closed;
    },
  },
  printing,
  sharing,
  calendar,
  links,
  pushGateway,
  webSocket,
  layoutDirection: {
    applyDirection(isRightToLeft) {
      const direction = isRightToLeft ? 'rtl' : 'ltr';
      if (direction !== getStoredDirection()) {
        localStorage.setItem('direction', direction);
        location.reload();
      }
    },
  },
  appearance: {
    setColorScheme(colorScheme) {
      document.documentElement.style.colorScheme = colorScheme === 'unspecified' ? 'light dark' : colorScheme;
    },
  },
  screenReader: {
    focusView(view) {
      // A react-native-web view is its DOM element.
      if (view instanceof HTMLElement) {
        view.tabIndex = -1;
        view.style.outline = 'none';
        (view as HTMLElement).focus({ preventScroll: true });
      }
    },
  },
  datePicker: { presentation: 'inline', Component: BrowserDatePicker },
  WebView: BrowserWebView,
  PdfView: BrowserPdfView,
};
