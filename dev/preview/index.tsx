// The entry point of the browser preview.
import ioniconsUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf?url';
import { createRoot } from 'react-dom/client';
import { StyleSheet, View } from 'react-native';

import { App } from '../../src/App';

import { browserAdapters, getStoredDirection } from './adapters';

const fontUrls = import.meta.glob<string>('../../assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

await Promise.all(
  Object.entries({ ...fontUrls, 'Ionicons.ttf': ioniconsUrl }).map(async ([path, url]) => {
    const fontFamily = path.replace(/^.*\/|\.ttf$/g, '');
    document.fonts.add(await new FontFace(fontFamily, `url(${url})`).load());
  }),
);

const direction = getStoredDirection();
document.documentElement.dir = direction;
document.documentElement.lang = direction === 'rtl' ? 'ar' : 'en';

const styles = StyleSheet.create({ root: { flex: 1 } });

// react-native-web ignores I18nManager, and takes the direction from this attribute.
createRoot(document.querySelector('#root') as HTMLElement).render(
  <View {...{ dir: direction }} style={styles.root}>
    <App adapters={browserAdapters} />
  </View>,
);
