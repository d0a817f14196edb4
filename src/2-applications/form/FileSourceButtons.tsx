import { onlineManager, useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { acceptsPhotos } from '../../1-catalogue/catalogue';
import { ApiError } from '../../api/ApiError';
import type { DocDef } from '../../api/types';
import { LinkButton } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { Notice, RequestError } from '../../components/Notice';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Slot } from '../../drafts/DocumentUploader';
import { useDraftServices } from '../../drafts/DraftsProvider';
import { BYTES_PER_MB } from '../../i18n/numbers';
import type { FileSource } from '../../platform/adapters';
import { useAdapters } from '../../platform/AdaptersContext';
import { RADIUS, SPACING, useColors } from '../../theme';

const SOURCE_ICONS: Record<FileSource, IconName> = {
  camera: 'camera-outline',
  photos: 'images-outline',
  files: 'folder-open-outline',
};

export function FileSourceButtons({ slot, definition }: { slot: Slot; definition: DocDef }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { filePicker, permissions } = useAdapters();
  const { uploader } = useDraftServices();
  const sources: FileSource[] = acceptsPhotos(definition) ? ['camera', 'photos', 'files'] : ['files'];

  const picking = useMutation({
    mutationFn: async (source: FileSource) => {
      const result = await filePicker.pickFile(source, definition.mimeTypes);
      if (result.outcome === 'picked') {
        if (result.file.sizeBytes > definition.maxMb * BYTES_PER_MB) {
          throw new ApiError(413, { code: 'file_too_large' });
        }
        await uploader.attachFile(slot, result.file);
        if (onlineManager.isOnline()) {
          void uploader.uploadAttachment(slot);
        }
      }
      return result.outcome;
    },
  });

  return (
    <>
      <RequestError error={picking.error} />
      <View style={styles.buttons}>
        {sources.map(source => (
          <Touchable
            key={source}
            disabled={picking.isPending}
            onPress={() => picking.mutate(source)}
            style={[styles.button, { backgroundColor: colors.surfaceRaised }]}
          >
            <Icon name={SOURCE_ICONS[source]} size={18} color="accent" />
            <Text variant="captionStrong" color="accent">
              {t(`applications.sources.${source}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      {picking.data === 'denied' && (
        <Notice
          tone="warning"
          title={t('applications.accessDeniedTitle')}
          message={t('applications.accessDeniedMessage')}
        >
          <LinkButton
            label={t('common.openSettings')}
            onPress={permissions.openSettings}
            style={styles.link}
          />
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS,
  },
  link: { alignSelf: 'flex-start' },
});
