import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeAcceptedFiles } from '../../1-catalogue/catalogue';
import type { ApplicationDocument, DocDef, ReusableDocument } from '../../api/types';
import { useIsOnline } from '../../api/useIsOnline';
import { LinkButton } from '../../components/Button';
import { Card } from '../../components/Card';
import type { FormData } from '../../components/form/useConfiguredForm';
import { useFormControl } from '../../components/form/useFormControl';
import { Icon } from '../../components/Icon';
import { ErrorMessage, RequestError } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toast';
import type { Slot } from '../../drafts/DocumentUploader';
import { useDraftServices } from '../../drafts/DraftsProvider';
import { useDraftSelector, useUpload } from '../../drafts/hooks';
import { localize } from '../../i18n';
import type { AppNavigation } from '../../navigation/routes';
import { SPACING, useColors } from '../../theme';
import { convertToRemoteFile, describeFile, getFileIcon } from '../documents';

import { FileSourceButtons } from './FileSourceButtons';
import { PendingAttachment } from './PendingAttachment';
import { ReusableDocuments } from './ReusableDocuments';
import type { Flag } from './useCorrections';

interface DocumentSlotProps {
  draftId: string;
  definition: DocDef;
  uploaded: ApplicationDocument | undefined;
  reusableDocuments: ReusableDocument[];
  flag: Flag | undefined;
}

export function DocumentSlot({
  draftId,
  definition,
  uploaded,
  reusableDocuments,
  flag,
}: DocumentSlotProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const slot = { draftId, docKey: definition.key };
  const path = `documents.${definition.key}` as const;
  const { errorCode, frameRef } = useFormControl(path);
  const { clearErrors } = useFormContext<FormData>();
  const attachment = useDraftSelector(draftId, draft => draft?.attachments[definition.key]);
  const upload = useUpload(slot);
  const label = localize(definition, 'label');
  const error =
    upload?.state === 'refused' ? (
      <RequestError error={upload.error} />
    ) : (
      errorCode !== undefined && <ErrorMessage message={t(getErrorKey(errorCode))} />
    );
  const sources = (
    <>
      <FileSourceButtons slot={slot} definition={definition} />
      <ReusableDocuments draftId={draftId} documents={reusableDocuments} />
    </>
  );

  useEffect(() => clearErrors(path), [attachment, clearErrors, path, uploaded?.id]);

  return (
    <Card
      ref={frameRef}
      role="group"
      aria-label={label}
      style={[
        styles.card,
        flag && styles.flagged,
        errorCode !== undefined && [styles.invalid, { borderColor: colors.error }],
      ]}
    >
      {attachment ? (
        <PendingAttachment slot={slot} label={label} attachment={attachment} />
      ) : uploaded ? (
        <UploadedDocument
          key={uploaded.id}
          slot={slot}
          title={label}
          uploaded={uploaded}
          sources={sources}
          needsReplacement={flag?.changed === false}
        />
      ) : (
        <View style={styles.details}>
          <View style={styles.heading}>
            <Text variant="label">{definition.required ? label : t('form.optionalLabel', { label })}</Text>
            <Text variant="caption" color="textSecondary">
              {describeAcceptedFiles(definition)}
            </Text>
          </View>
          {error}
          {sources}
        </View>
      )}
      {error && (attachment || uploaded) && <View style={styles.details}>{error}</View>}
    </Card>
  );
}

function getErrorKey(
  errorCode?: string,
): 'applications.documentRequired' | 'applications.uploadPending' | 'errors.file_type_not_allowed' {
  if (errorCode === 'required') {
    return 'applications.documentRequired';
  }
  return errorCode === 'upload_pending' ? 'applications.uploadPending' : 'errors.file_type_not_allowed';
}

interface UploadedDocumentProps {
  slot: Slot;
  title: string;
  uploaded: ApplicationDocument;
  sources: ReactElement;
  /** Shows `sources` without a press on Replace. */
  needsReplacement: boolean;
}

function UploadedDocument({
  slot,
  title,
  uploaded,
  sources,
  needsReplacement,
}: UploadedDocumentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { uploader } = useDraftServices();
  const isOnline = useIsOnline();
  const [isReplacing, setIsReplacing] = useState(false);

  return (
    <>
      <Row
        icon={getFileIcon(uploaded.mime)}
        title={title}
        subtitle={describeFile(uploaded)}
        trailing={!needsReplacement && <Icon name="checkmark-circle" color="success" />}
      />
      <View style={styles.links}>
        <LinkButton
          label={t('applications.view')}
          style={styles.link}
          onPress={() => navigation.navigate('FileViewer', { title, file: convertToRemoteFile(uploaded) })}
        />
        {!needsReplacement && (
          <LinkButton
            label={t(isReplacing ? 'common.cancel' : 'applications.replace')}
            style={styles.link}
            onPress={() => setIsReplacing(!isReplacing)}
          />
        )}
        <LinkButton
          label={t('applications.remove')}
          style={styles.link}
          color="error"
          isDisabled={!isOnline}
          onPress={() => uploader.removeDocument(slot).catch(showErrorToast)}
        />
      </View>
      {(isReplacing || needsReplacement) && <View style={styles.details}>{sources}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs, gap: 0 },
  flagged: { borderWidth: 0, borderTopStartRadius: 0, borderTopEndRadius: 0 },
  invalid: { borderWidth: 2 },
  heading: { paddingTop: SPACING.md },
  details: { gap: SPACING.md, paddingBottom: SPACING.md },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: -SPACING.md,
    marginStart: 40,
  },
  link: { paddingHorizontal: SPACING.md },
});
