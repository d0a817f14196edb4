import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ContentItem } from '../../api/content';
import type { useUploadImageMutation } from '../../api/contentEditing';
import { ActionBar } from '../../components/ActionBar';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorMessage, RequestError } from '../../components/Notice';
import { Row } from '../../components/Row';
import type { FileSource } from '../../platform/adapters';
import { PILL_RADIUS, RADIUS, SPACING, useColors } from '../../theme';
import { ContentImage } from '../ContentImage';

const SOURCES = [
  { source: 'photos', icon: 'images-outline' },
  { source: 'files', icon: 'folder-open-outline' },
] as const;

export type SelectedImage = Pick<ContentItem, 'imageId' | 'imageUrl'>;

interface ImageFieldProps {
  image: SelectedImage;
  uploadMutation: ReturnType<typeof useUploadImageMutation>;
  onChange(image: SelectedImage): void;
}

export function ImageField({ image, uploadMutation, onChange }: ImageFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  function pickImage(source: FileSource): void {
    if (!uploadMutation.isPending) {
      uploadMutation.mutate(source, {
        onSuccess: result =>
          typeof result === 'object' && onChange({ imageId: result.id, imageUrl: result.imageUrl }),
      });
    }
  }

  return (
    <Card style={styles.card}>
      {image.imageId === null ? (
        <View style={styles.description}>
          <Row
            icon="image-outline"
            title={t('content.editor.image')}
            subtitle={t('content.editor.imageHint')}
          />
        </View>
      ) : (
        <View>
          <ContentImage url={image.imageUrl} style={styles.image} />
          <IconButton
            icon="close"
            color="text"
            label={t('content.editor.removeImage')}
            onPress={() => onChange({ imageId: null, imageUrl: null })}
            style={[
              styles.removeButton,
              { backgroundColor: colors.surface, borderColor: colors.inputBorder },
            ]}
          />
        </View>
      )}
      <ActionBar
        actions={SOURCES.map(({ source, icon }) => ({
          label: t(`applications.sources.${source}`),
          icon,
          variant: 'neutral',
          isBusy: uploadMutation.isPending && uploadMutation.variables === source,
          requiresConnection: true,
          onPress: () => pickImage(source),
        }))}
      />
      <RequestError error={uploadMutation.error} />
      {uploadMutation.data === 'denied' && <ErrorMessage message={t('content.editor.photosDenied')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  description: { marginVertical: -SPACING.md },
  image: { borderRadius: RADIUS },
  removeButton: {
    position: 'absolute',
    top: SPACING.sm,
    end: SPACING.sm,
    borderWidth: 1,
    borderRadius: PILL_RADIUS,
  },
});
