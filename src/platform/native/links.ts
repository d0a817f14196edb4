import { Linking } from 'react-native';

import type { Links } from '../adapters';

import { readLaunchUrl } from './launch';

export const links: Links = {
  // canOpenURL would need each scheme declared in both manifests; openURL rejects without a handler.
  openUrl: url => Linking.openURL(url),

  onOpen(listener) {
    void readLaunchUrl().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
