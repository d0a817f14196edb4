import AsyncStorage from '@react-native-async-storage/async-storage';
import { AccessibilityInfo, Appearance, Linking } from 'react-native';

import type { Adapters } from '../adapters';

import { calendar } from './calendar';
import { createConnectivity } from './connectivity';
import { datePicker } from './datePicker';
import { filePicker } from './filePicker';
import { fileStorage } from './fileStorage';
import { fileTransfer } from './fileTransfer';
import { layoutDirection } from './layoutDirection';
import { links } from './links';
import { NativePdfView } from './NativePdfView';
import { NativeWebView } from './NativeWebView';
import { printing } from './printing';
import { pushGateway } from './pushGateway';
import { sharing } from './sharing';
import { createSignIn, type SignInSettings } from './signIn';
import { tokenStorage } from './tokenStorage';
import { webSocket } from './webSocket';

export function createNativeAdapters(settings: SignInSettings): Adapters {
  if (!settings.apiUrl) {
    throw new Error('API_URL must be set in .env when the bundle is built');
  }
  return {
    apiUrl: settings.apiUrl,
    signIn: createSignIn(settings),
    tokenStorage,
    keyValueStorage: AsyncStorage,
    fileStorage,
    fileTransfer,
    connectivity: createConnectivity(),
    filePicker,
    permissions: { openSettings: () => Linking.openSettings() },
    printing,
    sharing,
    calendar,
    links,
    pushGateway,
    webSocket,
    layoutDirection,
    appearance: Appearance,
    screenReader: { focusView: view => AccessibilityInfo.sendAccessibilityEvent(view, 'focus') },
    datePicker,
    WebView: NativeWebView,
    PdfView: NativePdfView,
  };
}
