import type { ReactElement } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Logo } from '../components/Logo';
import { useAdapters } from '../platform/AdaptersContext';
import { useColors } from '../theme';

interface ContentImageProps {
  /** Relative to the API's address. */
  url: string | null;
  style?: StyleProp<ViewStyle>;
}

/** Decorative. The logo shows while the image loads, and if there is none. */
export function ContentImage({ url, style }: ContentImageProps): ReactElement {
  const { apiUrl } = useAdapters();
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.primaryContainer }, style]}>
      <Logo size={40} color="onPrimaryContainer" />
      {url !== null && <Image source={{ uri: apiUrl + url }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 16 / 9, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
