import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ContentItem } from '../../api/content';
import type { useUploadImageMutation } from '../../api/contentEditing';
import { ActionBar } from '../../components/ActionBar';
import { LinkButton } from '../../components/Button';
import { ErrorMessage, RequestError } from '../../components/Notice';
import type { FileSource } from '../../platform/adapters';
import { RADIUS } from '../../theme';
import { ContentImage } from '../ContentImage';

const SOURCES = [
  { source: 'photos', icon: 'images-outline' },
  { source: 'files', icon: 'folder-open-outline' },
] as const;

export type SelectedImage = Pick<ContentItem, 'imageId' | 'imageUrl'>;

interface ImageFieldProps {
  image: SelectedImage;
  upload: ReturnType<typeof useUploadImageMutation>;
  onChange(image: SelectedImage): void;
}

export function ImageField({ image, upload, onChange }: ImageFieldProps): ReactElement {
  const { t } = useTranslation();

  function pickImage(source: FileSource): void {
    if (!upload.isPending) {
      upload.mutate(source, {
        onSuccess: result =>
          typeof result === 'object' && onChange({ imageId: result.id, imageUrl: result.imageUrl }),
      });
    }
  }

  return (
    <>
      <ContentImage
        url={image.imageUrl}
        style={[styles.image, image.imageId === null && styles.emptyImage]}
      />
      <ActionBar
        actions={SOURCES.map(({ source, icon }) => ({
          label: t(`applications.sources.${source}`),
          icon,
          variant: 'neutral',
          isBusy: upload.isPending && upload.variables === source,
          requiresConnection: true,
          onPress: () => pickImage(source),
        }))}
      />
      <RequestError error={upload.error} />
      {upload.data === 'denied' && <ErrorMessage message={t('content.editor.photosDenied')} />}
      {image.imageId !== null && (
        <LinkButton
          label={t('content.editor.removeImage')}
          onPress={() => onChange({ imageId: null, imageUrl: null })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: RADIUS },
  emptyImage: { aspectRatio: 3 },
});
