import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ReusableDocument } from '../../api/types';
import { useIsOnline } from '../../api/useIsOnline';
import { LinkButton } from '../../components/Button';
import { RequestError } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useReuseDocumentMutation } from '../../drafts/hooks';
import { formatDate, getCalendarDate } from '../../i18n/dates';
import { isolateText } from '../../i18n/text';
import type { AppNavigation } from '../../navigation/routes';
import { SPACING, useColors } from '../../theme';
import { convertToRemoteFile, getFileIcon } from '../documents';

interface ReusableDocumentsProps {
  draftId: string;
  /** Newest first. */
  documents: ReusableDocument[];
}

/** Offers the user's earlier documents for one slot: the newest at once, and the others on request. */
export function ReusableDocuments({ draftId, documents }: ReusableDocumentsProps): ReactElement | null {
  const colors = useColors();
  const navigation = useNavigation<AppNavigation>();
  const isOnline = useIsOnline();
  const reuse = useReuseDocumentMutation(draftId);
  const [isExpanded, setIsExpanded] = useState(false);

  if (documents.length === 0 || !isOnline) {
    return null;
  }
  return (
    <View style={[styles.offers, { borderColor: colors.border }]}>
      <Text variant="caption" color="textSecondary">
        {t('applications.reuse.title')}
      </Text>
      {(isExpanded ? documents : documents.slice(0, 1)).map(source => (
        <Row
          key={source.id}
          icon={getFileIcon(source.mime)}
          tone="neutral"
          title={isolateText(source.fileName)}
          subtitle={describeOrigin(source)}
          onPress={() =>
            navigation.navigate('FileViewer', { title: source.fileName, file: convertToRemoteFile(source) })
          }
          trailing={
            reuse.isPending && reuse.variables.id === source.id ? (
              <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
            ) : (
              <LinkButton
                label={t('applications.reuse.use')}
                isDisabled={reuse.isPending}
                onPress={() => reuse.mutate(source)}
              />
            )
          }
        />
      ))}
      {!isExpanded && documents.length > 1 && (
        <LinkButton label={t('applications.reuse.showOlder')} onPress={() => setIsExpanded(true)} />
      )}
      <RequestError error={reuse.error} />
    </View>
  );
}

function describeOrigin({ subject, uploadedAt }: ReusableDocument): string {
  const date = formatDate(getCalendarDate(uploadedAt));
  return subject
    ? t('applications.reuse.addedFor', { subject: isolateText(subject), date })
    : t('applications.reuse.addedOn', { date });
}

const styles = StyleSheet.create({
  offers: { marginTop: SPACING.xs, paddingTop: SPACING.md, borderTopWidth: 1 },
});
