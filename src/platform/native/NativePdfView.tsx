import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

import { useColors } from '../../theme';
import type { PdfViewProps } from '../adapters';

const FIT_WIDTH = 0;

export function NativePdfView({ uri, label, onError }: PdfViewProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-label={label} style={styles.fill}>
      <Pdf
        source={{ uri }}
        trustAllCerts={false}
        fitPolicy={FIT_WIDTH}
        onError={onError}
        style={[styles.fill, { backgroundColor: colors.background }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
