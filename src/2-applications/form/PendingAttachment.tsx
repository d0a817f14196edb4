import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../api/useIsOnline';
import { IconButton, LinkButton } from '../../components/Button';
import { Row } from '../../components/Row';
import type { Slot } from '../../drafts/DocumentUploader';
import type { Attachment } from '../../drafts/draft';
import { useDraftServices } from '../../drafts/DraftsProvider';
import { useUpload } from '../../drafts/hooks';
import { PILL_RADIUS, SPACING, useColors } from '../../theme';
import { getFileIcon } from '../documents';

interface PendingAttachmentProps {
  slot: Slot;
  label: string;
  attachment: Attachment;
}

/** A picked file that is uploading, waiting for a connection, or waiting for a retry. */
export function PendingAttachment({ slot, label, attachment }: PendingAttachmentProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { uploader } = useDraftServices();
  const isOnline = useIsOnline();
  const upload = useUpload(slot);
  const cancelButton = (
    <IconButton
      icon="close"
      color="textSecondary"
      label={t('applications.cancelUpload')}
      onPress={() => uploader.discardAttachment(slot)}
      style={styles.cancel}
    />
  );

  if (!isOnline || upload?.state === 'failed') {
    return (
      <Row
        icon="cloud-offline-outline"
        title={label}
        subtitle={t(isOnline ? 'applications.uploadFailed' : 'applications.uploadWaiting')}
        trailing={
          <>
            {isOnline && (
              <LinkButton label={t('common.tryAgain')} onPress={() => uploader.uploadAttachment(slot)} />
            )}
            {cancelButton}
          </>
        }
      />
    );
  }

  const percent = upload?.state === 'uploading' ? Math.round(upload.progress * 100) : 0;
  return (
    <>
      <Row
        icon={getFileIcon(attachment.mime)}
        title={label}
        subtitle={t('applications.uploading', { percent })}
        trailing={cancelButton}
      />
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: colors.border }]}
      >
        <View style={[styles.progress, { width: `${percent}%`, backgroundColor: colors.accent }]} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cancel: { marginEnd: -SPACING.md },
  track: { marginBottom: SPACING.md, borderRadius: PILL_RADIUS, overflow: 'hidden' },
  progress: { height: 4 },
});
