import { type ReactElement, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { type RemoteFile, useLocalFileQuery } from '../api/files';
import { useAdapters } from '../platform/AdaptersContext';
import { SPACING } from '../theme';

import { ErrorView, QueryPlaceholder } from './QueryView';
import { ZoomView } from './ZoomView';

/** Downloads and draws a PDF or an image. It fills its parent. `PdfView` has its own zoom. */
export function FileView({ file, label }: { file: RemoteFile; label: string }): ReactElement {
  const { PdfView } = useAdapters();
  const query = useLocalFileQuery(file);
  const [renderError, setRenderError] = useState<Error | null>(null);
  const reportFailure = (): void => setRenderError(new Error(`rendering url=${file.url} failed`));

  if (query.data === undefined || renderError) {
    return (
      <View style={styles.placeholder}>
        {renderError ? (
          <ErrorView error={renderError} onRetry={() => setRenderError(null)} />
        ) : (
          <QueryPlaceholder query={query} skeleton="page" />
        )}
      </View>
    );
  }
  return file.mime === 'application/pdf' ? (
    <PdfView uri={query.data} label={label} onError={reportFailure} />
  ) : (
    <ZoomView>
      <Image
        source={{ uri: query.data }}
        accessible
        aria-label={label}
        resizeMode="contain"
        onError={reportFailure}
        style={styles.image}
      />
    </ZoomView>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, padding: SPACING.screen, overflow: 'hidden' },
  image: { flex: 1 },
});
