import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { WebViewProps } from '../adapters';

export function NativeWebView({ url, title, onNavigate, onError }: WebViewProps): ReactElement {
  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={title}
      incognito
      startInLoadingState
      onNavigationStateChange={state => onNavigate(state.url)}
      onError={onError}
    />
  );
}
