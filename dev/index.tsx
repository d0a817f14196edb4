// The entry point of debug builds: the native adapters, pointed at the development servers, with fake push.
import 'react-native-get-random-values';
import { DEV_HOST } from '@env';
import { Alert, AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createNativeAdapters } from '../src/platform/native';

import { FakePushGateway } from './fakes/FakePushGateway';
import { CLIENT_ID, getGoogleEndpoints } from './settings';

const host = DEV_HOST ?? 'localhost';

const nativeAdapters = createNativeAdapters({
  apiUrl: `http://${host}:8000`,
  appleClientId: CLIENT_ID,
  googleClientId: CLIENT_ID,
  googleEndpoints: getGoogleEndpoints(`http://${host}:8001`),
  allowsCleartext: true,
});

const adapters = {
  ...nativeAdapters,
  pushGateway: new FakePushGateway({
    presentNotification: ({ title, body }, open) =>
      Alert.alert(title, body, [{ text: 'Dismiss' }, { text: 'Open', onPress: open }]),
  }),
};

AppRegistry.registerComponent(appName, () => () => <App adapters={adapters} />);
