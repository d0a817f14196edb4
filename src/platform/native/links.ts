import { Linking } from 'react-native';

import type { Links } from '../adapters';

export const links: Links = {
  // canOpenURL would need each scheme declared in both manifests; openURL rejects without a handler.
  openUrl: url => Linking.openURL(url),

  onOpen(listener) {
    void Linking.getInitialURL().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
