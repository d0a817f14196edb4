// The entry point of debug builds: the native adapters, pointed at the development servers.
import 'react-native-get-random-values';
import { DEV_HOST } from '@env';
import { AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import { CLIENT_ID, getGoogleEndpoints } from './settings';
import { App } from '../src/App';
import { createNativeAdapters } from '../src/platform/native';

const host = DEV_HOST ?? 'localhost';

const adapters = createNativeAdapters({
  apiUrl: `http://${host}:8000`,
  appleClientId: CLIENT_ID,
  googleClientId: CLIENT_ID,
  googleEndpoints: getGoogleEndpoints(`http://${host}:8001`),
  allowsCleartext: true,
});

AppRegistry.registerComponent(appName, () => () => <App adapters={adapters} />);
