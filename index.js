import 'react-native-get-random-values';
import { API_URL, APPLE_SERVICES_ID, GOOGLE_ANDROID_CLIENT_ID, GOOGLE_IOS_CLIENT_ID } from '@env';
import { AppRegistry, Platform } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeAdapters } from './src/platform/native';

const adapters = createNativeAdapters({
  apiUrl: API_URL,
  appleClientId: APPLE_SERVICES_ID,
  googleClientId: Platform.select({ ios: GOOGLE_IOS_CLIENT_ID, android: GOOGLE_ANDROID_CLIENT_ID }),
  googleEndpoints: {
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenEndpoint: 'https://oauth2.googleapis.com/token',
  },
});

AppRegistry.registerComponent(appName, () => () => <App adapters={adapters} />);
